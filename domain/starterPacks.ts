import type { DayPart } from './model/tasks';
import type { PictureId } from './pictures';

export const AGE_BANDS = ['little', 'young', 'older', 'teen'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export interface StarterTerms {
  icon: PictureId;
  /** What a task earns, or a reward costs. */
  points: number;
  /** Only a task has one. */
  dayPart?: DayPart;
  /** Without them a task is daily. */
  weekdays?: number[];
}

const SCHOOL_DAYS = [1, 2, 3, 4, 5];
const SCHOOL_NIGHTS = [0, 1, 2, 3, 4];
const SATURDAY = [6];
const SUNDAY = [0];

/** Titles are in the locale files, under the same ids. */
export const STARTERS = {
  brushMorning: { icon: 'toothbrush', points: 2, dayPart: 'morning' },
  getDressed: { icon: 'tShirt', points: 2, dayPart: 'morning' },
  shoesOn: { icon: 'shoe', points: 1, dayPart: 'morning' },
  makeBed: { icon: 'bed', points: 3, dayPart: 'morning' },
  upOnTime: { icon: 'alarmClock', points: 5, dayPart: 'morning' },
  packLunch: { icon: 'lunchBox', points: 5, dayPart: 'morning', weekdays: SCHOOL_DAYS },
  hangCoat: { icon: 'coat', points: 1, dayPart: 'afternoon' },
  homework: { icon: 'pencil', points: 10, dayPart: 'afternoon', weekdays: SCHOOL_DAYS },
  practise: { icon: 'piano', points: 8, dayPart: 'afternoon', weekdays: [1, 3, 5] },
  getMoving: { icon: 'bicycle', points: 5, dayPart: 'afternoon' },
  toysAway: { icon: 'teddyBear', points: 3, dayPart: 'evening' },
  setTable: { icon: 'plate', points: 3, dayPart: 'evening' },
  dishes: { icon: 'sponge', points: 6, dayPart: 'evening' },
  cook: { icon: 'cooking', points: 20, dayPart: 'evening', weekdays: SUNDAY },
  bins: { icon: 'bin', points: 8, dayPart: 'evening', weekdays: SUNDAY },
  packBag: { icon: 'backpack', points: 3, dayPart: 'evening', weekdays: SCHOOL_NIGHTS },
  read: { icon: 'openBook', points: 5, dayPart: 'evening' },
  pyjamas: { icon: 'sleep', points: 1, dayPart: 'evening' },
  brushEvening: { icon: 'tooth', points: 2, dayPart: 'evening' },
  phoneAway: { icon: 'phone', points: 5, dayPart: 'evening' },
  washHands: { icon: 'soap', points: 1, dayPart: 'anytime' },
  clothesInBasket: { icon: 'basket', points: 2, dayPart: 'anytime' },
  feedPet: { icon: 'paws', points: 3, dayPart: 'anytime' },
  tidyRoom: { icon: 'broom', points: 5, dayPart: 'anytime' },
  waterPlants: { icon: 'plant', points: 3, dayPart: 'anytime', weekdays: SATURDAY },
  laundry: { icon: 'socks', points: 15, dayPart: 'anytime', weekdays: SATURDAY },

  extraStory: { icon: 'openBook', points: 10 },
  bubbleBath: { icon: 'bubbles', points: 15 },
  playground: { icon: 'playground', points: 25 },
  screenTime: { icon: 'videoGame', points: 25 },
  familyGame: { icon: 'dice', points: 30 },
  iceCream: { icon: 'iceCream', points: 40 },
  chooseDinner: { icon: 'pizza', points: 60 },
  filmNight: { icon: 'popcorn', points: 80 },
  stayUp: { icon: 'moon', points: 100 },
  sleepover: { icon: 'tent', points: 200 },
  pocketMoney: { icon: 'coin', points: 200 },
  cinema: { icon: 'cinema', points: 300 },
} satisfies Record<string, StarterTerms>;

export type StarterId = keyof typeof STARTERS;

/** `suggested` is ticked at first: five daily tasks, a reward within a day or two and one to save for. */
// prettier-ignore
export const PACKS: Record<AgeBand, Record<'suggested' | 'others', StarterId[]>> = {
  little: {
    suggested: ['brushMorning', 'getDressed', 'toysAway', 'pyjamas', 'brushEvening', 'extraStory', 'playground'],
    others: [
      'shoesOn', 'hangCoat', 'washHands', 'clothesInBasket', 'waterPlants',
      'bubbleBath', 'familyGame', 'iceCream',
    ],
  },
  young: {
    suggested: ['makeBed', 'brushMorning', 'setTable', 'toysAway', 'read', 'screenTime', 'filmNight'],
    others: [
      'brushEvening', 'clothesInBasket', 'feedPet', 'homework', 'packBag',
      'familyGame', 'iceCream', 'chooseDinner',
    ],
  },
  older: {
    suggested: ['makeBed', 'dishes', 'read', 'tidyRoom', 'clothesInBasket', 'screenTime', 'stayUp'],
    others: [
      'homework', 'packBag', 'practise', 'feedPet', 'bins',
      'chooseDinner', 'filmNight', 'sleepover',
    ],
  },
  teen: {
    suggested: ['upOnTime', 'getMoving', 'dishes', 'phoneAway', 'tidyRoom', 'screenTime', 'cinema'],
    others: [
      'homework', 'packLunch', 'laundry', 'cook', 'bins',
      'chooseDinner', 'stayUp', 'pocketMoney',
    ],
  },
};
