import { CHILD_COLORS } from '@domain/looks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme';
import { Swatches } from './Swatches';

type Props = { value: string; onChange: (value: (typeof CHILD_COLORS)[number]['value']) => void };

export function ColorPicker(props: Props) {
  const { t } = useTranslation();
  const options = CHILD_COLORS.map(({ id, value }) => ({
    value,
    label: t(`common.colors.${id}`),
    face: <View style={[styles.dot, { backgroundColor: value }]} />,
  }));
  return <Swatches {...props} label={t('common.color')} options={options} />;
}

const styles = StyleSheet.create({ dot: { width: 34, height: 34, borderRadius: radius.pill } });
