import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  requireTls: boolean;
  user?: string;
  password?: string;
}

/** For each step. Someone is watching a spinner, and the library's own defaults run to minutes. */
const PATIENCE = 5000;
const IMPLICIT_TLS_PORT = 465;

export const createSmtpMailer = ({ host, port, from, requireTls, user, password }: SmtpSettings): Mailer => ({
  async send(mail) {
    await createTransport({
      host,
      port,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: requireTls,
      auth: user ? { user, pass: password } : undefined,
      dnsTimeout: PATIENCE,
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: PATIENCE,
    }).sendMail({ from, ...mail });
  },
});
