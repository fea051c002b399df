import type { Handler } from '../../call';
import { finishClosingsOf } from '../../identity/closing';
import { mailCode } from '../../identity/mailedCodes';

export const requestCode: Handler<'requestCode'> = async ({ email, attemptId, language }, call) => {
  // First, because finishing a closing removes the address's codes.
  await finishClosingsOf(call, email);
  await mailCode(call, { purpose: 'signIn', email, attemptId }, language);
};
