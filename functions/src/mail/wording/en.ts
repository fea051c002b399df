import type { Wording } from './wording';

export const en: Wording = {
  signIn: (code, minutes) => ({
    subject: `${code} is your Tidyfinch sign-in code`,
    heading: 'Your sign-in code',
    body: `Enter this code in Tidyfinch, on the device where you asked for it. It works once, for ${minutes} minutes.`,
    code,
    footnote: 'If you did not ask for it, you can ignore this e-mail. Do not share the code.',
  }),
  pinReset: (code, minutes) => ({
    subject: 'Reset your Tidyfinch parent PIN',
    heading: 'Choose a new PIN',
    body: `Enter this code in Tidyfinch to choose a new parent PIN. It works once, for ${minutes} minutes.`,
    code,
    footnote:
      'If this was not you, someone asked for it on one of your family’s devices. Keep the code to yourself and your PIN stays as it is.',
  }),
  transfer: (code, hours) => ({
    subject: 'Your Tidyfinch transfer code',
    heading: 'Move to a new phone',
    body: `On the new phone, choose “Use transfer code”, sign in and enter this code. It works once, for ${hours} hours.`,
    code,
    footnote:
      'Whoever enters it takes over your family, and all other devices are signed out. Issuing a new code cancels this one.',
  }),
  invitation: ({ familyName, invitedBy }) => ({
    subject: 'You are invited to a family on Tidyfinch',
    heading: 'Join your family',
    body: `${invitedBy} invited you to be a parent in “${familyName}”. Open Tidyfinch, sign in with this address and accept the invitation.`,
    footnote: 'If you do not know the sender, you can ignore this e-mail.',
  }),
  waiting: (count) => {
    const heading = count === 1 ? '1 thing is waiting' : `${count} things are waiting`;
    return {
      subject: `${heading} in Tidyfinch`,
      heading,
      body: 'Open Approvals in Tidyfinch to take a look and add a word of praise.',
      footnote: 'You get at most one of these an hour. Turn them off in the app’s notification settings.',
    };
  },
};
