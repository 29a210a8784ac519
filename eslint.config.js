const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const FLOORS = ['app', 'components', 'stores', 'services', 'data', 'device', 'domain', 'constants'];
const TOOLING = ['testing', 'e2e', 'bench', 'scripts', 'plugins'];
const REACT = ['react', 'react-native', 'react-native-*', 'zustand', '@react-navigation/*'];
const PLATFORM = [...REACT, 'expo', 'expo-*'];
const BANNED_PACKAGES = { services: PLATFORM, domain: PLATFORM, data: REACT };

function floorRules(floor, index) {
  const above = [...FLOORS.slice(0, index), ...(floor === 'data' ? ['device'] : []), ...TOOLING];
  const patterns = [
    { group: above.map((name) => `@/${name}/*`), message: 'Imports point down the floors only.' },
    { group: ['../*'], message: 'Use the @/ alias to leave a folder.' },
  ];
  if (BANNED_PACKAGES[floor]) {
    patterns.push({ group: BANNED_PACKAGES[floor], message: `Not for ${floor}/.` });
  }
  return {
    files: [`${floor}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const refuseImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const SOURCE = ['index.ts', ...FLOORS.map((floor) => `${floor}/**/*.{ts,tsx}`)];
const RELEASED_FORMATS = ['data/migrations/version1.ts', 'domain/backup/version1.ts'];
/** The simulation's judge, and all that it is built on. */
const JUDGE = [
  'testing/simulation/{model,judge}/**',
  'testing/phone/{FakePhone,ringText,zoneRules}.ts',
];
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_ONLY = ['window', 'document', 'navigator', 'localStorage', 'Notification'];
const NOT_IN_HERMES = [
  'RelativeTimeFormat',
  'ListFormat',
  'PluralRules',
  'DisplayNames',
  'Segmenter',
  'Locale',
];
const message = 'Only the holiday source may use the network.';
const noNetwork = NETWORK.map((name) => ({ name, message }));
/** The libraries' ways onto the network. */
const TRANSFERS = [
  'sendBeacon',
  'downloadAsync',
  'downloadFileAsync',
  'createDownloadResumable',
  'createDownloadTask',
  'uploadAsync',
  'createUploadTask',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const oneOf = (names) => `/^(${names.join('|')})$/`;
const noTransfers = [
  `Identifier[name=${oneOf(TRANSFERS)}]`,
  `ImportSpecifier[imported.name=${oneOf(NETWORK)}]`,
  `MemberExpression[object.name=/^(globalThis|global|window|self|.*BlobUtil)$/][property.name=${oneOf(NETWORK)}]`,
  'Literal[value="expo/fetch"]',
].map((selector) => ({ selector, message }));
const noBrowser = BROWSER_ONLY.map((name) => ({
  name,
  message: 'Phones lack it: use a .web twin.',
}));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', 'public', '.expo', 'test-results'] },
  expo,
  ...FLOORS.map(floorRules),
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': ['error', ...noNetwork, ...noBrowser],
      'no-restricted-syntax': ['error', ...noTransfers],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        { object: 'Alert', property: 'alert', message: 'Does nothing in a browser: use a sheet.' },
      ],
    },
  },
  { files: ['**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': ['error', ...noNetwork] } },
  {
    files: ['device/holidaySource.ts'],
    rules: { 'no-restricted-globals': ['error', ...noBrowser] },
  },
  {
    files: RELEASED_FORMATS,
    rules: refuseImports(
      '^(?!(valibot|@/domain/(json|steps))$)',
      "A released format must not follow today's types and rules.",
    ),
  },
  {
    files: ['testing/simulation/**'],
    ignores: ['testing/simulation/driver/**', ...TESTS],
    rules: refuseImports(
      `(^@|\\.\\.)/((testing/)?story|${FLOORS.join('|')})/`,
      'The simulation reaches the app through its driver only.',
    ),
  },
  {
    files: JUDGE,
    rules: refuseImports(
      '^(?!(\\./|\\.\\./model/)\\w+$|@/testing/phone/(FakePhone|ringText|zoneRules)$)',
      'The judge shares nothing with the app, or a fault there could hide itself.',
    ),
  },
  {
    files: ['*.js', ...TESTS, ...TOOLING.map((folder) => `${folder}/**`)],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@playwright/test',
          importNames: ['test', 'default'],
          message: 'Use the one in support/fixtures, which fails on requests that leave the app.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['waitForTimeout', 'reload', 'fastForward', 'pauseAt'].map((property) => ({
          property,
          message: 'It races with the app. Phone has ways that wait for a condition.',
        })),
      ],
    },
  },
]);
