import { button, openChild } from '../../e2e/support/steps';
import { look, saying, screen, sheet, tab, tap } from './entries';

const onToday = (page) => page.getByRole('tab', { name: 'Today', selected: true });
const ROUTE = '/child/[childId]';

export const today = screen('today', ROUTE, 'Today', {
  states: ['empty', 'full', 'longest'],
  open: (page, { reader }) => openChild(page, reader),
  close: tap('Switch profile'),
  proof: onToday,
  within: [
    look('today-pending', tap(/^Done: /), saying('Pending sync'), { states: ['offline'] }),
    tab('rewards', `${ROUTE}/rewards`, 'Rewards', {
      states: ['empty', 'full', 'longest', 'offline'],
      within: [
        sheet('goal', 'What are you saving for?', {
          states: ['full', 'longest'],
          open: tap(/^Saving for|^Choose something/),
        }),
      ],
    }),
    tab('proud', `${ROUTE}/proud`, 'Proud', {
      states: ['empty', 'full', 'longest', 'offline'],
      within: [sheet('own-look', 'Make it yours', { open: tap('Change my icon and colour') })],
    }),
  ],
});

export const pictureView = look('today-pictures', (page, { little }) => openChild(page, little), onToday, {
  states: ['full', 'longest'],
  close: tap('Switch profile'),
  within: [
    look(
      'rewards-pictures',
      (page) => page.getByRole('tab', { name: 'Rewards' }).click(),
      (page) => button(page, /^Apply: /).first(),
      { states: ['full', 'longest'] },
    ),
  ],
});
