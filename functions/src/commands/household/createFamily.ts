import type { InputOf } from '@domain/commands/catalog';
import { addDays } from '@domain/days';
import { PALETTES } from '@domain/looks';
import { FAMILY_FORMAT, type Family, type NotificationPrefs } from '@domain/model/family';
import { Refusal } from '@domain/refusals';
import { wallClock } from '@domain/zones';

import { confirmAccess, holdsParentRole } from '../../access';
import type { DeviceCall, Handler } from '../../call';
import { grantParentRole } from '../../identity/devices';
import { preparePin } from '../../identity/pin';
import { accountRef, familyRef, pinRef, prefsRef } from '../../store/refs';

function newFamily(fields: Omit<InputOf<'createFamily'>, 'pin'>, { uid, now }: DeviceCall): Family {
  const today = wallClock(fields.timeZone, now).day;
  return {
    ...fields,
    format: FAMILY_FORMAT,
    ownerIdentity: uid,
    palette: PALETTES[0],
    closedThrough: addDays(today, -1),
    lastSyncDay: today,
    pauses: [],
    purging: [],
    pinLockedUntil: null,
    pinVersion: 1,
    createdAt: now,
  };
}

const quietPrefs = (familyId: string): NotificationPrefs => ({
  id: 'notifications',
  familyId,
  onReport: false,
  onRequest: false,
  byEmail: false,
  dailyReminder: null,
  deviceTokens: [],
});

export const createFamily: Handler<'createFamily'> = async ({ pin, ...fields }, call) => {
  const { db, uid, now } = call;
  const family = newFamily(fields, call);
  const storedPin = await preparePin(pin, null);

  return db.runTransaction(async (tx) => {
    const { account, device } = await confirmAccess(tx, call, 'device');
    const existing = (await tx.get(familyRef(db, family.id))).data();
    // A repeat grants nothing anew: any of the family's devices knows the id.
    if (existing?.ownerIdentity === uid && holdsParentRole(device, now)) {
      return { pinVersion: existing.pinVersion };
    }
    if (account.familyId) throw new Refusal('hasFamily');
    if (existing) throw new Refusal('badInput');

    tx.create(familyRef(db, family.id), family);
    tx.set(pinRef(db, family.id), storedPin);
    tx.set(prefsRef(db, family.id), quietPrefs(family.id));
    tx.update(accountRef(db, uid), { familyId: family.id });
    grantParentRole(tx, call);
    return { pinVersion: family.pinVersion };
  });
};
