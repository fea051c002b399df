import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/ui/Icon';
import { Picture } from '@/components/shared/ui/Picture';
import { Text } from '@/components/shared/ui/Text';
import { useTaskOf } from '@/hooks/history/useTaskOf';
import { useChild } from '@/hooks/useFamily';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { radius, space, target } from '@/theme';
import { decisionBehind, kindOfEntry } from '@domain/corrections';
import type { Instant } from '@domain/days';
import type { LedgerEntry } from '@domain/model/points';
import { wallClock } from '@domain/zones';

import { DayHeading } from './DayHeading';
import type { Undoing } from './UndoQuestion';

interface Props {
  entry: LedgerEntry;
  /** The time of the entry above. A row that begins another day carries its heading. */
  above: Instant | undefined;
  timeZone: string;
  reversed: boolean;
  onUndo: (undoing: Undoing) => void;
}

/** Thousands of these scroll by, so it has no shadow and no animated part. */
export const LedgerRow = memo(function LedgerRow({ entry, above, timeZone, reversed, onUndo }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const name = useChild(entry.childId)?.name ?? '';
  const isDeleted = useTaskOf(entry.taskId).state === 'deleted';

  const { day } = wallClock(timeZone, entry.createdAt);
  const kind = kindOfEntry(entry);
  const kindName = kind === 'task' ? '' : t(`history.ledger.kinds.${kind}`);
  const title = isDeleted ? t('history.deletedTask') : (entry.title ?? kindName);
  const facts = [
    name,
    format.instantTime(entry.createdAt, timeZone),
    entry.title && kindName,
    reversed && t('history.ledger.undone'),
  ];
  const item = reversed ? null : decisionBehind(entry);

  return (
    <>
      {above === undefined || wallClock(timeZone, above).day !== day ? <DayHeading day={day} /> : null}
      <View role="group" aria-label={title} style={styles.row}>
        <Picture id={entry.icon ?? 'star'} size={34} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>
          {entry.note ? (
            <Text variant="detail" color="text">
              {t('today.quote', { note: entry.note })}
            </Text>
          ) : null}
        </View>
        <Text
          variant="strong"
          color={reversed ? 'muted' : entry.delta > 0 ? 'success' : 'text'}
          style={reversed && styles.struck}
        >
          {format.signed(entry.delta)}
        </Text>
        {item ? (
          <Pressable
            role="button"
            aria-label={t('history.undoFor', { title, name })}
            onPress={() => onUndo({ item, title, name, points: Math.abs(entry.delta) })}
            style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
          >
            <Icon name="arrow-undo-outline" color="muted" />
          </Pressable>
        ) : (
          <View style={styles.undo} />
        )}
      </View>
    </>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.xs,
    paddingVertical: 8,
    paddingLeft: space.md,
    paddingRight: 4,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 1, paddingHorizontal: space.sm },
  struck: { textDecorationLine: 'line-through' },
  undo: {
    width: target.regular,
    height: target.regular,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 2,
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: colors.accentTint },
}));
