/** What becomes of a call: when each copy of the request arrives, and how long the reply takes, if it does. */
export const SOUND = { requests: [20], reply: 20 };
export const LOST_REQUEST = { requests: [], reply: null };
export const LOST_REPLY = { requests: [20], reply: null };

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** One device's network: `up`, `down`, or `dead`, which is connected and carries nothing. */
export function createLink(clock) {
  const watchers = new Set<() => void>();

  const link = {
    state: 'up',
    fateOf: (_envelope) => SOUND,

    set(state) {
      link.state = state;
      [...watchers].forEach((tell) => tell());
    },

    watch(tell) {
      watchers.add(tell);
      return () => void watchers.delete(tell);
    },

    carry: (envelope, serve) =>
      new Promise((resolve, reject) => {
        if (link.state === 'down') return reject(new TypeError('Network request failed'));
        const { requests, reply } = link.state === 'up' ? link.fateOf(envelope) : LOST_REQUEST;
        for (const delay of requests) {
          clock.after(delay, async () => {
            const answer = overTheWire(await serve(overTheWire(envelope)));
            if (reply !== null) clock.after(reply, () => link.state === 'up' && resolve(answer));
          });
        }
      }),

    /** A listener that stalls with the network, and then catches up with its latest news. */
    stream(listen, observer) {
      let latest;
      // Dead Wi-Fi gives no sign.
      const tell = () => ({ up: latest, down: observer.stalled })[link.state]?.();
      const unwatch = link.watch(tell);
      function hear(news) {
        latest = news;
        if (link.state === 'up' && watchers.has(tell)) news();
      }
      const stop = listen({
        next: (value) => hear(() => observer.next(value)),
        stalled: () => hear(observer.stalled),
        ended: () => hear(() => (unwatch(), observer.ended())),
      });
      return () => (unwatch(), stop());
    },
  };
  return link;
}
