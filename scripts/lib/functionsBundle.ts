import type { BuildOptions } from 'esbuild';
import manifest from '../../functions/package.json';
import { fromRoot } from './paths';

/** A deploy uploads one folder, so everything but that folder's own dependencies is inlined. */
export const functionsBundle = (entry: string, folder: string): BuildOptions => ({
  absWorkingDir: fromRoot(),
  entryPoints: [entry],
  outfile: fromRoot(folder, manifest.main),
  external: Object.keys(manifest.dependencies),
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
});
