import { run } from './run';
import { addServiceWorker } from './serviceWorker';

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Expo's stdout lists every picture and font. Its errors go to stderr. */
const expoExport = (project: string, output: string, args: string[], env = {}) =>
  run('expo', ['export', '--output-dir', output, ...args], { cwd: project, env, stdout: 'ignore' });

export const exportWebBundle = (project: string, output: string) =>
  expoExport(project, output, ['--platform', 'web'], TREE_SHAKING);

export async function exportWeb(project: string, output: string) {
  await exportWebBundle(project, output);
  await addServiceWorker(output);
}

/** Without tree shaking, which is how Xcode and Gradle bundle them too. */
export async function exportPhones(project: string, output: string) {
  await expoExport(project, output, ['--platform', 'ios', '--platform', 'android', ...BYTECODE]);
}
