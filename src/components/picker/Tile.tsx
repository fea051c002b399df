import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/ui/Card';
import { Text } from '@/components/shared/ui/Text';
import { space } from '@/theme';
import { longestWord } from '@/typography';

const LETTERS_THAT_FIT = 9;

export const FACE_SIZES = { upright: 100, flat: 56 };

export type TileShape = keyof typeof FACE_SIZES;

type Props = {
  shape: TileShape;
  name: string;
  /** Spoken after the name. */
  state?: string;
  face: ReactNode;
  end?: ReactNode;
  onPress: () => void;
  children: ReactNode;
};

export function Tile({ shape, name, state, face, end, onPress, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card label={state ? t('picker.tile', { name, state }) : name} onPress={onPress} style={styles[shape]}>
      {face}
      <View style={styles[`${shape}Words`]}>
        <Text
          variant="name"
          center={shape === 'upright'}
          style={[styles.name, longestWord(name) > LETTERS_THAT_FIT && styles.longName]}
        >
          {name}
        </Text>
        {children}
      </View>
      {end}
    </Card>
  );
}

const styles = StyleSheet.create({
  upright: { flexGrow: 1, alignItems: 'center', paddingTop: space.lg },
  uprightWords: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs },
  flat: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  flatWords: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 4 },
  name: { maxWidth: '100%' },
  longName: { fontSize: 16, lineHeight: 21 },
});
