import { headed, inOrder, look, tap } from './entries';

export const ON_PURPOSE = /Broken on purpose/;

/** Runs in the page: until it is loaded again, drawing a number throws. */
export function breakNumbers() {
  Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
    get() {
      throw new Error('Broken on purpose');
    },
  });
}

const mishap = { states: ['error'], close: tap('Go to the start') };

export const notFound = look(
  'not-found',
  (page) => page.goto('/nowhere'),
  headed('There is nothing here'),
  mishap,
);

const LATER_SCREENS = /laterScreens/;

export const notLoaded = look(
  'not-loaded',
  inOrder(
    (page) => page.route(LATER_SCREENS, (route) => route.abort()),
    (page) => page.goto('/privacy'),
  ),
  headed("That didn't load"),
  {
    states: ['error'],
    close: inOrder((page) => page.unroute(LATER_SCREENS), tap('Try again'), tap('Back')),
  },
);

export const crash = look(
  'crash',
  inOrder((page) => page.evaluate(breakNumbers), tap(/^Mia,/)),
  headed('Something went wrong'),
  mishap,
);
