import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import type { FirebaseSettings } from '@/config/settings';
import type { AccessOf, CommandName, Envelope, Reply } from '@domain/commands/catalog';

import type { Backend } from '../backend';
import { openBulkReads, type PrepareLite } from './bulkReads';
import { firestoreDocuments } from './documents';
import { firebaseIdentity } from './identity';
import { keptSignIn } from './keptSignIn';

export interface FirebaseSdk {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

// The type holds this to the declarations without loading their schemas.
const FOR_VISITORS: { [Name in CommandName as AccessOf<Name> extends 'visitor' ? Name : never]: true } = {
  requestCode: true,
  verifyCode: true,
};

/** Past this many rows, the full SDK spends most of a read on sorting them into its cache. */
const BULK = 100;

/** Lets an entry point aim the SDK at other servers. */
interface Aim {
  prepare?: (sdk: FirebaseSdk) => void;
  prepareLite?: PrepareLite;
  tokenUrl?: string;
}

export function connectFirebase(
  { region, ...options }: FirebaseSettings,
  { prepare, prepareLite, tokenUrl = 'https://securetoken.googleapis.com/v1/token' }: Aim = {},
): Backend {
  function open() {
    const app = initializeApp(options);
    const auth = initializeAuth(app, { persistence: keptSignIn.persistence });
    const opened = { app, auth, firestore: getFirestore(app), functions: getFunctions(app, region) };
    prepare?.(opened);
    return opened;
  }

  // Firestore logs being offline as an error. Here it is an ordinary state, shown on screen.
  setLogLevel('silent');
  let sdk = open();
  let readInBulk: Backend['readList'] | undefined;
  const documents = firestoreDocuments(() => sdk.firestore);

  async function reopen() {
    await deleteApp(sdk.app);
    sdk = open();
    readInBulk = undefined;
  }

  return {
    ...firebaseIdentity({ auth: () => sdk.auth, reopen, tokenUrl }),
    ...documents,

    readList(source, after) {
      if ((source.limit ?? 0) <= BULK) return documents.readList(source, after);
      readInBulk ??= openBulkReads(sdk.app, prepareLite);
      return readInBulk(source, after);
    },

    async call<Name extends CommandName>(envelope: Envelope<Name>) {
      const endpoint = envelope.name in FOR_VISITORS ? 'visitor' : 'household';
      return (await httpsCallable<Envelope<Name>, Reply<Name>>(sdk.functions, endpoint)(envelope)).data;
    },
  };
}
