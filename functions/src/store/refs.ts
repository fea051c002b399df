import { createHash } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Account, Device } from '@domain/model/account';
import type { CollectionName, Collections } from '@domain/model/collections';
import type { Family } from '@domain/model/family';

import type { Address, Closing, Digest, MailedCode, StoredPin, Transfer, Usage } from './records';

export interface Roots {
  /** By uid. */
  accounts: Account;
  families: Family;
  addresses: Address;
  codes: MailedCode;
  usage: Usage;
  /** By family, so that a new code replaces the last. */
  transfers: Transfer;
  /** By uid. */
  closings: Closing;
}

export const root = <Name extends keyof Roots>(db: Firestore, name: Name) =>
  db.collection(name) as CollectionReference<Roots[Name], Roots[Name]>;

export const accountRef = (db: Firestore, uid: string) => root(db, 'accounts').doc(uid);
export const closingRef = (db: Firestore, uid: string) => root(db, 'closings').doc(uid);
export const familyRef = (db: Firestore, familyId: string) => root(db, 'families').doc(familyId);
export const transferRef = (db: Firestore, familyId: string) => root(db, 'transfers').doc(familyId);

export const devicesOf = (db: Firestore, uid: string) =>
  accountRef(db, uid).collection('devices') as CollectionReference<Device, Device>;

export const familyRows = <Name extends CollectionName>(db: Firestore, familyId: string, name: Name) =>
  familyRef(db, familyId).collection(name) as CollectionReference<Collections[Name], Collections[Name]>;

// Not keyed: replacing the hash key must never part a family from its account.
const addressId = (email: string) => createHash('sha256').update(email).digest('hex');

export const addressRef = (db: Firestore, email: string) => root(db, 'addresses').doc(addressId(email));

export const parentRef = (db: Firestore, familyId: string, email: string) =>
  familyRows(db, familyId, 'parents').doc(addressId(email));

export const prefsRef = (db: Firestore, familyId: string) =>
  familyRows(db, familyId, 'prefs').doc('notifications');

const privateRef = (db: Firestore, familyId: string, id: string) =>
  familyRef(db, familyId).collection('private').doc(id);

export const pinRef = (db: Firestore, familyId: string) =>
  privateRef(db, familyId, 'pin') as DocumentReference<StoredPin, StoredPin>;

export const digestRef = (db: Firestore, familyId: string) =>
  privateRef(db, familyId, 'digest') as DocumentReference<Digest, Digest>;
