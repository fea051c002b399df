import type { Handler } from '../../call';
import { mailCode } from '../../identity/mailedCodes';

export const requestPinReset: Handler<'requestPinReset'> = ({ attemptId, language }, call) =>
  mailCode(call, { purpose: 'pinReset', email: call.device.email, attemptId }, language);
