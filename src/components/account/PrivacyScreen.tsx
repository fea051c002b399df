import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/ui/Card';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { SectionTitle } from '@/components/shared/ui/SectionTitle';
import { Text } from '@/components/shared/ui/Text';

const TOPICS = [
  ['stored', 'memo'],
  ['never', 'lock'],
  ['where', 'globe'],
  ['howLong', 'hourglass'],
  ['choices', 'key'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page width="narrow">
      <ScreenHeader title={t('privacy.title')} />
      <Text color="muted">{t('privacy.intro')}</Text>
      {TOPICS.map(([topic, picture]) => (
        <Card key={topic}>
          <SectionTitle picture={picture} title={t(`privacy.${topic}.title`)} />
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Card>
      ))}
    </Page>
  );
}
