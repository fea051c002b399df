import { dayName } from '../../e2e/support/calendar';
import { button, field, openParent, tapPin } from '../../e2e/support/steps';
import { headed, look, refused, screen, sheet, tab, tap } from './entries';

export const pinPad = look('pin', tap(/^Parent/), headed('Enter the parent PIN'), {
  states: ['full', 'offline'],
  close: tap('Back'),
  within: [
    refused('pin', (page) => tapPin(page, '9999'), 'Wrong PIN'),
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
