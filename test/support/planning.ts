import { randomUUID } from 'node:crypto';
import { dailyTask } from '../../domain/input/taskDraft';
import { CHILD_COLORS } from '../../domain/looks';

const ICONS = ['fox', 'whale', 'owl'];

/** Shorthand for filling a family, over any way of sending commands. Each gives the id of what it made. */
export function planning({ send, today, now }) {
  let childCount = 0;

  async function create(command, inputFor) {
    const id = randomUUID();
    await send(command, inputFor(id));
    return id;
  }

  return {
    send,
    today,

    addChild(name, fields = {}) {
      const look = {
        icon: ICONS[childCount % ICONS.length],
        color: CHILD_COLORS[childCount++ % CHILD_COLORS.length].value,
      };
      return create('addChild', (id) => ({ id, fields: { name, ...look, pictureView: false, ...fields } }));
    },

    addTask: (title, childIds, fields = {}) =>
      create('addToPlan', (id) => ({
        tasks: [{ id, fields: { ...dailyTask(childIds, today()), title, icon: 'bed', ...fields } }],
        rewards: [],
      })),

    addReward: (title, cost, fields = {}) =>
      create('addToPlan', (id) => ({
        tasks: [],
        rewards: [
          {
            id,
            fields: { title, cost, icon: 'iceCream', active: true, childIds: null, limit: null, ...fields },
          },
        ],
      })),

    givePoints: (childId, points) =>
      create('adjustPoints', (id) => ({
        id,
        fields: { childId, direction: 'give', points, note: 'To start with' },
      })),

    apply: (rewardId, childId, cost) => create('applyForReward', (id) => ({ id, rewardId, childId, cost })),

    /** Gives the occurrence, which `approve` takes. */
    report: (taskId, childId) =>
      send('actOnTask', { id: randomUUID(), kind: 'report', taskId, childId, date: today(), at: now() }),

    approve: ({ id, revision }, { approve = true, note = null } = {}) =>
      send('decide', { decisions: [{ kind: 'task', id, revision, approve, note }] }),
  };
}
