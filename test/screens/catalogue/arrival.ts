import { enterAddressAndCode, field, openParent, openTab } from '../../e2e/support/steps';
import { uniqueAddress } from '../../support/inbox';
import { headed, inOrder, look, refused, saying, screen, sheet, stay, tap } from './entries';

const code = screen('code', '/code', 'Check your inbox', {
  states: ['full', 'longest'],
  open: inOrder(
    (page, { prefix }) => field(page, "Parent's e-mail").fill(prefix + uniqueAddress()),
    tap('Send me a code'),
  ),
  close: tap('Change address'),
  within: [refused('code', (page) => field(page, '6-digit code').fill('000000'), 'That code is not right')],
});

export const welcome = screen('welcome', '/welcome', 'Welcome', {
  open: (page) => page.goto('/'),
  close: stay,
  proof: headed('Tidyfinch'),
  within: [
    look('welcome-transfer', tap('Use transfer code'), saying('First, sign in'), {
      close: tap('Sign in without a transfer code'),
    }),
    refused('welcome', tap('Send me a code'), /fill this in|Enter an e-mail/),
    code,
  ],
});

export const setup = screen('setup', '/setup', 'Family Setup', {
  open: (page) => enterAddressAndCode(page, uniqueAddress()),
  close: tap('Sign out'),
  within: [
    screen('privacy', '/privacy', 'Privacy', { open: tap('Privacy: what we store') }),
    screen('redeem', '/redeem', 'Use transfer code', {
      within: [refused('redeem', tap('Move my family here'), /fill this in|invalid/)],
    }),
    screen('setup-close-account', '/setup/close-account', 'Close Account'),
    refused('setup', tap('Continue'), 'Please fill this in.'),
  ],
});

const asGuest = look(
  'parents-guest',
  inOrder(
    tap('Accept'),
    (page) => openParent(page),
    (page) => openTab(page, 'Settings'),
    tap('Parents'),
  ),
  saying('You joined by invitation'),
  { within: [sheet('leave-family', /^Leave /)] },
);

export const invitation = look(
  'invitation',
  (page, { invited }) => enterAddressAndCode(page, invited),
  headed("You're invited"),
  { states: ['full', 'longest'], within: [asGuest] },
);
