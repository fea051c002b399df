const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const hermesLacks = require('./test/native/support/hermesLacks.json');

const TESTS = ['**/*.test.{ts,tsx}'];

/** Each layer may import those after it, and none before it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/stores', 'src/services', 'domain'];
const SHIPPED = ['index.tsx', 'app', 'src', 'domain', 'functions/src'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: ['domain', 'functions/src'], from: ['app', 'src'], message: 'Shared code belongs in domain/.' },
  { target: ['domain', 'app', 'src'], from: 'functions', message: 'Shared code belongs in domain/.' },
  { target: SHIPPED, from: ['dev', 'test', 'scripts'], message: 'Nothing that ships imports tooling.' },
];

const NO_CLOCK = 'domain/ reads no clock and draws no random number: take it as an argument.';

const NOT_ON_PHONES = 'Browsers and Node have this, but phones cannot count on it. See docs/phones.md.';

const missingOnPhones = Object.entries(hermesLacks).flatMap(([object, properties]) =>
  properties.map((property) => ({
    ...(object.endsWith('.prototype') ? { allowObjects: ['z'] } : { object }),
    property,
    message: NOT_ON_PHONES,
  })),
);

const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'history',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'window',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', 'dev/build', 'dev/public', 'functions/lib', 'test-results', '**/.expo']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'max-lines': ['error', 300],
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] } },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/services/**', 'src/config/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Only services/ and config/ import Firebase.' }] },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,domain}/**/*.{ts,tsx}'],
    ignores: [
      ...TESTS,
      '**/*.web.{ts,tsx}',
      // These reach for the browser only when they run in one.
      'src/**/{LeaveGuard.tsx,deviceCalendar.ts,i18n.ts,keepFocus.ts,usePageTitle.ts}',
    ],
    rules: {
      'no-restricted-properties': ['error', ...missingOnPhones],
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@?(react|expo|firebase)|node:|zustand)', message: 'domain/ runs anywhere.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'CallExpression[callee.name="dayjs"][arguments.length=0]',
        ].map((selector) => ({ selector, message: NO_CLOCK })),
      ],
    },
  },
]);
