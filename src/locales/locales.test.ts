import { describe, expect, test } from 'vitest';

import { LENGTHS } from '@domain/limits';
import { LANGUAGES, type Language } from '@domain/looks';

import { texts as en } from './en';
import { texts as es } from './es';
import { texts as fr } from './fr';
import { texts as nl } from './nl';

const TEXTS = { en, fr, es, nl } satisfies Record<Language, object>;
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const placeholdersOf = (text = '') => [...new Set(text.match(/\{+[^{}]*\}+/g))].sort();
const longerThan = (max: number, texts: string[]) => texts.filter((text) => text.length > max);

const english = new Map(flatten(en));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = TEXTS[language];
  const entries = flatten(texts);

  test('has each English key, in exactly the plural forms of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...english.keys()].flatMap((key) => forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))),
    );
    const written = entries.filter(([, text]) => text.trim()).map(([key]) => key);
    expect({
      missing: [...wanted].filter((key) => !written.includes(key)),
      extra: written.filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the placeholders of the English text', () => {
    for (const [key, text] of entries) {
      const source = english.get(key) ?? english.get(key.replace(PLURAL_FORM, '_other'));
      expect.soft(placeholdersOf(text), key).toEqual(placeholdersOf(source));
    }
  });

  test('starter titles can be saved and told apart', () => {
    const titles = Object.values(texts.starters.titles);
    expect(longerThan(LENGTHS.title, titles)).toEqual([]);
    expect([...new Set(titles)]).toEqual(titles);
  });

  test('suggested praise can be sent, even about the longest title', () => {
    const phrases = Object.values({ ...texts.praise.phrases, ...texts.dashboard.words }).map((phrase) =>
      phrase.replace('{{title}}', 'x'.repeat(LENGTHS.title)).replace('{{count}}', '9999'),
    );
    expect(longerThan(LENGTHS.note, phrases)).toEqual([]);
  });

  test('asks for the word that the server expects before closing an account', () => {
    expect(texts.account.close.confirm).toContain('DELETE');
    expect(texts.problems.confirmation).toContain('DELETE');
  });
});

test('French punctuation is held to its word by a no-break space', () => {
  const loose = /[^\u00a0][:;!?»]|«[^\u00a0]/;
  expect(flatten(fr).filter(([, text]) => loose.test(text))).toEqual([]);
});
