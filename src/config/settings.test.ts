import { expect, test } from 'vitest';
import { readSettings } from './settings';

const good = { apiKey: 'AIzaSy_k-1', projectId: 'our-home', appId: '1:23:web:ab45', region: 'europe-west1' };

test('accepts complete settings, ignoring outer spaces', () => {
  expect(readSettings({ ...good, projectId: ' our-home ' })).toEqual({ settings: good, problems: [] });
});

test('names every missing setting', () => {
  expect(readSettings().problems).toEqual([
    'EXPO_PUBLIC_FIREBASE_API_KEY is missing.',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID is missing.',
    'EXPO_PUBLIC_FIREBASE_APP_ID is missing.',
    'EXPO_PUBLIC_FIREBASE_REGION is missing.',
  ]);
});

test('names a wrong setting and shows its shape', () => {
  expect(readSettings({ ...good, projectId: 'Our Home', region: 'eur3' }).problems).toEqual([
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID should look like “my-project-123”.',
    'EXPO_PUBLIC_FIREBASE_REGION should look like “us-central1”.',
  ]);
});
