/** The emulator may hold a contended lock for half a minute. */
export const RACE_TIMEOUT = 180_000;

/** How many simultaneous calls went through (`ok`), and how many met each refusal. */
export async function outcomesOf(replies) {
  const counts = {};
  for (const reply of await Promise.all(replies)) {
    const outcome = reply.ok ? (reply.result?.refused?.[0]?.reason ?? 'ok') : reply.refused.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
