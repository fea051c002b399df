import { useTranslation } from 'react-i18next';

import { SwitchProfile } from '@/components/family/SwitchProfile';
import { HeaderCard } from '@/components/shared/ui/HeaderCard';
import { Points } from '@/components/shared/ui/Points';
import { ProgressBar } from '@/components/shared/ui/ProgressBar';
import { Text } from '@/components/shared/ui/Text';
import { useSavings } from '@/hooks/rewards/useSavings';
import { useProgress } from '@/hooks/today/useProgress';
import { useClientState } from '@/hooks/useClient';
import { selectTime } from '@/stores/selectors';
import { partOfDayAt } from '@domain/dayCards';
import type { Child } from '@domain/model/family';

export function TodayHeader({ child }: { child: Child }) {
  const { t } = useTranslation();
  const partOfDay = useClientState((state) => partOfDayAt(selectTime(state)));
  const { done, total } = useProgress(child.id);
  const savings = useSavings(child);

  const progress = total > 0 && t('today.progress', { done, total });
  const goal =
    savings &&
    t(savings.missing > 0 ? 'today.saving' : 'today.saved', {
      count: savings.missing,
      title: savings.reward.title,
    });
  const line = [progress, goal].filter(Boolean).join(' · ');

  return (
    <HeaderCard
      label={t(`today.greeting.${partOfDay}`)}
      title={child.name}
      right={
        <>
          <Points value={child.pointsBalance} size="large" />
          <SwitchProfile icon={child.icon} />
        </>
      }
    >
      {progress ? <ProgressBar label={progress} value={done} max={total} /> : null}
      {line && !child.pictureView ? <Text variant="detail">{line}</Text> : null}
    </HeaderCard>
  );
}
