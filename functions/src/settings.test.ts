import { afterEach, expect, test, vi } from 'vitest';

import { readSettings } from './settings';

const SOUND = {
  SMTP_HOST: 'smtp.example.com',
  SMTP_PORT: '587',
  SMTP_USER: 'finch',
  SMTP_PASSWORD: 'seeds',
  MAIL_FROM: 'Tidyfinch <hello@example.com>',
  HASH_KEY: 'k'.repeat(32),
};

function settingsWith(changes) {
  for (const [name, value] of Object.entries({ ...SOUND, ...changes })) vi.stubEnv(name, value);
  return readSettings();
}

afterEach(() => vi.unstubAllEnvs());

test('sound settings are read, without the line end that a piped secret has', () => {
  expect(settingsWith({ HASH_KEY: `${SOUND.HASH_KEY}\n` })).toEqual({ ...SOUND, SMTP_PORT: 587 });
});

test.each(Object.keys(SOUND))('an empty %s is named', (name) => {
  expect(() => settingsWith({ [name]: '' })).toThrow(`settings: ${name} must be`);
});

test('every wrong setting is named at once, and no value is shown', () => {
  const read = () =>
    settingsWith({ SMTP_HOST: 'smtp://mail', SMTP_PORT: '25', MAIL_FROM: 'Tidyfinch', HASH_KEY: 'hunter2' });

  expect(read).toThrow(/SMTP_HOST.*SMTP_PORT.*MAIL_FROM.*HASH_KEY/);
  expect(read).not.toThrow(/hunter2/);
});
