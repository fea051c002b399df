/** Short unless `npm run soak` asks for more. */
export const SCALE = {
  ...{ seed: 1, actions: 120, days: 12, families: 4, minutes: 3 },
  ...JSON.parse(process.env.SOAK_SCALE ?? '{}'),
};

export const TIME_LIMIT = SCALE.minutes * 60_000;
