import { useState } from 'react';

import { useClient } from '@/hooks/useClient';
import { useLanguage } from '@/hooks/useLanguage';
import { whenSent } from '@/stores/mailing';
import { useSignInAttempt, type SignInAttempt } from '@/stores/signInAttempt';

/** Has a sign-in code mailed, and keeps the attempt for the screen that takes the code. */
export function useCodeRequest() {
  const { server, newId, serverNow } = useClient();
  const { language } = useLanguage();
  const [firstId] = useState(newId);

  return async ({ email, toRedeem }: Pick<SignInAttempt, 'email' | 'toRedeem'>) => {
    const attemptId = useSignInAttempt.getState().attempt?.attemptId ?? firstId;
    const sent = whenSent(await server.send('requestCode', { email, attemptId, language }), serverNow());
    if (sent.ok) useSignInAttempt.setState({ attempt: { email, attemptId, toRedeem, sentAt: sent.result } });
    return sent;
  };
}
