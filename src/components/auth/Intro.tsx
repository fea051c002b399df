import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/shared/ui/Picture';
import { Text } from '@/components/shared/ui/Text';
import { space } from '@/theme';
import type { PictureId } from '@domain/pictures';

/** A picture and a sentence or two above a short form. */
export function Intro({ picture, text }: { picture: PictureId; text: string }) {
  return (
    <View style={styles.intro}>
      <Picture id={picture} frame="avatar" size={84} />
      <Text color="muted" center>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center', gap: space.sm, padding: space.sm } });
