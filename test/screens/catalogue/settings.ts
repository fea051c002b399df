import { card } from '../../e2e/support/steps';
import { headed, inOrder, look, refused, screen, sheet, tab, tap } from './entries';

const family = screen('family', '/parent/family', 'Family', {
  states: ['childless', 'full', 'longest'],
  within: [
    look('add-child', tap('Add a child'), headed('Add child'), {
      close: tap('Back'),
      within: [refused('add-child', tap('Save child'), 'Please fill this in.')],
    }),
    screen('edit-child', '/parent/children/[childId]', 'Edit child', {
      states: ['full', 'longest'],
      open: tap(/^Edit /),
      within: [sheet('delete-child', /^Delete /, { open: tap('Delete child') })],
    }),
    sheet('time-zone', 'Time zone', {
      open: inOrder(tap('Time zone'), (page) => page.getByLabel('City or country').fill('san')),
    }),
  ],
});

const daysOff = screen('days-off', '/parent/days-off', 'Days off', {
  states: ['empty', 'full', 'longest'],
  within: [sheet('remove-days-off', 'Remove this time off?', { open: tap(/^Remove: /) })],
});

const parents = screen('parents', '/parent/parents', 'Parents', {
  states: ['empty', 'full', 'longest', 'offline'],
  within: [
    sheet('invite', 'Invite a parent', {
      within: [refused('invite', tap('Send invitation'), /digits|fill this in/)],
    }),
    sheet('remove-parent', 'Withdraw the invitation?', {
      states: ['full', 'longest'],
      open: tap(/^Remove: /),
    }),
  ],
});

const devices = screen('devices', '/parent/devices', 'Devices', {
  states: ['full', 'longest', 'offline'],
  within: [
    sheet('device-use', /./, { states: ['full', 'longest'], open: tap(/^Change use/) }),
    sheet('device-sign-out', /^Sign out /, { open: tap(/^Sign out: /) }),
  ],
});

export const settings = tab('settings', '/parent/settings', 'Settings', {
  states: ['full', 'longest', 'offline'],
  within: [
    family,
    screen('notifications', '/parent/notifications', 'Notifications'),
    screen('appearance', '/parent/appearance', 'Appearance'),
    daysOff,
    screen('exports', '/parent/exports', 'Print and export', { states: ['childless', 'full', 'longest'] }),
    screen('change-pin', '/parent/pin', 'Change PIN', {
      within: [refused('change-pin', tap('Save the new PIN'), /Enter 4 digits|fill this in/)],
    }),
    parents,
    devices,
    screen('transfer', '/parent/transfer', 'Transfer Code', {
      within: [look('transfer-issued', tap('Issue a code'), (page) => card(page, 'Your transfer code'))],
    }),
    screen('close-account', '/parent/close-account', 'Close Account', { states: ['full', 'longest'] }),
    sheet('sign-out', 'Sign out of this device?', { states: ['full', 'offline'], open: tap('Sign out') }),
  ],
});
