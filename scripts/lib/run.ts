import { execa, type Options } from 'execa';
import { fromRoot } from './paths';
import { onExit } from './script';

const STAY_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_NOTIFIER: '1' };

/** Starts a program, from node_modules or PATH, that ends with the script at the latest. */
export function run(program: string, args: string[], options: Options = {}) {
  const child = execa(program, args, {
    cwd: fromRoot(),
    preferLocal: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: 15_000,
    stdin: 'ignore',
    stdout: 'inherit',
    stderr: 'inherit',
    ...options,
    env: { ...STAY_LOCAL, ...options.env },
  });
  onExit(() => {
    child.kill();
    return child;
  });
  return child;
}

export const runTypeScript = (file: string, options?: Options) =>
  run(process.execPath, ['--import', 'tsx', file], options);
