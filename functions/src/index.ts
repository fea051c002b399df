import { createEndpoints } from './endpoints';
import { createSmtpMailer } from './mail/smtpMailer';
import { readSettings, region, secrets } from './settings';

function mailer() {
  const settings = readSettings();
  return createSmtpMailer({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    from: settings.MAIL_FROM,
    requireTls: true,
    user: settings.SMTP_USER,
    password: settings.SMTP_PASSWORD,
  });
}

export const { visitor, household, sweep } = createEndpoints({
  mailer,
  hashKey: () => readSettings().HASH_KEY,
  clock: () => Date.now(),
  options: { region, secrets, memory: '512MiB', maxInstances: 20 },
});
