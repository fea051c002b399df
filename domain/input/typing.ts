/** The zero of each decimal script that phone keypads offer: Arabic, Persian, Devanagari, Bengali, Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function plainCharacter(character: string) {
  const code = character.charCodeAt(0);
  // Only the full-width block is folded. Folding everything would read "5²" as 52.
  if (code >= 0xff01 && code <= 0xff5e) return character.normalize('NFKC');
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Marks that arrive unseen with pasted text. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const withoutInvisible = (typed: string) => typed.replace(INVISIBLE, '');

const plain = (typed: string) => withoutInvisible(typed).replace(/[^ -~]/g, plainCharacter);

export const cleanNumber = (typed: string) => plain(typed).replace(/\s/g, '');

export const cleanCode = (typed: string) =>
  cleanNumber(typed)
    .replace(/[-\u2010-\u2015\u2212\u30fc]/g, '')
    .toUpperCase();

/** Phone keyboards curl an apostrophe as it is typed. */
export const cleanAddress = (typed: string) =>
  plain(typed)
    .replace(/\u2019/g, "'")
    .trim()
    .toLowerCase();

const ADDRESS = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

export const isAddress = (clean: string) => clean.length <= 254 && ADDRESS.test(clean);
