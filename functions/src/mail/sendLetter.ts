import { warn } from 'firebase-functions/logger';

import type { Language } from '@domain/looks';

import type { Mailer } from './mailer';
import { asHtml, asText } from './layout';
import { en } from './wording/en';
import { es } from './wording/es';
import { fr } from './wording/fr';
import { nl } from './wording/nl';
import type { Letter, Wording } from './wording/wording';

const WORDING: Record<Language, Wording> = { en, fr, es, nl };

/** Resolves to whether the mail server took it. */
export async function sendLetter(
  mailer: Mailer,
  to: string,
  language: Language,
  write: (wording: Wording) => Letter,
) {
  const letter = write(WORDING[language]);
  try {
    await mailer.send({ to, subject: letter.subject, text: asText(letter), html: asHtml(letter, language) });
    return true;
  } catch (error) {
    // Logs outlive a closed account, so they get no address.
    warn('Mail was not sent', { cause: String(error).replaceAll(to, 'recipient') });
    return false;
  }
}
