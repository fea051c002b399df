import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import config from '../../app.config';

test('the installed libraries bring no Android permission that the app does not use', () => {
  const asked = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
    .map(([, name]) => name)
    .filter((name) => !config.android.blockedPermissions.includes(name));

  expect([...new Set(asked)].sort()).toEqual(
    ['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});
