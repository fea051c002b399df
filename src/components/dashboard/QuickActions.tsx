import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/ui/Chip';
import { Grid } from '@/components/shared/ui/Grid';
import { QuickAction } from '@/components/shared/ui/QuickAction';
import { Row } from '@/components/shared/ui/Row';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';

export function QuickActions({ onPraise, onPoints }: { onPraise: () => void; onPoints: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('dashboard.quickActions')} />
      <Grid columns={4} minCellWidth={64}>
        <QuickAction
          picture="memo"
          label={t('dashboard.actions.task')}
          onPress={() => router.push('/parent/tasks/new')}
        />
        <QuickAction
          picture="gift"
          label={t('dashboard.actions.reward')}
          onPress={() => router.push('/parent/rewards/new')}
        />
        <QuickAction picture="loveLetter" label={t('dashboard.actions.praise')} onPress={onPraise} />
        <QuickAction
          picture="beach"
          label={t('dashboard.actions.dayOff')}
          onPress={() => router.push('/parent/days-off')}
        />
      </Grid>
      <Row wrap>
        <Chip fill picture="star" label={t('dashboard.actions.points')} onPress={onPoints} />
        <Chip
          fill
          picture="teddyBear"
          label={t('dashboard.actions.child')}
          onPress={() => router.push('/parent/children/new')}
        />
      </Row>
    </>
  );
}
