declare module 'maildev' {
  export interface Mail {
    to: { address: string }[];
    subject: string;
    text: string;
    html?: string;
  }

  export default class MailDev {
    constructor(options: { ip: string; smtp: number; web: number; silent: boolean });
    on(event: 'new', listener: (mail: Mail) => void): void;
    listen(): void;
  }
}
