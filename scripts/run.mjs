// Bundles a TypeScript entry point and runs it: `node scripts/run.mjs [node flags] entry.ts [args]`.
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const words = process.argv.slice(2);
const entryAt = words.findIndex((word) => !word.startsWith('--'));
const entry = words[entryAt];
// Named after the process, so that several can run at once.
const outfile = `node_modules/.cache/run/${process.pid}.cjs`;

buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  external: ['better-sqlite3', '@playwright/test', 'sirv'],
  logLevel: 'error',
});
const { status } = spawnSync(
  process.execPath,
  [...words.slice(0, entryAt), outfile, ...words.slice(entryAt + 1)],
  {
    stdio: 'inherit',
  },
);
rmSync(outfile);
process.exit(status ?? 1);
