import { useTranslation } from 'react-i18next';

import { CAPITALS_FIELD } from '@/components/auth/fieldKinds';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/shared/ui/Button';
import { Card } from '@/components/shared/ui/Card';
import { Intro } from '@/components/shared/ui/Intro';
import { Page } from '@/components/shared/ui/Page';
import { ScreenHeader } from '@/components/shared/ui/ScreenHeader';
import { useRedeem } from '@/hooks/account/useRedeem';
import { useClientState } from '@/hooks/useClient';

import { Facts } from './Facts';

export function RedeemScreen() {
  const { t } = useTranslation();
  const email = useClientState((state) => state.copy.device?.email);
  const { control, busy, error, clearErrors, submit } = useRedeem();
  return (
    <Page width="narrow">
      <ScreenHeader title={t('auth.useTransfer')} />
      <Intro picture="phone" text={t('account.redeem.intro')} />
      <Card>
        <FormTextField
          {...CAPITALS_FIELD}
          control={control}
          name="code"
          label={t('account.redeem.code')}
          autoFocus
          error={error}
          onChangeText={clearErrors}
          onSubmitEditing={submit}
        />
        <Button size="large" label={t('account.redeem.submit')} busy={busy} onPress={submit} />
      </Card>
      <Card>
        <Facts
          facts={[
            ['mail-outline', t('account.redeem.newOwner', { email })],
            ['log-out-outline', t('account.transfer.signsOut')],
          ]}
        />
      </Card>
    </Page>
  );
}
