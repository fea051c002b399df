import { copyFileSync, watchFile } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { PORTS } from '../../dev/localServices';
import production from '../../firebase.json';
import { functionsBundle } from './functionsBundle';
import { fromRoot } from './paths';
import { onExit } from './script';

const folder = fromRoot('dev/build/emulators');

async function writeJson(name: string, content: object) {
  const file = path.join(folder, name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(content, null, 2));
}

function mirrorRules() {
  const { rules } = production.firestore;
  const copy = () => copyFileSync(fromRoot(rules), path.join(folder, rules));
  copy();
  watchFile(fromRoot(rules), { interval: 500 }, (file) => file.isFile() && copy());
}

async function mirrorFunctions() {
  await cp(fromRoot('functions/package.json'), path.join(folder, 'functions/package.json'));
  const bundler = await context(functionsBundle('dev/functions/index.ts', path.join(folder, 'functions')));
  onExit(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
}

/**
 * The Firebase CLI reads nothing outside its project's folder, so this assembles one from the rules and
 * the functions' dev entry, and keeps it up to date as they are edited.
 */
export async function assembleEmulatorProject(host: string) {
  await writeJson('firebase.json', {
    firestore: { rules: production.firestore.rules },
    functions: { source: 'functions', runtime: production.functions.runtime },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      ui: { enabled: false },
      // Tests that need an empty database use a project id of their own.
      singleProjectMode: false,
    },
  });
  // Settings of its own keep the CLI away from a real login, and from fetching its message of the day.
  await writeJson('configstore/firebase-tools.json', { motd: { fetched: Date.now() } });
  mirrorRules();
  await mirrorFunctions();
  return folder;
}
