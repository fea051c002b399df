import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/ui/Card';
import { Intro } from '@/components/shared/ui/Intro';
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
  ['operator', 'envelope'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const operator: string | undefined = Constants.expoConfig?.extra?.operator;
  const topics = TOPICS.filter(([topic]) => topic !== 'operator' || operator);
  return (
    <Page width="narrow">
      <ScreenHeader title={t('privacy.title')} />
      <Intro compact picture="house" text={t('privacy.intro')} />
      {topics.map(([topic, picture]) => (
        <Card key={topic}>
          <SectionTitle picture={picture} title={t(`privacy.${topic}.title`)} />
          <Text>{t(`privacy.${topic}.text`, { operator })}</Text>
        </Card>
      ))}
    </Page>
  );
}
