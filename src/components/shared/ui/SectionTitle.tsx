import type { PictureId } from '@domain/pictures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { space } from '@/theme';
import { Picture } from './Picture';
import { Text } from './Text';

type Props = { title: string; picture?: PictureId; right?: ReactNode };

export function SectionTitle({ title, picture, right }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tick} />
      {picture ? <Picture id={picture} size={26} /> : null}
      <Text variant="section" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: space.xs, paddingLeft: 4 },
  tick: { width: 3, height: 16, borderRadius: 2, backgroundColor: colors.accent },
  title: { flex: 1 },
}));
