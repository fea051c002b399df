import { useTranslation } from 'react-i18next';

import { Text } from '@/components/shared/ui/Text';
import { isToDo, type DayCard } from '@domain/dayCards';

/** Goes inside a line of text. While a button stands where the status would, the status leads the line. */
export function CardWords({ card, run }: { card: DayCard; run?: string | null }) {
  const { t } = useTranslation();
  if (!isToDo(card)) return run;
  return (
    <>
      <Text variant="detail" color={card.status === 'rejected' ? 'warning' : undefined}>
        {t(`today.status.${card.status}`)}
      </Text>
      {run && ` · ${run}`}
    </>
  );
}
