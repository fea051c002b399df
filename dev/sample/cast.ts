import type { RewardFields, TaskFields } from '@domain/input/forms';
import type { PictureId } from '@domain/pictures';

export interface ChildPart {
  name: string;
  icon: PictureId;
  pictureView?: boolean;
  /** The title of the reward they save for. */
  goal: string;
}

export interface TaskPart extends Partial<TaskFields> {
  title: string;
  icon: PictureId;
  points: number;
  names: string[];
  /** The odds that this child does it on this weekday, where they differ from the usual. */
  odds?: (name: string, weekday: number) => number | undefined;
}

export interface RewardPart extends Pick<RewardFields, 'title' | 'icon' | 'cost'> {
  limit?: RewardFields['limit'];
  names?: string[];
}

export const CHILDREN: ChildPart[] = [
  { name: 'Mia', icon: 'fox', goal: 'Trip to the zoo' },
  { name: 'Ben', icon: 'whale', goal: 'A new kite', pictureView: true },
  { name: 'Sam', icon: 'owl', goal: 'Cinema with a friend' },
];

export const MORE_CHILDREN: ChildPart[] = (
  [
    ['Zoë', 'panda'],
    ['Omar', 'lion'],
    ['Lena', 'koala'],
    ['Theo', 'frog'],
    ['Ines', 'penguin'],
    ['Kofi', 'tiger'],
    ['Ruby', 'bee'],
  ] as const
).map(([name, icon]) => ({ name, icon, goal: 'Trip to the zoo' }));

const ALL = ['Mia', 'Ben', 'Sam'];
const YOUNGER = ['Mia', 'Ben'];
const OLDER = ['Mia', 'Sam'];
const MONDAY = 1;

const on = (...weekdays: number[]) => ({ repeat: 'weekdays' as const, weekdays });
const SCHOOL_DAYS = on(1, 2, 3, 4, 5);

// prettier-ignore
export const TASKS: TaskPart[] = [
  { title: 'Make bed', icon: 'bed', points: 5, names: ALL, dayPart: 'morning',
    odds: (name) => (name === 'Mia' ? 1 : undefined) },
  { title: 'Brush teeth', icon: 'toothbrush', points: 2, names: YOUNGER, dayPart: 'morning', trusted: true },
  { title: 'Get dressed', icon: 'tShirt', points: 3, names: ['Ben'], dayPart: 'morning' },
  { title: 'Pack school bag', icon: 'backpack', points: 3, names: OLDER, dayPart: 'morning', ...SCHOOL_DAYS,
    steps: ['Lunch box', 'Water bottle', 'Homework folder'] },
  { title: 'Homework', icon: 'pencil', points: 10, names: OLDER, dayPart: 'afternoon', ...on(1, 2, 3, 4),
    dueTime: '17:30' },
  { title: 'Piano practice', icon: 'piano', points: 8, names: ['Mia'], dayPart: 'afternoon', ...SCHOOL_DAYS,
    odds: (_name, weekday) => (weekday === MONDAY ? 0.04 : 0.96) },
  { title: 'Walk the dog', icon: 'dog', points: 8, names: ['Sam'], dayPart: 'afternoon', trusted: true },
  { title: 'Feed the cat', icon: 'cat', points: 3, names: ALL, dayPart: 'afternoon', sharing: 'anyone' },
  { title: 'Set the table', icon: 'plate', points: 4, names: ALL, dayPart: 'evening', sharing: 'turns' },
  { title: 'Tidy toys', icon: 'teddyBear', points: 3, names: ['Ben'], dayPart: 'evening' },
  { title: 'Read for 15 minutes', icon: 'openBook', points: 5, names: OLDER, dayPart: 'evening', trusted: true },
  { title: 'Put out the recycling', icon: 'recycling', points: 6, names: ['Sam'], dayPart: 'evening', ...on(4),
    interval: 2 },
  { title: 'Tidy your room', icon: 'broom', points: 15, names: OLDER, ...on(6),
    steps: ['Clothes in the basket', 'Books on the shelf', 'Clear the desk', 'Vacuum the floor'] },
  { title: 'Water the plants', icon: 'plant', points: 3, names: YOUNGER, sharing: 'turns', interval: 3 },
  { title: 'Wash the car', icon: 'car', points: 25, names: ['Sam'], repeat: 'monthly', monthDay: 31 },
];

export const MORE_TASKS: TaskPart[] = [
  { title: 'Clear breakfast', icon: 'cereal', points: 2, names: ALL, dayPart: 'morning' },
  { title: 'Empty the lunch box', icon: 'lunchBox', points: 2, names: OLDER, ...SCHOOL_DAYS },
  { title: 'Dry the dishes', icon: 'sponge', points: 5, names: OLDER, dayPart: 'evening', sharing: 'turns' },
  { title: 'Have a bath', icon: 'bath', points: 2, names: YOUNGER, dayPart: 'evening', interval: 2 },
  { title: 'Put laundry away', icon: 'basket', points: 4, names: ALL, dayPart: 'evening' },
];

export const REWARDS: RewardPart[] = [
  { title: 'Extra bedtime story', icon: 'books', cost: 10, names: YOUNGER, limit: { times: 1, per: 'day' } },
  { title: 'Ice cream', icon: 'iceCream', cost: 25, limit: { times: 2, per: 'week' } },
  {
    title: '30 minutes of gaming',
    icon: 'videoGame',
    cost: 30,
    names: OLDER,
    limit: { times: 1, per: 'day' },
  },
  { title: 'Pancake breakfast', icon: 'pancakes', cost: 60 },
  { title: 'Pick the family film', icon: 'popcorn', cost: 50, limit: { times: 1, per: 'week' } },
  { title: 'A new kite', icon: 'kite', cost: 80, names: ['Ben'] },
  { title: 'Trip to the zoo', icon: 'zoo', cost: 250 },
  { title: 'Cinema with a friend', icon: 'cinema', cost: 300, names: ['Sam'] },
];

export const APPROVAL_NOTES = [
  'You did it without being asked!',
  'You kept at it, even when it was hard.',
  'I saw how carefully you did that.',
  'That was a real help today. Thank you.',
  'You remembered all by yourself.',
  'You get better at this every week.',
  'You got straight to it.',
];

export const KIND_WORDS = [
  'You were so patient at the shops today.',
  'Thank you for cheering Grandma up.',
  'I loved how you shared this afternoon.',
  'You told the truth when it was hard. That took courage.',
];

export const REJECTION_NOTES = ['Nearly! Have one more look.', 'Good start. Can you finish it off?'];
