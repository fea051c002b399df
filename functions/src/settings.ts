import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod/mini';

export const region = defineString('REGION', { default: 'us-central1' });

export const secrets = [defineSecret('SMTP_PASSWORD'), defineSecret('HASH_KEY')];

const params = [
  defineString('SMTP_HOST'),
  defineString('SMTP_PORT'),
  defineString('SMTP_USER'),
  defineString('MAIL_FROM'),
  ...secrets,
];

const matching = (pattern: RegExp, expected: string) =>
  z.string().check(z.trim(), z.regex(pattern, expected));

const isOpenPort = (port: number) => Number.isInteger(port) && port > 0 && port < 65_536 && port !== 25;

const plainSettings = z.object({
  SMTP_HOST: matching(/^[\w.-]+$/, 'a host name, such as smtp.example.com'),
  SMTP_PORT: z
    .pipe(z.string(), z.transform(Number))
    .check(z.refine(isOpenPort, 'a port such as 587 or 465 (Google Cloud blocks 25)')),
  SMTP_USER: matching(/./, 'the user name for the mail server'),
  MAIL_FROM: matching(
    /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
    'a sender, such as Tidyfinch <hello@example.com>',
  ),
});

const settings = z.extend(plainSettings, {
  SMTP_PASSWORD: matching(/./, 'the password for the mail server'),
  HASH_KEY: matching(/.{32}/, 'at least 32 random characters'),
});

/** Throws one error that names every missing or wrong setting, and none of their values. */
function read<Values>(schema: z.ZodMiniType<Values>) {
  const parsed = schema.safeParse(Object.fromEntries(params.map((param) => [param.name, param.value()])));
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues.map(({ path, message }) => `${path.join()} must be ${message}`);
  throw new Error(`Missing or wrong settings: ${faults.join('; ')}. See docs/deploy.md.`);
}

export const readSettings = () => read(settings);

/** Without the secrets, which only a deployed function can read. */
export const readPlainSettings = () => read(plainSettings);
