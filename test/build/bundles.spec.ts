import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { CLOCK_OFFSET_HEADER, PROJECT_ID } from '../../dev/localServices';
import { DIST, FUNCTIONS } from './built';

/** Text that only dev/ holds, and that survives minifying and compiling to bytecode. */
const DEV_TEXT = [
  PROJECT_ID,
  CLOCK_OFFSET_HEADER,
  'connectEmulators',
  'sample@example.com',
  'only-the-emulators',
];

const BUNDLES = {
  web: path.join(DIST, '_expo/static/js/web'),
  iOS: path.join(DIST, 'phones/_expo/static/js/ios'),
  Android: path.join(DIST, 'phones/_expo/static/js/android'),
  functions: path.join(FUNCTIONS, 'lib'),
};

for (const [name, folder] of Object.entries(BUNDLES)) {
  test(`the ${name} bundle holds the product and nothing from dev/`, () => {
    const files = readdirSync(folder).map((file) => readFileSync(path.join(folder, file)));
    const holds = (text) => files.some((content) => content.includes(text));

    expect(holds('families')).toBe(true);
    expect(DEV_TEXT.filter(holds)).toEqual([]);
  });
}
