import type { PictureId } from '@domain/pictures';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Picture } from './Picture';
import { Text } from './Text';

type Props = {
  picture: PictureId;
  text: string;
  /** Side by side, on a screen that needs the height. */
  compact?: boolean;
};

/** A picture and a sentence or two that open a screen. */
export function Intro({ picture, text, compact }: Props) {
  return (
    <View style={compact ? styles.beside : styles.above}>
      <Picture id={picture} frame="avatar" size={compact ? 56 : 84} />
      <Text color="muted" center={!compact} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { alignItems: 'center', gap: space.sm, padding: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 4 },
  text: { flexShrink: 1 },
});
