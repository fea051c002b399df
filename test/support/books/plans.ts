import { dailyTask } from '@domain/input/taskDraft';

export const childFields = (name) => ({ name, icon: 'fox', color: '#E4572E', pictureView: false });

export const taskFields = (childIds, fields = {}) => ({
  ...dailyTask(childIds, '2027-01-01'),
  title: 'Make bed',
  icon: 'bed',
  points: 5,
  ...fields,
});

/** What an editor opened on this task would send. */
export const fieldsOf = (task) =>
  Object.fromEntries(Object.keys(taskFields([])).map((key) => [key, task[key]]));

export const rewardFields = (cost, fields = {}) => ({
  title: 'Ice cream',
  icon: 'iceCream',
  cost,
  active: true,
  childIds: null,
  limit: null,
  ...fields,
});

export const refOf = (item) => ({
  kind: item.taskId ? 'task' : 'reward',
  id: item.id,
  revision: item.revision,
});

export const verdict = (item, approve, note = null) => ({ ...refOf(item), approve, note });

export const keyOf = ({ taskId, childId, date }) => ({ taskId, childId, date });
