import { useState } from 'react';

import { useClient } from '@/hooks/useClient';
import { useLanguage } from '@/hooks/useLanguage';
import { useAwaitedCodes, whenSent, type SignInAttempt } from '@/stores/awaitedCodes';

/** Has a sign-in code mailed, and keeps the attempt for the screen that takes the code. */
export function useCodeRequest() {
  const { server, newId, serverNow } = useClient();
  const { language } = useLanguage();
  const [firstId] = useState(newId);

  return async ({ email, toRedeem }: Pick<SignInAttempt, 'email' | 'toRedeem'>) => {
    const attemptId = useAwaitedCodes.getState().signIn?.attemptId ?? firstId;
    const sent = whenSent(await server.send('requestCode', { email, attemptId, language }), serverNow());
    if (sent.ok) useAwaitedCodes.setState({ signIn: { email, attemptId, toRedeem, sentAt: sent.result } });
    return sent;
  };
}
