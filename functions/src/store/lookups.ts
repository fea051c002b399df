import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Collections } from '@domain/model/collections';

import { familyRef, type Roots } from './refs';

/** Every filtered query outside the books, as data, so that a test can hold it against the indexes. */
export const LOOKUPS = {
  addressesOfAccount: { scope: 'root', from: 'addresses', field: 'uid', is: '==' },
  codesOfAddress: { scope: 'root', from: 'codes', field: 'addressTag', is: '==' },
  usageOfAddress: { scope: 'root', from: 'usage', field: 'addressTag', is: '==' },
  transfersWithCode: { scope: 'root', from: 'transfers', field: 'codeHash', is: '==' },
  closingsOfAddress: { scope: 'root', from: 'closings', field: 'emails', is: 'array-contains' },
  closingsSucceededBy: { scope: 'root', from: 'closings', field: 'successor', is: '==' },
  invitationsTo: { scope: 'everyFamily', from: 'parents', field: 'email', is: '==' },
  occurrencesWithStatus: { scope: 'family', from: 'occurrences', field: 'status', is: '==' },
  requestsWithStatus: { scope: 'family', from: 'requests', field: 'status', is: '==' },
} as const;

type Lookups = typeof LOOKUPS;
type Named<Scope> = { [N in keyof Lookups]: Lookups[N]['scope'] extends Scope ? N : never }[keyof Lookups];
type Found<Name extends keyof Lookups> = Query<(Roots & Collections)[Lookups[Name]['from']]>;

export function lookUp<Name extends Named<'root' | 'everyFamily'>>(db: Firestore, name: Name, value: string) {
  const { scope, from, field, is } = LOOKUPS[name];
  const rows = scope === 'root' ? db.collection(from) : db.collectionGroup(from);
  return rows.where(field, is, value) as Found<Name>;
}

export function lookUpInFamily(db: Firestore, familyId: string, name: Named<'family'>, value: string) {
  const { from, field, is } = LOOKUPS[name];
  return familyRef(db, familyId).collection(from).where(field, is, value);
}
