import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Access } from '@domain/commands/declare';
import type { Instant } from '@domain/days';
import type { Account, Device } from '@domain/model/account';
import { Refusal } from '@domain/refusals';

import type { DeviceCall, VisitorCall } from './call';
import { accountRef, devicesOf } from './store/refs';

interface Caller {
  account: Account;
  device: Device;
}

export const holdsParentRole = (device: Device, now: Instant) => device.parentUntil > now;

export async function readCaller(
  reader: Pick<Firestore, 'getAll'>,
  { db }: VisitorCall,
  uid: string,
  deviceId: string,
) {
  const rows = await reader.getAll(accountRef(db, uid), devicesOf(db, uid).doc(deviceId));
  const [account, device] = rows.map((row) => row.data());
  if (!account || !device) throw new Refusal('deviceEnded');
  return { account, device } as Caller;
}

export function requireAccess(access: Exclude<Access, 'visitor'>, { account, device }: Caller, now: Instant) {
  if (account.closing) throw new Refusal('deviceEnded');
  if (access === 'device') return;
  if (!account.familyId) throw new Refusal('noFamily');
  if (access === 'family') return;
  if (!holdsParentRole(device, now)) throw new Refusal('parentModeNeeded');
  if (access === 'founder' && !device.founder) throw new Refusal('founderOnly');
}

/** Checks the caller again under a transaction's locks, so that nothing lands after their access ended. */
export async function confirmAccess(tx: Transaction, call: DeviceCall, access: Exclude<Access, 'visitor'>) {
  const caller = await readCaller(tx, call, call.uid, call.device.id);
  requireAccess(access, caller, call.now);
  return caller;
}
