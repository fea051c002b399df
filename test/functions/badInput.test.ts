import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { COMMANDS } from '@domain/commands/catalog';

import { setUpEveryCommand } from './support/everyCommand';
import { everythingIn } from './support/snapshot';

const { server, callers, inputs, restore } = await setUpEveryCommand();
const { founder } = callers;
beforeEach(restore);

const NAMES = Object.keys(COMMANDS);
const LONG_TEXT = 'x'.repeat(100_000);
const NEVER_RIGHT = [undefined, NaN, Infinity, -1, 1.5, 1e300, LONG_TEXT, [[]], { unknown: 1 }];
const SOMETIMES_RIGHT = [
  ...[null, true, 0, Number.MAX_SAFE_INTEGER, [], '', 'a/b', '..', '__name__', 'constructor', '\0', '\ud83d'],
  ...['2000-01-01', '2199-12-31', '00000000-0000-0000-0000-000000000000'],
  ...fc.sample(fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }), { seed: 7, numRuns: 15 }),
];

/** Copies of an input, each with one part swapped for one of the values that `swaps` gives for it. */
function* variantsOf(input, swaps, path = 'input') {
  for (const value of swaps(input)) yield { path, value, input: value };
  if (typeof input !== 'object' || input === null) return;

  for (const [key, part] of Object.entries(input)) {
    for (const variant of variantsOf(part, swaps, `${path}.${key}`)) {
      yield {
        ...variant,
        input: Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: variant.input }),
      };
    }
  }
}

function spoil(part) {
  if (Array.isArray(part)) return [...NEVER_RIGHT, Array(1000).fill(part[0])];
  return typeof part === 'object' ? [...NEVER_RIGHT, { ...part, unknown: 1 }] : NEVER_RIGHT;
}

// Any text is a possible transfer code, and counts as a try.
const malformed = (name) =>
  [...variantsOf(inputs[name], spoil)].filter(
    ({ input }) => name !== 'redeemTransfer' || input?.code !== LONG_TEXT,
  );

/** The reason for a refusal, the text of a fault, or null. */
const answerTo = (name, input) =>
  founder.post({ name, input }).then(({ refused }) => refused?.reason ?? null, String);

const label = ({ path, value }) => `${path} = ${JSON.stringify(value)?.slice(0, 40)}`;

test.each(NAMES)('%s refuses a missing, mistyped, unknown or oversized part', async (name) => {
  expect(COMMANDS[name].input.safeParse(inputs[name]).error).toBeUndefined();

  for (const variant of malformed(name)) {
    expect(await answerTo(name, variant.input), label(variant)).toBe('badInput');
  }
});

test('malformed input writes and mails nothing', async () => {
  const before = await everythingIn(server);
  server.mails = [];

  for (const name of NAMES) for (const { input } of malformed(name)) await answerTo(name, input);

  expect(await everythingIn(server)).toEqual(before);
  expect(server.mails).toEqual([]);
});

test('an oversized transfer code is just a wrong one', async () => {
  expect(await callers.newcomer.refusal('redeemTransfer', { code: LONG_TEXT })).toBe('badTransferCode');
});

test.each(['nothing', 'constructor', '__proto__', '', 7, null, undefined])(
  'no command is called %j',
  async (name) => {
    expect(await founder.refusal(name, {})).toBe('badInput');
  },
);

test.each(NAMES)('%s answers odd values with a result or a declared refusal, never a fault', async (name) => {
  for (const variant of variantsOf(inputs[name], () => SOMETIMES_RIGHT)) {
    const reason = await answerTo(name, variant.input);

    expect.soft([null, 'badInput', ...COMMANDS[name].refusals], label(variant)).toContain(reason);
    if (reason === null) await restore();
  }
});
