import { createHash } from 'node:crypto';

/** Chance that repeats: the same seed gives the same throws and the same ids. */
export function createDice(seed: number) {
  let throws = 0;
  const bytes = () => createHash('sha256').update(`${seed}:${throws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;

  return {
    chance: (odds: number) => fraction() < odds,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(fraction() * items.length)],
    uuid: () =>
      bytes()
        .toString('hex')
        .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}

export type Dice = ReturnType<typeof createDice>;
