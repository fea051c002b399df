import type { PictureId } from '@domain/pictures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { radius, space } from '@/theme';
import { roomForTitle } from '@/typography';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { cardSurface } from './surfaces';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  picture: PictureId;
  frame?: 'tile' | 'avatar' | 'plain';
  title: string;
  /** Starts the second line with a star and this number. */
  points?: number;
  detail?: string;
  /** Drops below the title where both do not fit. */
  right?: ReactNode;
  /** Makes the picture and words a button; `right` and children stay controls of their own. */
  onPress?: () => void;
  spokenLabel?: string;
  /** No card of its own, for rows inside a card or a sheet. */
  plain?: boolean;
  children?: ReactNode;
};

export function ItemRow({
  picture,
  frame = 'tile',
  title,
  points,
  detail,
  right,
  onPress,
  spokenLabel,
  plain,
  children,
}: Props) {
  const styles = useStyles();
  const mainStyle = [styles.main, { flexBasis: 62 + roomForTitle(title) }];
  const main = (
    <>
      <Picture id={picture} frame={frame} size={frame === 'plain' ? 40 : 52} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {points !== undefined ? <StarLine points={points} detail={detail} /> : null}
        {points === undefined && detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
    </>
  );
  return (
    <View role="group" aria-label={title} style={[styles.row, !plain && styles.card]}>
      {onPress ? (
        <Tappable aria-label={spokenLabel} onPress={onPress} style={mainStyle}>
          {main}
          {right ? null : <Icon name="chevron-forward" color="muted" />}
        </Tappable>
      ) : (
        <View style={mainStyle}>{main}</View>
      )}
      {right ? <View style={styles.right}>{right}</View> : null}
      {children ? <View style={styles.below}>{children}</View> : null}
    </View>
  );
}

function StarLine({ points, detail }: { points: number; detail?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useFormat().number(points);
  return (
    <View style={styles.starLine}>
      <Picture id="star" size={17} label={t('common.pointsLabel')} />
      <Text variant="detail" style={styles.words}>
        {detail ? `${amount} · ${detail}` : amount}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  card: { ...cardSurface(theme), paddingVertical: 11 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
  starLine: { flexDirection: 'row', gap: 4 },
  right: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    marginLeft: 'auto',
  },
  below: { width: '100%', gap: space.sm },
}));
