import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/ui/Chip';
import { Grid } from '@/components/shared/ui/Grid';
import { QuickAction } from '@/components/shared/ui/QuickAction';
import { Row } from '@/components/shared/ui/Row';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { longestWord } from '@/typography';

/** Generous, so that the tiles go two by two before a word like "Récompense" would break. */
const LETTER_WIDTH = 8.5;

export function QuickActions({ onPraise, onPoints }: { onPraise: () => void; onPoints: () => void }) {
  const { t } = useTranslation();
  const actions = [
    { picture: 'memo', label: t('dashboard.actions.task'), onPress: () => router.push('/parent/tasks/new') },
    {
      picture: 'gift',
      label: t('dashboard.actions.reward'),
      onPress: () => router.push('/parent/rewards/new'),
    },
    { picture: 'loveLetter', label: t('dashboard.actions.praise'), onPress: onPraise },
    {
      picture: 'beach',
      label: t('dashboard.actions.dayOff'),
      onPress: () => router.push('/parent/days-off'),
    },
  ] as const;
  const letters = Math.max(...actions.map(({ label }) => longestWord(label)));
  return (
    <>
      <SectionTitle title={t('dashboard.quickActions')} />
      <Grid columns={4} minCellWidth={Math.max(64, letters * LETTER_WIDTH)}>
        {actions.map((action) => (
          <QuickAction key={action.picture} {...action} />
        ))}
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
