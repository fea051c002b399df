import type { Handler } from '../../call';
import { ownDeviceRef } from '../../identity/devices';

export const signOut: Handler<'signOut'> = async (_input, call) => {
  await ownDeviceRef(call).delete();
};
