import type { Handler } from '../../call';
import { grantParentRole } from '../../identity/devices';
import { checkPin } from '../../identity/pin';

export const unlock: Handler<'unlock'> = ({ pin }, call) =>
  checkPin(call, pin, (tx) => grantParentRole(tx, call));
