import { cp, rm } from 'node:fs/promises';
import { exportWeb } from './exportApp';
import { fromRoot } from './paths';

/** Expo refuses a public folder outside the project, so the dev entry gets a copy. */
export async function copyPublicFolder() {
  await rm(fromRoot('dev/public'), { recursive: true, force: true });
  await cp(fromRoot('public'), fromRoot('dev/public'), { recursive: true });
}

/** Builds the dev entry for web exactly as production is built, and returns the folder. */
export async function exportDevEntry() {
  const output = fromRoot('dev/build/web');
  console.log('Exporting the dev entry for web…');
  await copyPublicFolder();
  await exportWeb(fromRoot('dev'), output);
  return output;
}
