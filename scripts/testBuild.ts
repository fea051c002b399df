import { requireChromium } from './lib/prerequisites';
import { run } from './lib/run';
import { runScript } from './lib/script';

/** Well-formed settings of no real project: enough for the app to open. They override .env. */
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'build-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-build-check',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:0:web:0',
  EXPO_PUBLIC_FIREBASE_REGION: 'us-central1',
  EXPO_PUBLIC_OPERATOR: 'privacy@example.com',
};

runScript(async () => {
  requireChromium();
  await run('npm', ['run', 'build'], { env: SETTINGS });
  await run('playwright', ['test', '--config', 'test/build']);
});
