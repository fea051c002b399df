import type { Auth } from 'firebase-admin/auth';

const ignoring = (code: string) => (error: { code?: unknown }) => {
  if (error.code !== code) throw error;
};

/** The user has no address: the server's own map is the only link between the two. */
export const ensureAuthUser = (auth: Auth, uid: string) =>
  auth.createUser({ uid }).catch(ignoring('auth/uid-already-exists'));

export const removeAuthUser = (auth: Auth, uid: string) =>
  auth.deleteUser(uid).catch(ignoring('auth/user-not-found'));
