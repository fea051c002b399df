/** A device's key-value storage, which can fill up, refuse reads or removals, and have its values changed. */
export function createDisk(saved = {}) {
  const values = new Map(Object.entries(saved));

  function refuseIf(condition) {
    if (condition) throw new Error('Storage failed.');
  }

  const disk = {
    values,
    /** In characters. */
    room: Infinity,
    /** True for everything, or one key. */
    unreadable: false,
    refusesRemovals: false,

    used: () => [...values.values()].reduce((total, text) => total + text.length, 0),
    keysOf: (kind) => [...values.keys()].filter((key) => key.startsWith(`tidyfinch.${kind}.`)),
    damage: (key) =>
      values.set(
        key,
        values.get(key).replace(/\d(?=\D*$)/, (digit) => (+digit + 1) % 10),
      ),
    mend: () => Object.assign(disk, { room: Infinity, unreadable: false, refusesRemovals: false }),

    storage: {
      async getAllKeys() {
        refuseIf(disk.unreadable === true);
        return [...values.keys()];
      },
      async getItem(key) {
        refuseIf(disk.unreadable === true || disk.unreadable === key);
        return values.get(key) ?? null;
      },
      async setItem(key, text) {
        refuseIf(disk.used() - (values.get(key)?.length ?? 0) + text.length > disk.room);
        values.set(key, text);
      },
      async removeItem(key) {
        refuseIf(disk.refusesRemovals);
        values.delete(key);
      },
    },
  };
  return disk;
}
