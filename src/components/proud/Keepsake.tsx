import { memo } from 'react';

import { Message } from '@/components/moments/Message';
import { ReadAloud } from '@/components/moments/ReadAloud';
import { Card } from '@/components/shared/ui/Card';
import { useMomentLook } from '@/hooks/moments/useMomentLook';
import { useFamily, useToday } from '@/hooks/useFamily';
import { makeStyles } from '@/hooks/useTheme';
import { useFormat } from '@/i18n/useFormat';
import { daysBetween } from '@domain/days';
import type { Moment } from '@domain/model/points';
import { wallClock } from '@domain/zones';

const DAYS_WITHOUT_YEAR = 180;

/** Words of praise, or in gold a milestone or a graduation. */
export const Keepsake = memo(function Keepsake({ moment }: { moment: Moment }) {
  const styles = useStyles();
  const format = useFormat();
  const { timeZone } = useFamily();
  const { picture, headline, quote } = useMomentLook()(moment);
  const date = wallClock(timeZone, moment.createdAt).day;
  const day =
    daysBetween(date, useToday()) < DAYS_WITHOUT_YEAR ? format.dayMonth(date) : format.dayWithYear(date);
  const text = quote ?? headline;

  return (
    <Card label={text} style={[styles.card, !quote && styles.award]}>
      <Message picture={picture} text={text} detail={quote ? `${headline} · ${day}` : day}>
        <ReadAloud name={text} lines={[headline, quote]} />
      </Message>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1, justifyContent: 'center' },
  award: { backgroundColor: colors.warningTint },
}));
