import type { PictureId } from '@domain/pictures';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';

type Props = { picture: PictureId; label: string; onPress: () => void };

export function QuickAction({ picture, label, onPress }: Props) {
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <Picture id={picture} frame="tile" />
      <Text variant="caption" color="text" center style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 2, paddingVertical: 12 },
  label: { fontSize: 13 },
});
