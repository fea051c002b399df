import { confirmAccess } from '../../access';
import type { Handler } from '../../call';
import { checkPin, preparePin, readPin, replacePin } from '../../identity/pin';
import { keyedHash } from '../../identity/secrets';

export const changePin: Handler<'changePin'> = async ({ currentPin, pin }, call) => {
  const thisChange = keyedHash(call, 'changePin', call.device.id, currentPin, pin);
  // A repeat names a current PIN that it has itself replaced.
  if ((await readPin(call)).setBy === thisChange) return checkPin(call, pin);

  await checkPin(call, currentPin);
  const storedPin = await preparePin(pin, thisChange);
  return call.db.runTransaction(async (tx) => {
    await confirmAccess(tx, call, 'parent');
    return replacePin(tx, call, storedPin);
  });
};
