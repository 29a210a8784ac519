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

const SOURCE = FLOORS.map((floor) => `${floor}/**/*.{ts,tsx}`);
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
const noNetwork = NETWORK.map((name) => ({
  name,
  message: 'Only the holiday source may use the network.',
}));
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
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
        ...['globalThis', 'global', 'window', 'self'].flatMap((object) =>
          NETWORK.map((property) => ({ object, property })),
        ),
        ...[
          'sendBeacon',
          'downloadFileAsync',
          'downloadAsync',
          'getExpoPushTokenAsync',
          'getDevicePushTokenAsync',
        ].map((property) => ({
          property,
          message: 'Only the holiday source may use the network.',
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
    files: ['*.js', ...TESTS, ...TOOLING.map((folder) => `${folder}/**`)],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
