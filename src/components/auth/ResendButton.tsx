import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import type { Outcome } from '@/stores/server';
import { showToast } from '@/stores/toasts';
import type { Instant } from '@domain/days';
import { MAILED_CODE } from '@domain/limits';

type Props = { sentAt: Instant; resend: () => Promise<Outcome<Instant>>; onSent: () => void };

export function ResendButton({ sentAt, resend, onSent }: Props) {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const seconds = useSecondsUntil(sentAt + MAILED_CODE.resendAfter);

  async function press() {
    if (!(await run(resend())).ok) return;
    onSent();
    showToast({ text: t('auth.resent'), tone: 'success' });
  }

  return (
    <Button
      tier="ghost"
      label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
      disabled={seconds > 0}
      busy={busy}
      onPress={press}
    />
  );
}
