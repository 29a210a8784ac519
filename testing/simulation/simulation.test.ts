import { PLATFORMS } from '@/testing/phone/openPhone';
import { HOUR } from '@/testing/phone/zoneRules';
import { simulate } from './simulate';
import { newTally } from './tally';

test.each(PLATFORMS)(
  'on %s every reminder rings once, in its minute and style',
  async (platform) => {
    const tally = newTally();
    for (let seed = 1; seed <= 3; seed++) await simulate({ platform, seed, days: 90 }, tally);
    expect(tally.examples).toEqual([]);
    expect(tally.onTime).toBeGreaterThan(1000);
    for (const event of [
      'flight',
      'reboot',
      'force-stop',
      'undo',
      'kill in mid-sync',
      'response delivered twice',
    ]) {
      expect(tally.events[event]).toBeGreaterThan(0);
    }
  },
);

test('a seed always gives the same life', async () => {
  const [first, second] = [newTally(), newTally()];
  await simulate({ platform: 'ios', seed: 1, days: 20 }, first);
  await simulate({ platform: 'ios', seed: 1, days: 20 }, second);
  expect(second).toEqual(first);
});

const withScheduler = (replace) => (ports) => ({
  ...ports,
  scheduler: { ...ports.scheduler, ...replace(ports.scheduler) },
});

const afterEachTransaction = (statement) => (ports) => ({
  ...ports,
  db: {
    ...ports.db,
    transaction: (work) => ports.db.transaction((tx) => work(tx).finally(() => tx.run(statement))),
  },
});

const BREAKAGES = [
  ['never cancels', 'stray', withScheduler(() => ({ cancel: async () => {} }))],
  ['never dismisses', 'stray', withScheduler(() => ({ dismiss: async () => {} }))],
  ['ignores the limit', 'missed', withScheduler(() => ({ limit: 1000 }))],
  ['gives the notice too early', 'missed', withScheduler(() => ({ limit: 4 }))],
  [
    'skips the alarms that the phone lists',
    'missed',
    withScheduler(({ schedule, pendingIds }) => ({
      async schedule(id, ...rest) {
        if (!(await pendingIds()).includes(id)) await schedule(id, ...rest);
      },
    })),
  ],
  [
    'arms an hour late',
    'late',
    withScheduler(({ schedule }) => ({
      schedule: (id, at, ...rest) => schedule(id, at + HOUR, ...rest),
    })),
  ],
  [
    'ignores the style',
    'wrongStyle',
    withScheduler(({ schedule }) => ({
      schedule: (id, at, _, details) => schedule(id, at, 'both', details),
    })),
  ],
  ['forgets what rang', 'doubled', afterEachTransaction("DELETE FROM alarms WHERE state = 'rung'")],
  ['lists nothing', 'unlisted', afterEachTransaction('DELETE FROM missed_reminders')],
] as const;

test.each(BREAKAGES)('a sync that %s is caught: %s', async (_, fault, tamper) => {
  const tally = newTally();
  for (let seed = 1; seed <= 40 && tally.faults[fault] === 0; seed++) {
    await simulate({ platform: 'android', seed, days: 60, tamper }, tally);
  }
  expect(tally.faults[fault]).toBeGreaterThan(0);
});
