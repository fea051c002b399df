import { PIN } from '../../../domain/limits';
import { dayName } from '../../e2e/support/calendar';
import { button, field, openParent, tapPin } from '../../e2e/support/steps';
import { headed, look, refused, screen, sheet, tab, tap } from './entries';

const guess = (page) => tapPin(page, '9999');

async function useUpTries(page) {
  for (let left = PIN.tries - 1; left > 0; left--) {
    await page.getByText(`Wrong PIN. ${left} `).waitFor();
    await guess(page);
  }
  await button(page, /^Parent, Locked/).click();
}

const pinLocked = look('pin-locked', useUpTries, headed('Locked for a moment'), { states: ['error'] });

export const pinPad = look('pin', tap(/^Parent/), headed('Enter the parent PIN'), {
  states: ['full', 'offline'],
  close: tap('Back'),
  within: [
    { ...refused('pin', guess, 'Wrong PIN'), within: [pinLocked] },
    screen('forgot-pin', '/forgot-pin', 'Forgot PIN?', {
      within: [look('forgot-pin-code', tap('Send me a code'), (page) => field(page, '6-digit code'))],
    }),
  ],
});

const habits = screen('habits', '/parent/habits/[childId]', 'Progress', {
  states: ['empty', 'full', 'longest', 'offline'],
  open: tap(/See habits$/),
  within: [sheet('graduate', /^Graduate /, { open: tap(/^Graduate: /) })],
});

const approvals = tab('approvals', '/parent/approvals', 'Approvals', {
  states: ['empty', 'full', 'longest', 'offline'],
  within: [
    look('approvals-note', tap(/^Add a note/), (page) => field(page, /^Note for/), {
      states: ['full', 'longest'],
    }),
  ],
});

const history = tab('history', '/parent/history', 'History', {
  states: ['childless', 'full', 'longest', 'offline'],
  within: [
    sheet('day', /day, /, {
      states: ['empty', 'full', 'longest', 'offline'],
      open: (page, { today }) => button(page, dayName(today)).click(),
      within: [sheet('record', 'Record another task')],
    }),
    sheet('undo', /^Undo this/, { states: ['full', 'longest'], open: tap(/^Undo: /) }),
  ],
});

export const home = screen('home', '/parent', 'Home', {
  states: ['childless', 'empty', 'full', 'longest', 'offline'],
  open: (page) => openParent(page),
  close: tap('Lock'),
  proof: headed('This week'),
  within: [
    sheet('praise', 'Praise', {
      states: ['full', 'longest'],
      within: [refused('praise', tap('Send praise'), 'Please fill this in.')],
    }),
    sheet('points', 'Give or take points', {
      within: [refused('points', tap('Give points'), 'Please fill this in.')],
    }),
    habits,
    approvals,
    history,
  ],
});
