import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { radius, space } from '@/theme';
import { longestWord } from '@/typography';
import { Text } from './Text';

type Props = { label: string; title: string; detail?: string; right?: ReactNode; children?: ReactNode };

export function HeaderCard({ label, title, detail, right, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Roughly the widest word: the right slot drops below only where a word would otherwise break.
  const flexBasis = Math.max(longestWord(title) * 16.5, longestWord(label) * 10) * PixelRatio.getFontScale();
  return (
    <LinearGradient
      colors={[colors.accentWash, colors.card]}
      locations={[0, 0.7]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <View style={styles.ribbon} />
      <View style={styles.top}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant="eyebrow" color="accent">
            {label}
          </Text>
          <Text variant="title">{title}</Text>
        </View>
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
      {detail ? (
        <Text variant="detail" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {children}
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accentLine,
  },
  ribbon: {
    position: 'absolute',
    left: 0,
    top: space.lg,
    bottom: space.lg,
    width: 3,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.accent,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Takes all the spare room beside the right slot, which so spreads only on a line of its own.
  words: { flexGrow: 1000, flexShrink: 1, gap: 3 },
  right: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  detail: { marginTop: -4 },
}));
