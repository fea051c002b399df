import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@domain/looks';

import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';

// The `Wording` type holds each language to the same letters and parts, but not to using what it is given.
describe.each(LANGUAGES)('mail in %s', (language) => {
  const wording = { en, fr, es, nl }[language];

  test.each(['signIn', 'pinReset', 'transfer'] as const)(
    '%s gives the code and how long it lasts',
    (kind) => {
      expect(wording[kind]('CODE', 73)).toMatchObject({ code: 'CODE', body: expect.stringContaining('73') });
    },
  );

  test('only the sign-in code shows in a subject', () => {
    const letters = [wording.signIn, wording.pinReset, wording.transfer].map((write) => write('CODE', 73));
    expect(letters.map(({ subject }) => subject.includes('CODE'))).toEqual([true, false, false]);
  });

  test('an invitation names the family and the sender', () => {
    const { body } = wording.invitation({ familyName: 'The Finches', invitedBy: 'parent@example.com' });
    expect(body).toContain('The Finches');
    expect(body).toContain('parent@example.com');
  });

  test.each(['subject', 'heading'] as const)(
    'the %s about what waits is counted and has a plural',
    (part) => {
      const [one, several] = [1, 7].map((count) => wording.waiting(count)[part]);
      expect(one).toContain('1');
      expect(several).toContain('7');
      expect(several).not.toBe(one?.replace('1', '7'));
    },
  );
});
