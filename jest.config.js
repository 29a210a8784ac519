const alias = {
  '^@/(.*)$': '<rootDir>/$1',
  // Jest misreads the wildcards in this package's exports.
  '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en',
};
const ignored = ['/node_modules/', '<rootDir>/dist/', '<rootDir>/e2e/'];
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@10play',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!${untranspiled.join('|')})`];

/** Screens (`*.test.tsx`) and phone adapters (`*.phone.test.ts`) run once for each platform. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
  testPathIgnorePatterns: ignored,
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['<rootDir>/testing/phoneSetup.ts'],
  transformIgnorePatterns,
  moduleNameMapper: {
    ...alias,
    // The entry that Metro gives to phones, and that the patch changes.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...ignored, '\\.phone\\.test\\.ts$'],
      transformIgnorePatterns,
      moduleNameMapper: alias,
    },
    phone('ios'),
    phone('android'),
  ],
};
