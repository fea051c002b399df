import type { PictureId } from './pictures';

/** For each picture, the words that call for it, between commas. `sweep*` also fits "sweeping". */
export type Cues = Partial<Record<PictureId, string>>;

const PLURAL = '(?:s|es|x|en)?';

/** Lower-case words without accents, one space apart. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

function firstCalledFor(words: string, cues: Cues) {
  const hits = Object.entries(cues).flatMap(([picture, list]) =>
    list.split(',').flatMap((cue) => {
      const stem = ` ${fold(cue)}`;
      if (!words.includes(stem)) return [];
      const at = words.search(cue.endsWith('*') ? stem : `${stem}${PLURAL} `);
      return at < 0 ? [] : [{ picture: picture as PictureId, at, length: stem.length }];
    }),
  );
  return hits.sort((a, b) => a.at - b.at || b.length - a.length)[0]?.picture;
}

/** The picture for a title. Surer cues come first in `tiers`; within one, the earliest word decides. */
export function suggestPicture(title: string, tiers: Cues[]) {
  const words = ` ${fold(title)} `;
  return tiers.map((cues) => firstCalledFor(words, cues)).find(Boolean);
}
