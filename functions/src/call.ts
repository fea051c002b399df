import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AccessOf, CommandName, InputOf, ResultOf } from '@domain/commands/catalog';
import type { Instant } from '@domain/days';
import type { Device } from '@domain/model/account';

import type { Mailer } from './mail/mailer';

/** What every handler is given. */
export interface VisitorCall {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  hashKey: string;
  now: Instant;
  /** The caller's network address: good for soft limits only. */
  ip: string;
}

export interface DeviceCall extends VisitorCall {
  uid: string;
  device: Device;
  familyId: string | null;
}

export interface FamilyCall extends DeviceCall {
  familyId: string;
}

interface Calls {
  visitor: VisitorCall;
  device: DeviceCall;
  family: FamilyCall;
  parent: FamilyCall;
  founder: FamilyCall;
}

/** Runs after the input and the caller have been checked against the command's declaration. */
export type Handler<Name extends CommandName> = (
  input: InputOf<Name>,
  call: Calls[AccessOf<Name>],
) => Promise<ResultOf<Name>>;
