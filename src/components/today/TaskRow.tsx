import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OccurrencePill } from '@/components/family/OccurrencePill';
import { ParentNote } from '@/components/family/ParentNote';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Picture } from '@/components/shared/ui/Picture';
import { StatusPill } from '@/components/shared/ui/StatusPill';
import { Tappable } from '@/components/shared/ui/Tappable';
import { Text } from '@/components/shared/ui/Text';
import { useCardActions } from '@/hooks/today/useCardActions';
import { useCardFacts } from '@/hooks/today/useCardFacts';
import { radius, space, target } from '@/theme';
import { roomForTitle, typography } from '@/typography';
import { isToDo, type DayCard } from '@domain/dayCards';

import { CardWords } from './CardWords';
import { PendingSync } from './PendingSync';
import { Steps } from './Steps';

const PICTURE_SIZE = 52;

export const TaskRow = memo(function TaskRow({ card }: { card: DayCard }) {
  const { t } = useTranslation();
  const { forward, undo, guardStyle, showsSteps } = useCardActions(card);
  const { run, terms, advice } = useCardFacts(card);
  const { title, icon, points, status } = card;
  const lead = points > 0 && (isToDo(card) ? `${points} · ` : points);

  return (
    <Card label={title} style={[styles.card, guardStyle]}>
      <View style={styles.top}>
        <View style={[styles.main, { flexBasis: PICTURE_SIZE + space.sm + roomForTitle(title) }]}>
          <Picture id={icon} frame="tile" size={PICTURE_SIZE} />
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <View style={styles.lines}>
              <View style={styles.line}>
                {lead ? <Picture id="star" size={17} label={t('common.pointsLabel')} /> : null}
                {card.graduated ? <Picture id="graduationCap" size={17} /> : null}
                <Text variant="detail" style={styles.facts}>
                  {lead}
                  <CardWords card={card} />
                  {run && (lead || isToDo(card)) ? ' ·' : null}
                </Text>
              </View>
              {/* A text of its own, so that it wraps as a whole. */}
              {run ? (
                <Text variant="detail" style={styles.facts}>
                  {run}
                </Text>
              ) : null}
              {undo ? (
                <Tappable aria-label={undo.spokenLabel} onPress={undo.onPress} style={styles.undo}>
                  <Text variant="detail" style={styles.link}>
                    {undo.label}
                  </Text>
                </Tappable>
              ) : null}
            </View>
            {terms ? (
              <Text variant="detail" color={card.overdue ? 'warning' : undefined}>
                {terms}
              </Text>
            ) : null}
          </View>
        </View>
        <View style={styles.end}>
          {forward ? (
            <Button
              {...forward}
              size="large"
              icon={status === 'open' ? forward.icon : undefined}
              tier={status === 'open' ? 'primary' : 'secondary'}
              style={styles.button}
            />
          ) : status === 'taken' ? (
            <StatusPill label={t('today.status.taken')} icon="people-outline" />
          ) : (
            <OccurrencePill status={status} />
          )}
          {card.unsent ? <PendingSync /> : null}
        </View>
      </View>
      {advice ? <ParentNote text={advice} /> : null}
      {showsSteps ? <Steps card={card} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 11 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Takes all the spare room beside the button, which so grows only on a line of its own.
  main: { flexDirection: 'row', flexGrow: 1000, flexShrink: 1, alignItems: 'center', gap: space.sm },
  words: { flex: 1, justifyContent: 'center', gap: 2, minHeight: target.large },
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 4 },
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'flex-start', gap: 4 },
  facts: { flexShrink: 1 },
  // A full-sized target that takes only a line's height.
  undo: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: target.regular,
    minHeight: target.regular,
    marginVertical: (typography.detail.lineHeight - target.regular) / 2,
    borderRadius: radius.sm,
  },
  link: { textDecorationLine: 'underline' },
  end: { flexGrow: 1, alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  button: { alignSelf: 'stretch', paddingHorizontal: space.md },
});
