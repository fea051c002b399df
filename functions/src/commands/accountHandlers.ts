import { endDevice } from './devices/endDevice';
import { setDeviceRole } from './devices/setDeviceRole';
import { closeAccount } from './household/closeAccount';
import { createFamily } from './household/createFamily';
import { acceptInvitation } from './parents/acceptInvitation';
import { declineInvitation } from './parents/declineInvitation';
import { findInvitations } from './parents/findInvitations';
import { inviteParent } from './parents/inviteParent';
import { leaveFamily } from './parents/leaveFamily';
import { removeParent } from './parents/removeParent';
import { changePin } from './pin/changePin';
import { lock } from './pin/lock';
import { renewParentMode } from './pin/renewParentMode';
import { requestPinReset } from './pin/requestPinReset';
import { resetPin } from './pin/resetPin';
import { unlock } from './pin/unlock';
import { requestCode } from './signIn/requestCode';
import { signOut } from './signIn/signOut';
import { verifyCode } from './signIn/verifyCode';
import { issueTransfer } from './transfer/issueTransfer';
import { redeemTransfer } from './transfer/redeemTransfer';

export const accountHandlers = {
  endDevice,
  setDeviceRole,
  closeAccount,
  createFamily,
  acceptInvitation,
  declineInvitation,
  findInvitations,
  inviteParent,
  leaveFamily,
  removeParent,
  changePin,
  lock,
  renewParentMode,
  requestPinReset,
  resetPin,
  unlock,
  requestCode,
  signOut,
  verifyCode,
  issueTransfer,
  redeemTransfer,
};
