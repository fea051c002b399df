import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@/components/shared/ui/ItemRow';
import { useRewards, useTasks } from '@/hooks/useFamily';

/** What a family still lacks before points can be earned and spent. */
export function FirstSteps() {
  const { t } = useTranslation();
  const hasTasks = useTasks().length > 0;
  const hasRewards = useRewards().length > 0;
  return (
    <>
      {hasTasks ? null : (
        <ItemRow
          picture="seedling"
          title={t('dashboard.firstTask')}
          detail={t('dashboard.firstTaskText')}
          onPress={() => router.push('/parent/starters')}
        />
      )}
      {hasRewards ? null : (
        <ItemRow
          picture="iceCream"
          title={t('dashboard.firstReward')}
          detail={t('dashboard.firstRewardText')}
          onPress={() => router.push('/parent/rewards/new')}
        />
      )}
    </>
  );
}
