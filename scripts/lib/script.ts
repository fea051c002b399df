import { constants } from 'node:os';
import { ExecaError } from 'execa';

/** A failure that one sentence explains, shown without a stack. */
export class Problem extends Error {}

const cleanups: (() => unknown)[] = [];
let ending = false;

/** Runs however the script ends: done, failed or interrupted. */
export function onExit(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

async function end(exitCode: number) {
  if (ending) return;
  ending = true;
  // A step that was under way may still start something while the rest is stopping.
  while (cleanups.length > 0) await Promise.allSettled(cleanups.splice(0).map(async (cleanup) => cleanup()));
  process.exit(exitCode);
}

export function fail(error: unknown) {
  if (ending) return;
  if (error instanceof Problem) console.error(error.message);
  else console.error(error instanceof ExecaError ? error.shortMessage : error);
  void end(1);
}

/** The frame of every script: whatever `main` started is stopped before the process exits. */
export function runScript(main: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => end(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  main().then(() => end(0), fail);
}
