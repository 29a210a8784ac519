import { execFileSync } from 'node:child_process';

// Expo draws its progress bar only in a terminal, so no build in CI reaches this code.
test("Metro's progress bar can be drawn on this Node", () => {
  const draw = "new (require('metro-core').Terminal)(process.stdout).status('Bundling')";
  const command = ['--require', require.resolve('./polyfills'), '--eval', draw];
  expect(execFileSync(process.execPath, command, { encoding: 'utf8' })).toBe('Bundling\n');
});
