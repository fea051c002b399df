import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ParentNote } from '@/components/family/ParentNote';
import { PictureCard } from '@/components/family/PictureCard';
import { PictureStatus } from '@/components/family/PictureStatus';
import { IconButton } from '@/components/shared/ui/IconButton';
import { Text } from '@/components/shared/ui/Text';
import { useCardActions } from '@/hooks/today/useCardActions';
import { useCardFacts } from '@/hooks/today/useCardFacts';
import type { DayCard } from '@domain/dayCards';

import { CardWords } from './CardWords';
import { PendingSync } from './PendingSync';
import { Steps } from './Steps';

const LOOKS = {
  reported: { picture: 'hourglass', tone: 'warning' },
  approved: { picture: 'partyPopper', tone: 'success' },
  missed: { picture: 'moon', tone: 'neutral' },
  excused: { picture: 'sofa', tone: 'neutral' },
  taken: { picture: 'wave', tone: 'neutral' },
} as const;

export const TaskPicture = memo(function TaskPicture({ card }: { card: DayCard }) {
  const { t } = useTranslation();
  const { forward, undo, guardStyle, showsSteps } = useCardActions(card);
  const { run, terms, advice } = useCardFacts(card);
  const { status } = card;

  return (
    <PictureCard
      picture={card.icon}
      title={card.title}
      points={card.points}
      detail={<CardWords card={card} run={run} />}
      spoken={[card.takenBy && terms, advice, ...(showsSteps ? card.steps : [])]}
      corner={undo && { ...undo, label: undo.spokenLabel }}
      style={guardStyle}
    >
      {terms ? (
        <Text variant="detail" color={card.overdue ? 'warning' : undefined} center>
          {terms}
        </Text>
      ) : null}
      {advice ? <ParentNote text={advice} /> : null}
      {showsSteps ? <Steps card={card} /> : null}
      {card.unsent ? <PendingSync /> : null}
      {forward ? (
        <IconButton
          {...forward}
          label={forward.spokenLabel}
          size="large"
          tier={status === 'open' ? 'primary' : 'secondary'}
        />
      ) : null}
      {status === 'open' || status === 'rejected' ? null : (
        <PictureStatus {...LOOKS[status]} label={t(`today.status.${status}`)} />
      )}
    </PictureCard>
  );
});
