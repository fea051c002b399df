import { expect, test } from 'vitest';

import { suggestPicture } from '@domain/pictureCues';
import { PICTURE_IDS } from '@domain/pictures';

import { texts as en } from './en';
import { texts as es } from './es';
import { texts as fr } from './fr';
import { texts as nl } from './nl';

const TEXTS = { en, es, fr, nl };

function suggest(language, title) {
  const { cues, names, looseCues } = TEXTS[language].pictures;
  return suggestPicture(title, [cues, names, looseCues]);
}

test.each([
  ['en', 'Make your bed', 'bed'],
  ['en', '  BRUSH   TEETH!', 'toothbrush'],
  ['en', 'Read before bed', 'openBook'],
  ['en', 'Water the plants', 'plant'],
  ['en', 'Wash the car', 'car'],
  ['en', 'Feed the rabbits', 'rabbit'],
  ['en', 'Feed Rex', 'paws'],
  ['en', 'Sweeping (the stairs)', 'broom'],
  ['en', 'Times tables', 'abacus'],
  ['en', 'Send a card', undefined],
  ['en', '宿題 .*[', undefined],
  ['en', '', undefined],
  ['fr', 'S’habiller', 'tShirt'],
  ['fr', 'un dessin anime', 'television'],
  ['fr', 'Vider le lave-vaisselle', 'sponge'],
  ['es', 'Lavarse los dientes', 'toothbrush'],
  ['es', 'Dar de comer al gato', 'cat'],
  ['nl', 'Tandenpoetsen', 'toothbrush'],
  ['nl', 'Planten water geven', 'plant'],
])('in %s, “%s” suggests %s', (language, title, picture) => {
  expect(suggest(language, title)).toBe(picture);
});

test.each(Object.keys(TEXTS))('in %s, cues name real pictures and fit every starter idea', (language) => {
  const { pictures, starters } = TEXTS[language];
  expect(PICTURE_IDS).toEqual(
    expect.arrayContaining(Object.keys({ ...pictures.cues, ...pictures.looseCues })),
  );
  expect(Object.values(starters.titles).filter((title) => !suggest(language, title))).toEqual([]);
});
