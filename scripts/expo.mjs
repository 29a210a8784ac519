// Runs the Expo command line with no account, network look-ups or telemetry.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { prepareOcr } from './copyOcr.mjs';

prepareOcr(process.argv.slice(2));

const { resolve } = createRequire(import.meta.url);
const expo = ['--require', resolve('./polyfills.js'), resolve('expo/bin/cli')];
const { status } = spawnSync(process.execPath, [...expo, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exit(status ?? 1);
