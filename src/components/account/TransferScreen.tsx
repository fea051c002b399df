import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { Text } from '@/components/shared/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useClient, useClientState } from '@/hooks/useClient';
import { useDevice } from '@/hooks/useFamily';
import { useLanguage } from '@/hooks/useLanguage';
import type { ResultOf } from '@domain/commands/catalog';

import { Facts } from './Facts';
import { FounderOnly } from './FounderOnly';
import { TransferCodeCard } from './TransferCodeCard';

export function TransferScreen() {
  const { t } = useTranslation();
  const { founder } = useDevice();
  return (
    <Page width="narrow">
      <ScreenHeader title={t('account.transfer.title')} />
      {founder ? <Issuing /> : <FounderOnly text={t('account.transfer.founderOnly')} />}
    </Page>
  );
}

/** A code is issued only on request, because a new one voids the one before. */
function Issuing() {
  const { t } = useTranslation();
  const { server } = useClient();
  const { language } = useLanguage();
  const { run, busy } = useAction();
  const [issued, setIssued] = useState<ResultOf<'issueTransfer'>>();
  const live = useClientState(({ now }) => (issued && now < issued.expiresAt ? issued : undefined));

  async function issue() {
    const outcome = await run(server.send('issueTransfer', { language }));
    if (outcome.ok) setIssued(outcome.result);
  }

  return (
    <>
      {live ? <TransferCodeCard {...live} /> : <Intro picture="phone" text={t('account.transfer.intro')} />}
      <Card>
        <Facts
          facts={[
            ['phone-portrait-outline', t('account.transfer.howTo')],
            ['time-outline', t('account.transfer.once')],
            ['log-out-outline', t('account.transfer.signsOut')],
            ['eye-off-outline', t('account.transfer.secret')],
          ]}
        />
      </Card>
      <Button
        size={live ? 'regular' : 'large'}
        tier={live ? 'outline' : 'primary'}
        label={t(live ? 'account.transfer.issueAnew' : 'account.transfer.issue')}
        busy={busy}
        onPress={issue}
      />
      <Text variant="detail" center>
        {t('account.transfer.voids')}
      </Text>
    </>
  );
}
