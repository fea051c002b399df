import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod/mini';

import { CODE_UNITS_PER_CHARACTER, LENGTHS, LIMITS, MAILED_CODE, PIN } from '../limits';
import { LANGUAGES } from '../looks';
import { PICTURE_IDS } from '../pictures';
import { isTimeZone } from '../zones';
import { problem } from './problems';
import { cleanAddress, cleanCode, cleanNumber, isAddress, withoutInvisible } from './typing';

// Each field takes what a person typed and gives the clean value. Parsing that value again changes
// nothing, so a form and the server use the same schema.

const cleaned = (clean: (typed: string) => string) => z.string(problem('required')).check(z.overwrite(clean));

function optionalText(max: number) {
  const fits = (value: string) =>
    value.length <= max * CODE_UNITS_PER_CHARACTER && countGraphemes(value) <= max;
  return cleaned((typed) => (withoutInvisible(typed).trim() ? typed.trim() : '')).check(
    z.refine(fits, problem('tooLong', { max })),
    // Half of an emoji cannot be stored.
    z.refine((value) => !/[\ud800-\udfff]/u.test(value), problem('brokenText')),
  );
}

export const text = (max: number) => optionalText(max).check(z.minLength(1, problem('required')));

/** An empty note is no note. */
export const note = z.pipe(
  z.nullable(optionalText(LENGTHS.note)),
  z.transform((value) => value || null),
);

export function wholeNumber(min: number, max: number) {
  const message = problem('wholeNumber', { min, max });
  const read = (typed: string | number) => {
    const digits = cleanNumber(String(typed));
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
  };
  return z
    .pipe(z.union([z.string(), z.number()], message), z.transform(read))
    .check(z.refine((value) => value >= min && value <= max, message));
}

const digits = (count: number) => z.regex(new RegExp(`^\\d{${count}}$`), problem('digits', { max: count }));

export const pin = cleaned(cleanNumber).check(digits(PIN.digits));
export const mailedCode = cleaned(cleanCode).check(digits(MAILED_CODE.digits));

/** Its shape is not checked: any wrong code gets the one answer, from the server. */
export const transferCode = cleaned((typed) => cleanCode(typed).slice(0, 64)).check(
  z.minLength(1, problem('required')),
);

export const email = cleaned(cleanAddress).check(z.refine(isAddress, problem('email')));

export const confirmation = cleaned(cleanCode).check(z.regex(/^DELETE$/, problem('confirmation')));

export const id = z.uuid();
/** The id of a stored row, which may be made of several ids and a day. */
export const rowId = z.string().check(z.regex(/^[0-9a-z][\w-]{0,159}$/i));
export const revision = z.int().check(z.minimum(0));
export const day = z.iso.date(problem('day')).check(z.regex(/^2[01]/, problem('day')));
export const time = z.string(problem('time')).check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('time')));
export const weekday = z.int().check(z.minimum(0), z.maximum(6));
export const timeZone = z
  .string()
  .check(z.refine((name) => name.length < 64 && isTimeZone(name), problem('timeZone')));
export const picture = z.enum(PICTURE_IDS);
export const color = z.string().check(z.regex(/^#[0-9A-Fa-f]{6}$/));
export const language = z.enum(LANGUAGES);

export const list = <Item extends z.ZodMiniType>(item: Item, max: number) =>
  z.array(item).check(z.maxLength(max, problem('tooMany', { max })));

export const setOf = <Item extends z.ZodMiniType>(item: Item, max: number) =>
  list(item, max).check(z.refine((items) => new Set(items).size === items.length));

export const childIds = setOf(id, LIMITS.children).check(z.minLength(1, problem('chooseChild')));
