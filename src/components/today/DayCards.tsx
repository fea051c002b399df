import { useTranslation } from 'react-i18next';

import { CardSection } from '@/components/family/CardSection';
import { EmptyState } from '@/components/shared/ui/EmptyState';
import { useDayCards } from '@/hooks/today/useDayCards';
import { useScreenfuls } from '@/hooks/useScreenfuls';
import { progressOf } from '@domain/dayCards';
import { DAY_PARTS } from '@domain/model/tasks';

import { TaskPicture } from './TaskPicture';
import { TaskRow } from './TaskRow';

const PART_PICTURES = { morning: 'sunrise', afternoon: 'sun', evening: 'moon', anytime: 'rainbow' } as const;
const STAGE_PICTURES = { allDone: 'trophy', dayOff: 'sofa', free: 'kite' } as const;

type Props = { childId: string; pictureView: boolean; narrow?: boolean };

/** A child's day. Its closing words come last, so that their arrival moves no card under a finger. */
export function DayCards({ childId, pictureView, narrow }: Props) {
  const { t } = useTranslation();
  const cards = useDayCards(childId);
  const drawn = useScreenfuls(cards);
  const { stage } = progressOf(cards);
  const hasParts = cards.some(({ dayPart }) => dayPart !== 'anytime');
  const TaskCard = pictureView ? TaskPicture : TaskRow;

  return (
    <>
      {DAY_PARTS.map((part) => {
        const inPart = drawn.filter(({ dayPart }) => dayPart === part);
        return inPart.length === 0 ? null : (
          <CardSection
            key={part}
            title={hasParts ? t(`today.parts.${part}`) : t('today.yourTasks')}
            picture={PART_PICTURES[part]}
            pictureView={pictureView}
            narrow={narrow}
          >
            {inPart.map((card) => (
              <TaskCard key={card.id} card={card} />
            ))}
          </CardSection>
        );
      })}
      {stage === 'busy' ? null : (
        <EmptyState
          picture={STAGE_PICTURES[stage]}
          title={t(`today.${stage}.title`)}
          text={t(`today.${stage}.text`)}
        />
      )}
    </>
  );
}
