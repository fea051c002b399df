import { run } from './run';
import { addServiceWorker } from './serviceWorker';

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

interface Export {
  project: string;
  platform: 'web' | 'all';
  output: string;
}

export async function exportApp({ project, platform, output }: Export) {
  await run('expo', ['export', '--platform', platform, '--output-dir', output, ...BYTECODE], {
    cwd: project,
    env: TREE_SHAKING,
    // It lists every picture and font. Errors go to stderr.
    stdout: 'ignore',
  });
  await addServiceWorker(output);
}
