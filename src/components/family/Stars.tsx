import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/shared/ui/Picture';
import { Points } from '@/components/shared/ui/Points';

/** As many as a small child can count on one hand. */
const COUNTABLE = 5;

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count > COUNTABLE) return <Points value={count} />;
  return (
    <View accessible role="img" aria-label={t('common.points', { count })} style={styles.row}>
      {Array.from({ length: count }, (_, index) => (
        <Picture key={index} id="star" size={23} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', minHeight: 28 } });
