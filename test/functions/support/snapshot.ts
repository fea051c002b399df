/** Every document at or under a reference, by path, including those whose parent is missing. */
export async function snapshotOf(ref) {
  const [own, collections] = await Promise.all([ref.get?.(), ref.listCollections()]);
  const children = await Promise.all(collections.map((rows) => rows.listDocuments()));
  const below = await Promise.all(children.flat().map(snapshotOf));
  return Object.assign(own?.exists ? { [ref.path]: own.data() } : {}, ...below);
}

/** A lone server's whole database and its Auth users. */
export async function everythingIn(server) {
  const { users } = await server.auth.listUsers();
  return { documents: await snapshotOf(server.db), users: users.map(({ uid }) => uid).sort() };
}
