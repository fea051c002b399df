import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/shared/ui/Picture';
import { Text } from '@/components/shared/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { inkOf, radius, target, type Tone } from '@/theme';
import type { PictureId } from '@domain/pictures';

/** A status that needs no reading, in the place of a picture card's button. */
export function PictureStatus({ picture, tone, label }: { picture: PictureId; tone: Tone; label: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.block, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Picture id={picture} size={32} />
      <Text variant="caption" bold center color={inkOf(tone)}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', minHeight: target.large, borderRadius: radius.md },
});
