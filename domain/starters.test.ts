import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import words from '../src/locales/en/starters.json';
import { planCommands } from './commands/plan';
import { AGE_BANDS, STARTERS } from './starterPacks';
import { planAdditions, startersFor } from './starters';

const [MIA, SAM] = [randomUUID(), randomUUID()];
const EMPTY = { tasks: [], rewards: [] };

const offered = (band, childId, plan) => startersFor(band, childId, plan, (key) => words.titles[key]);
const add = (starters) =>
  planAdditions(
    starters.map((starter) => ({ ...starter, id: randomUUID() })),
    MIA,
    '2027-01-07',
  );

test.each(AGE_BANDS)('the %s pack ticks five daily tasks, and a reward within two days of them', (band) => {
  const { tasks, rewards } = add(offered(band, MIA, EMPTY).filter(({ ticked }) => ticked));
  const pointsADay = tasks.reduce((sum, { fields }) => sum + fields.points, 0);
  expect(tasks.map(({ fields }) => fields.repeat)).toEqual(Array(5).fill('daily'));
  expect(Math.min(...rewards.map(({ fields }) => fields.cost))).toBeLessThanOrEqual(2 * pointsADay);
});

test.each(AGE_BANDS)('the server accepts the whole %s pack', (band) => {
  const additions = add(offered(band, MIA, EMPTY));
  expect(planCommands.addToPlan.input.parse(additions)).toEqual(additions);
});

test('nothing is offered twice to a child, even under another title, but a sibling gets it all', () => {
  const pack = offered('young', MIA, EMPTY);
  const { tasks, rewards } = add(pack.map((starter) => ({ ...starter, title: 'Renamed' })));
  const plan = { tasks: tasks.map(({ fields }) => fields), rewards: rewards.map(({ fields }) => fields) };
  expect(offered('young', MIA, plan)).toEqual([]);
  expect(offered('young', SAM, plan)).toEqual(pack);
});

test('a home-made reward for everyone hides the starter of the same name', () => {
  const plan = { tasks: [], rewards: [{ title: 'ICE CREAM', icon: 'gift', childIds: null }] };
  const others = offered('young', MIA, EMPTY).filter(({ key }) => key !== 'iceCream');
  expect(offered('young', MIA, plan)).toEqual(others);
});

test('no starter can be mistaken for another', () => {
  const looks = Object.values(STARTERS).map(({ icon, dayPart }) => `${icon} ${dayPart}`);
  expect(new Set(looks).size).toBe(looks.length);
});
