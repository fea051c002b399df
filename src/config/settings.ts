export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  region: string;
}

const RULES: Record<keyof FirebaseSettings, { variable: string; shape: RegExp; example: string }> = {
  apiKey: { variable: 'EXPO_PUBLIC_FIREBASE_API_KEY', shape: /^[\w-]+$/, example: 'AIzaSy…' },
  projectId: {
    variable: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    shape: /^[a-z][a-z\d-]{4,28}[a-z\d]$/,
    example: 'my-project-123',
  },
  appId: {
    variable: 'EXPO_PUBLIC_FIREBASE_APP_ID',
    shape: /^\d+:\d+:[a-z]+:\w+$/,
    example: '1:1234567890:web:0a1b2c',
  },
  region: { variable: 'EXPO_PUBLIC_FIREBASE_REGION', shape: /^[a-z]+-[a-z]+\d+$/, example: 'us-central1' },
};

/** The settings are usable only when `problems`, a sentence for each missing or wrong one, is empty. */
export function readSettings(given: Partial<FirebaseSettings> = {}) {
  const problems: string[] = [];

  function read(key: keyof FirebaseSettings) {
    const { variable, shape, example } = RULES[key];
    const value = given[key]?.trim() ?? '';
    if (!value) problems.push(`${variable} is missing.`);
    else if (!shape.test(value)) problems.push(`${variable} should look like “${example}”.`);
    return value;
  }

  const settings: FirebaseSettings = {
    apiKey: read('apiKey'),
    projectId: read('projectId'),
    appId: read('appId'),
    region: read('region'),
  };
  return { settings, problems };
}
