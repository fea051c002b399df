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

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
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
