import { randomUUID } from 'node:crypto';
import { seedFamily } from '../../dev/sample/seed';
import { addDays } from '../../domain/days';
import { LIMITS } from '../../domain/limits';
import { connectParent, createHousehold, middayZone, PIN } from '../e2e/support/household';
import { uniqueAddress } from '../support/inbox';
import type { STATES } from './views';

export type State = (typeof STATES)[number];

/** The names by which the catalogue finds its way through a family. */
export interface Cast {
  state: State;
  email: string;
  today: string;
  /** Starts each new address. */
  prefix: string;
  invited?: string;
  reader?: string;
  /** A child in picture view. */
  little?: string;
  task?: string;
  reward?: string;
}

/** What the sample family lacks: an invitation, days off to come and an archived task. */
async function roundOut(home, { childId, archived, invited = uniqueAddress() }) {
  const [from, to] = [10, 16].map((days) => addDays(home.today(), days));
  await home.send('addPause', { id: randomUUID(), fields: { childId, from, to } });
  await home.send('inviteParent', { email: invited, pin: PIN, language: 'en' });
  const id = await home.addTask(archived, [childId], { icon: 'leaves' });
  await home.send('archiveTask', { id, revision: 1, archived: true });
  return invited;
}

async function empty() {
  const home = await createHousehold();
  await home.addChild('Mia');
  return { home, reader: 'Mia' };
}

async function full() {
  const email = uniqueAddress();
  const seeded = await seedFamily({ email, timeZone: middayZone() });
  const home = await connectParent(email);
  const invited = await roundOut(home, {
    childId: seeded.home.all('children')[0].id,
    archived: 'Rake the leaves',
  });
  return { home, invited, reader: 'Mia', little: 'Ben', task: 'Pack school bag', reward: 'Ice cream' };
}

/** Every text and number at its limit, both as many words and as one. */
async function longest() {
  const prefix = 'wilhelmina.featherstonehaugh.';
  const [reader, little] = ['Maximiliana-Wilhelmi', 'Bartholomew Benjamin'];
  const task = 'Empty the dishwasher and wipe the window';
  const oneWord = 'Meervoudigepersoonlijkheidswoordenboeken';
  const reward = 'A whole weekend camping with the cousins';
  const note =
    'You remembered everything without a single reminder, and you even helped your little brother. Bravo!';
  const step = 'Carry the heavy plates carefully to the cupboard by the door';

  const home = await createHousehold({
    name: 'The Featherstonehaugh-Cholmondeley Bunch',
    email: prefix + uniqueAddress(),
  });
  const children = [await home.addChild(reader), await home.addChild(little, { pictureView: true })];
  const most = { points: LIMITS.taskPoints, dayPart: 'afternoon' };
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  await home.addTask(task, children, {
    ...most,
    dueTime: '23:30',
    steps: [step, oneWord],
    repeat: 'weekdays',
    weekdays,
  });
  const [approved, rejected, reported] = [
    await home.addTask('Practise the trombone for twenty minutes', children, { ...most, icon: 'drum' }),
    await home.addTask('Sort and fold all of the weekend laundry', children, { ...most, icon: 'basket' }),
    await home.addTask(oneWord, children, { ...most, icon: 'books' }),
  ];
  const offer = await home.addReward(reward, LIMITS.rewardCost, {
    icon: 'tent',
    limit: { times: LIMITS.rewardTimes, per: 'week' },
  });
  await home.addReward(oneWord, LIMITS.rewardCost, { childIds: children });
  for (const childId of children) {
    await home.givePoints(childId, LIMITS.adjustment);
    await home.approve(await home.report(approved, childId), { note });
    await home.approve(await home.report(rejected, childId), { note, approve: false });
    await home.report(reported, childId);
    await home.apply(offer, childId, LIMITS.rewardCost);
  }
  const invited = await roundOut(home, {
    childId: children[0],
    archived: oneWord,
    invited: prefix + uniqueAddress(),
  });
  return { home, prefix, invited, reader, little, task, reward };
}

const FAMILIES = {
  childless: async () => ({ home: await createHousehold() }),
  empty,
  full,
  longest,
  offline: full,
  error: empty,
};

/** Puts a new family in that state on the emulators. */
export async function castFor(state: State): Promise<Cast> {
  const { home, ...names } = await FAMILIES[state]();
  return { state, email: home.email, today: home.today(), prefix: '', ...names };
}
