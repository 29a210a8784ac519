import { onDates } from '@/domain/repeats/monthDays';
import { COURSE_UNITS } from '@/domain/repeats/rule';
import { loadOrbit } from '@/services/orbit';
import { loadStatistics } from '@/services/statistics';
import { loadHistory } from '@/services/tasks/lists';
import { binOf, quietCore, tasksIn } from '@/testing/backup/phones';
import { RandomUser } from '@/testing/backup/RandomUser';
import { seeds } from '@/testing/backup/seeds';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { seededRandom } from '@/testing/seededRandom';
import { createTestCore } from '@/testing/testCore';

const DATES = ['1000-01-01', '1969-12-31', '2027-01-09', '2028-02-29', '9999-12-31'];
const SLOTS = [...DATES, ...DATES.map((date) => `${date}T23:59`), 'undated'];
const INSTANTS = ['0000-01-01', ...DATES].map((date) => `${date}T12:00:00.000Z`);

/** Values that each fit their field, though the app would never write them together. */
const ODD = {
  from: SLOTS,
  through: [null, ...SLOTS],
  slot: SLOTS,
  formerSlots: [SLOTS],
  phases: [[]],
  freq: ['daily', 'monthly', 'yearly'],
  interval: [99],
  fromCompletion: [true, false],
  cycle: [null, { on: 1, off: 365 }, { on: 365, off: 1 }],
  cycleOffset: [1, 4, 365],
  monthDays: [[], onDates(29, 30, 31), [{ nth: -20, of: 'workday' }], [{ nth: -1, of: 0 }]],
  month: [null, 2, 12],
  course: [null, { count: 1, unit: 'time' }, { count: 999, unit: 'year' }],
  count: [1, 999],
  unit: COURSE_UNITS,
  tally: [undefined],
  start: SLOTS,
  number: [-1e15, -5000, 0, 1000, 1e15],
  follows: [undefined, null, ...SLOTS],
  missedBefore: SLOTS,
  times: [[], ['00:00', '12:00', '23:59']],
  startDate: DATES,
  until: DATES,
  reminders: [[525_600, 1, 0, 1441, 1440]],
  status: ['open', 'done', 'skipped', 'erased', 'dropped'],
  isMoved: [true, false],
  own: [null],
  dueDate: [null, ...DATES],
  completedOn: [null, ...DATES],
  completedAt: [null, ...INSTANTS],
  snoozedUntil: INSTANTS,
  deletedAt: INSTANTS,
  updatedAt: INSTANTS,
  scheduledAt: INSTANTS,
  manualOrder: [Number.MAX_VALUE],
};

/** Sets odd values one at a time, and keeps those that the reader lets through. */
async function withOddValues(text, random, count) {
  const core = quietCore();
  for (; count > 0; count--) {
    const places = [];
    const file = JSON.parse(text, function (key, value) {
      if (key in ODD) places.push([this, key]);
      return value;
    });
    const key = random.pick([...new Set(places.map(([, each]) => each))]);
    const [record] = random.pick(places.filter(([, each]) => each === key));
    record[key] = random.pick(ODD[key]);
    const odd = JSON.stringify(file);
    await restore(core, odd, 'replace').then(
      () => (text = odd),
      (error) => expect(error.message).toBe("This backup can't be read."),
    );
  }
  return text;
}

test.each(seeds(12))('the app works on whatever the reader accepts (seed %i)', async (seed) => {
  const [random, core] = [seededRandom(seed), quietCore()];
  const user = new RandomUser(core, random);
  while ((await everythingIn(core)).occurrences.length < 2) await user.live(1);
  const odd = await withOddValues(await backupOf(core), random, 12);
  await restore(core, odd, random.pick(['replace', 'merge']));

  for (const steps of [0, 15]) {
    await user.live(steps);
    await Promise.all([loadOrbit(core), loadStatistics(core, 1)]);
    for (const { id } of JSON.parse(odd).tasks) await loadHistory(core, id, 50);
    const rows = [...(await tasksIn(core, 'all')), ...(await binOf(core))];
    expect(rows.filter(({ title }) => !title)).toEqual([]);

    const restarted = createTestCore(core);
    const failed = jest.spyOn(restarted.failures, 'report');
    await restarted.reminders.cameToFront();
    expect(failed).not.toHaveBeenCalled();
    await restore(quietCore(), await backupOf(core), 'replace');
  }
});
