import { randomUUID } from 'node:crypto';
import { addDays } from '../../../domain/days';
import { createHousehold } from '../../e2e/support/household';
import { button, enterAddressAndCode, field, openParent, openTab } from '../../e2e/support/steps';
import { headed, inOrder, look, sheet, tap } from './entries';

/** In the middle of some days off, and in the last time zone, so that it is always tomorrow in the first. */
async function openSettingsAbroad(page) {
  const home = await createHousehold({ timeZone: 'Pacific/Pago_Pago' });
  const [from, to] = [-1, 3].map((days) => addDays(home.today(), days));
  await home.send('addPause', {
    id: randomUUID(),
    fields: { childId: await home.addChild('Mia'), from, to },
  });
  await enterAddressAndCode(page, home.email);
  await openParent(page);
  await openTab(page, 'Settings');
}

const under = (title, question) =>
  look(title, tap(title), headed(title), { states: [], close: tap('Back'), within: [question] });

const endDaysOff = sheet('end-days-off', 'End this time off?', { open: tap(/^End: /) });

const moveEast = sheet('time-zone-leap', /^Move to /, {
  open: inOrder(
    tap('Time zone'),
    (page) => field(page, 'City or country').fill('Kiritimati'),
    tap(/^Kiritimati/),
  ),
});

export const abroad = look('abroad', openSettingsAbroad, headed('Settings'), {
  states: [],
  close: inOrder(
    tap('Sign out'),
    (page) => button(page.getByRole('dialog'), 'Sign out').click(),
    (page) => field(page, "Parent's e-mail").waitFor(),
  ),
  within: [under('Days off', endDaysOff), under('Family', moveEast)],
});
