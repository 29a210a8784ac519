// Prints one life up to its first fault: `node scripts/run.mjs testing/simulation/trace.ts ios 7 [plain]`.
import { newTally } from './judge/tally';
import { simulate } from './simulate';
import type { Life } from './World';

const [platform, seed, population, days = 120] = process.argv.slice(2);
const tally = newTally();
const life = {
  platform,
  seed: Number(seed),
  days: Number(days),
  isPlain: population === 'plain',
  trace: console.log,
} as Life;
void simulate(life, tally).then(() => console.log(tally.examples[0] ?? 'No fault'));
