import { ESLint } from 'eslint';
import config from '../eslint.config';

// The rules under test read no types, and loading them would take most of a minute.
const withoutTypes = {
  languageOptions: { parserOptions: { projectService: false } },
  rules: { '@typescript-eslint/no-floating-promises': 'off' },
};
const eslint = new ESLint({
  overrideConfigFile: true,
  overrideConfig: [...config, withoutTypes],
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function complaints(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message).join('\n');
}

const CALLS = [
  'fetch(url)',
  'globalThis.fetch(url)',
  'window.fetch(url)',
  'new XMLHttpRequest()',
  'new WebSocket(url)',
  'new EventSource(url)',
  'navigator.sendBeacon(url)',
  "import { fetch as get } from 'expo/fetch'",
  "import('expo/fetch')",
  'File.downloadFileAsync(url, folder)',
  "import { uploadAsync } from 'expo-file-system/legacy'",
  'BlobUtil.fetch("GET", url)',
  'Notifications.getExpoPushTokenAsync()',
  "import { getDevicePushTokenAsync } from 'expo-notifications'",
];

test.each([
  'index.ts',
  'app/settings/Any.tsx',
  'components/Any.web.tsx',
  'stores/any.ts',
  'services/any.ts',
  'data/any.ts',
  'device/any.ts',
  'device/any.ios.ts',
  'device/any.web.ts',
  'domain/any.ts',
])('the linter refuses every network call in %s', async (path) => {
  for (const call of CALLS) {
    expect([call, await complaints(call, path)]).toEqual([
      call,
      expect.stringContaining('Only the holiday source may use the network.'),
    ]);
  }
});

test('the holiday source may fetch, and others may ask it to', async () => {
  expect(await complaints('fetch(url)', 'device/holidaySource.ts')).toBe('');
  expect(await complaints('source.fetch(country, year)', 'services/any.ts')).toBe('');
});

test('a browser test cannot go round the fixture that watches requests', async () => {
  const code = "import { test } from '@playwright/test'";
  expect(await complaints(code, 'e2e/any.spec.ts')).toContain('support/fixtures');
});

test.each(['data/migrations/version1.ts', 'domain/backup/version1.ts'])(
  "%s cannot borrow the app's types, limits or rules",
  async (path) => {
    for (const source of ['@/constants/limits', '@/domain/tasks/task', './format']) {
      const code = `import type { Any } from '${source}'`;
      expect(await complaints(code, path)).toContain('A released format');
    }
  },
);

test.each([
  'testing/simulation/judge/any.ts',
  'testing/simulation/model/any.ts',
  'testing/phone/zoneRules.ts',
])('%s cannot reach the app, directly or through the driver', async (path) => {
  for (const source of [
    '@/constants/reminders',
    '../../../domain/series/slot',
    '../driver/reading',
    '../World',
    '@/testing/phone/InstalledApp',
    'luxon',
  ]) {
    expect(await complaints(`import { any } from '${source}'`, path)).toContain('shares nothing');
  }
});

test("only the simulation's driver calls services", async () => {
  const code = "import { completeTask } from '@/services/tasks/completion'";
  expect(await complaints(code, 'testing/simulation/actions/any.ts')).toContain('its driver only');
  expect(await complaints(code, 'testing/simulation/driver/any.ts')).toBe('');
});
