// The local mail server. It has a process of its own because MailDev exits on any stop signal.
import MailDev from 'maildev';
import { LOOPBACK, PORTS } from './localServices';

const inbox = new MailDev({
  ip: LOOPBACK,
  smtp: PORTS.smtp,
  web: PORTS.inbox,
  silent: true,
});

inbox.on('new', ({ to, subject, text }) => {
  const body = text.trim().replace(/^/gm, '  | ');
  console.log(`\nMail to ${to.map(({ address }) => address).join(', ')}: ${subject}\n${body}\n`);
});

inbox.listen();
