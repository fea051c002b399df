/** Packages that are published as ES modules or with JSX, which Jest must compile. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@lobehub',
  'standard-navigation',
  '@?firebase',
];

/** Only Babel reads Flow and lifts `jest.mock` above imports. esbuild compiles the rest. */
const NEEDS_BABEL = [
  'node_modules/(react-native|@react-native|react-native-confetti-cannon|jest-expo)/',
  'test/native/',
];

/** These drive screens that meet nothing of a phone's own, so a second platform would repeat the first. */
const SAME_ON_BOTH = ['history', 'parent', 'plan', 'settings'].map((name) => `/${name}\\.test`);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: platform === 'android' ? SAME_ON_BOTH : [],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: {
    [`^(?!.*/(${NEEDS_BABEL.join('|')})).*\\.(mjs|[jt]sx?)$`]: [
      '<rootDir>/test/native/support/esbuildTransform.js',
      { platform },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/domain/$1',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
