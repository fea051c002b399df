import { existsSync } from 'node:fs';
import { readPlainSettings } from '../functions/src/settings';
import { Problem, runScript } from './lib/script';

// The Firebase CLI runs this before it deploys. A project's own file wins, as it does there.
runScript(async () => {
  const files = [`functions/.env.${process.env.GCLOUD_PROJECT}`, 'functions/.env'];
  for (const file of files.filter(existsSync)) process.loadEnvFile(file);
  try {
    readPlainSettings();
  } catch (error) {
    throw new Problem((error as Error).message);
  }
});
