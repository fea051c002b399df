import { describe, expect, test } from 'vitest';
import { newTask } from '../moves/tasks';
import { dailyTask, mergeEdit, openDraft, previewDates, taskDraftSchema } from './taskDraft';

const MIA = '00000000-0000-4000-8000-000000000001';
const SAM = '00000000-0000-4000-8000-000000000002';
const THURSDAY = '2027-01-07';
const setting = { today: THURSDAY, weekStart: 1, childIds: [MIA, SAM] };

const draft = (typed = {}) => ({ ...openDraft(setting), title: 'Make bed', childIds: [MIA], ...typed });
const save = (typed, task?) => taskDraftSchema({ ...setting, task }).safeParse(typed);
const refused = (typed) => save(draft(typed)).error?.issues.map(({ path }) => path.join('.'));
const stored = (fields = {}) =>
  newTask(
    { ...dailyTask([MIA, SAM], '2026-12-01'), title: 'Dishes', ...fields },
    { id: 'task', familyId: 'family', order: 0, createdAt: 0 },
    { today: '2026-12-01', weekStart: 1 },
  );

describe('a new draft', () => {
  test('is daily for five points, and chooses a child only when there is no other', () => {
    expect(openDraft(setting)).toMatchObject({ repeat: 'daily', points: 5, childIds: [], custom: false });
    expect(openDraft({ ...setting, childIds: [MIA] }).childIds).toEqual([MIA]);
  });

  test('is neither blocked nor changed by hidden fields', () => {
    const hidden = {
      interval: 'x',
      monthDay: '99',
      date: '',
      startDate: '2027-05-01',
      endDate: '2020-01-01',
    };
    expect(save(draft({ ...hidden, sharing: 'anyone' })).data).toEqual(save(draft()).data);
    expect(save(draft()).data).toEqual({ ...dailyTask([MIA], THURSDAY), title: 'Make bed' });
  });

  test('is refused for the same fields once they show', () => {
    expect(refused({ custom: true, interval: '0', monthDay: '99' })).toEqual(['interval']);
    expect(refused({ custom: true, repeat: 'monthly', interval: '0', monthDay: '99' })).toEqual(['monthDay']);
    expect(refused({ custom: true, endDate: '2027-01-06' })).toEqual(['endDate']);
  });

  test('leaves out empty steps, and children who were deleted meanwhile', () => {
    const typed = draft({ steps: ['', ' Pillow ', '  '], childIds: ['gone', SAM], sharing: 'turns' });
    expect(save(typed).data).toMatchObject({ steps: ['Pillow'], childIds: [SAM], sharing: 'each' });
  });
});

describe('a stored task', () => {
  test.each([
    { sharing: 'turns' },
    { repeat: 'once', date: '2027-02-01' },
    { repeat: 'weekdays', weekdays: [1, 5], interval: 2 },
    { repeat: 'monthly', monthDay: 31, endDate: '2027-12-31' },
    { startDate: '2027-03-01', dueTime: '17:30', steps: ['Rinse'], trusted: true },
  ])('saves unchanged as %j', (fields) => {
    const task = stored(fields);
    const saved = taskDraftSchema({ ...setting, task }).parse(openDraft({ ...setting, task }));
    expect({ ...task, ...saved }).toEqual(task);
  });

  test('keeps what another parent changed while the editor was open', () => {
    const opened = stored();
    const live = { ...opened, points: 9, interval: 3 };
    const merged = (typed) =>
      mergeEdit(opened, save({ ...openDraft({ ...setting, task: opened }), ...typed }, live).data, live);
    expect(merged({ title: 'Wash up' })).toMatchObject({ title: 'Wash up', points: 9, interval: 3 });
    expect(merged({ repeat: 'weekdays', weekdays: [1] })).toMatchObject({ points: 9, interval: 1 });
  });
});

describe('the preview', () => {
  const days = (typed) => previewDates(draft(typed), setting, 3).map(({ day }) => day);

  test('names whose turn it is, counting from the start and honouring a handover', () => {
    const task = { ...stored({ sharing: 'turns' }), handovers: { '2027-01-09': MIA } };
    const turns = previewDates(openDraft({ ...setting, task }), { ...setting, task }, 3);
    expect(turns.map(({ turn }) => turn)).toEqual([SAM, MIA, MIA]);
  });

  test('starts a new task no earlier than today, as the server will', () => {
    expect(days({ custom: true, interval: '３', startDate: '2027-01-05' })).toEqual([
      THURSDAY,
      '2027-01-10',
      '2027-01-13',
    ]);
  });

  test('is empty until the schedule is whole, whatever the other fields hold', () => {
    expect(days({ repeat: 'weekdays' })).toEqual([]);
    expect(days({ custom: true, interval: '' })).toEqual([]);
    expect(days({ title: '', points: 'x', repeat: 'once' })).toEqual([THURSDAY]);
  });
});
