import { card, field } from '../../e2e/support/steps';
import { headed, inOrder, look, pick, refused, saying, screen, sheet, tab, tap } from './entries';

const openRow = (page, title) => card(page, title).getByRole('button').first().click();

const list = (name, label, rest) =>
  look(name, pick(label), (page) => page.getByRole('radio', { name: label, checked: true }), {
    close: pick('Tasks'),
    ...rest,
  });

const newTask = look('new-task', tap('New task'), headed('New task'), {
  states: ['empty', 'full'],
  close: tap('Back'),
  within: [
    sheet('icons', 'Choose an icon', { open: tap(/^Icon: /) }),
    refused('new-task', tap('Save task'), 'Please fill this in.'),
    sheet('leave', 'Leave without saving?', {
      open: inOrder((page) => field(page, 'Title').fill('Feed the fish'), tap('Back')),
      close: inOrder(tap('Keep editing'), (page) => field(page, 'Title').clear()),
    }),
  ],
});

const editTask = screen('edit-task', '/parent/tasks/[taskId]', 'Edit task', {
  states: ['full', 'longest'],
  open: (page, { task }) => openRow(page, task),
  within: [
    look('task-options', inOrder(pick('More'), tap('More options')), (page) => field(page, 'Step 1'), {
      states: ['full', 'longest'],
      close: pick('Weekdays'),
    }),
    sheet('delete-task', /^Delete /, { states: ['full', 'longest'], open: tap('Delete task') }),
  ],
});

const rewards = list('plan-rewards', 'Rewards', {
  states: ['empty', 'full', 'longest'],
  within: [
    look('new-reward', tap('New reward'), headed('New reward'), {
      close: tap('Back'),
      within: [refused('new-reward', tap('Save reward'), 'Please fill this in.')],
    }),
    screen('edit-reward', '/parent/rewards/[rewardId]', 'Edit reward', {
      states: ['full', 'longest'],
      open: (page, { reward }) => openRow(page, reward),
      within: [sheet('delete-reward', /^Delete /, { open: tap('Delete reward') })],
    }),
  ],
});

export const plan = tab('plan', '/parent/plan', 'Plan', {
  states: ['childless', 'empty', 'full', 'longest', 'offline'],
  within: [
    newTask,
    editTask,
    look('plan-reorder', tap('Reorder'), saying('in this order'), {
      states: ['full', 'longest'],
      close: tap('Finish'),
    }),
    rewards,
    list('plan-archive', 'Archived', { states: ['empty', 'full', 'longest', 'offline'] }),
    screen('starters', '/parent/starters', 'Starter ideas', {
      within: [
        look('starter-pack', (page, { reader }) => openRow(page, reader), headed(/^Ideas for /), {
          states: ['full', 'longest'],
          within: [sheet('starter', /./, { open: tap(/^Edit /) })],
        }),
      ],
    }),
  ],
});
