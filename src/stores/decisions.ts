import type { Decision } from '@domain/commands/activity';

import type { Server } from './server';
import type { Core } from './state';

/** Takes the items out of Approvals at once, and puts back any that the server did not decide. */
export const createDecide =
  ({ store }: Core, server: Server) =>
  async (decisions: Decision[]) => {
    const mark = (items: { id: string; revision: number }[]) =>
      store.setState(({ decided }) => ({
        decided: { ...decided, ...Object.fromEntries(items.map(({ id, revision }) => [id, revision])) },
      }));

    if (!store.getState().offline) mark(decisions);
    const outcome = await server.send('decide', { decisions });
    const returned = outcome.ok ? outcome.result.refused : decisions;
    if (returned.length > 0) mark(returned.map(({ id }) => ({ id, revision: -1 })));
    return outcome;
  };
