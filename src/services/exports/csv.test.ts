import { expect, test } from 'vitest';

import { toCsv } from './csv';

const BRITAIN = { decimalSeparator: '.', regionCode: 'GB' };

test.each(['=1+1', '+31', '-5', '@home', '=1+1\nmore', '＝1+1'])('%j stays text', (text) => {
  expect(toCsv([[text, -5]], BRITAIN)).toBe(`\uFEFF"'${text}",-5`);
});

test.each([
  [BRITAIN, '"a;=b",,1'],
  [{ decimalSeparator: ',', regionCode: 'FR' }, '"a;=b";;1'],
  [{ decimalSeparator: '.', regionCode: 'CH' }, '"a;=b";;1'],
])('a spreadsheet in %j gets its own delimiter', (region, line) => {
  expect(toCsv([['a;=b', null, 1]], region)).toBe(`\uFEFF${line}`);
});
