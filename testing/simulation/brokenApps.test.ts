import { tick } from '@/domain/series/actions';
import { UNDATED } from '@/domain/series/slot';
import { FakePhone } from '@/testing/phone/FakePhone';
import { DAY, HOUR } from '@/testing/phone/zoneRules';
import { newTally } from './judge/tally';
import { simulate } from './simulate';
import { liveThrough, WAYS } from './switching';

const withScheduler = (replace) => (ports) => ({
  ...ports,
  scheduler: { ...ports.scheduler, ...replace(ports.scheduler) },
});

const withAbilities = (claimed) =>
  withScheduler(({ abilities }) => ({ abilities: { ...abilities, ...claimed } }));

const withAlarms = (change) =>
  withScheduler(({ schedule }) => ({
    schedule(id, at, style, details) {
      const alarm = { at, style, ...details };
      const changed = { ...alarm, ...change(alarm) };
      return schedule(id, changed.at, changed.style, changed);
    },
  }));

const afterEachTransaction = (meddle) => (ports) => ({
  ...ports,
  db: {
    ...ports.db,
    transaction: (work) => ports.db.transaction((tx) => work(tx).finally(() => meddle(tx, ports))),
  },
});

/** Their notifications go too, or those would give it away first. */
async function forgetRung(tx, { scheduler }) {
  for (const { id } of await tx.all("SELECT id FROM alarms WHERE state = 'rung'"))
    await scheduler.dismiss(id);
  await tx.run("DELETE FROM alarms WHERE state = 'rung'");
}

/** Lives until there is a fault of that kind, and gives their number. */
async function faultsUntil(wanted, life = {}) {
  const tally = newTally();
  for (let seed = 1; seed <= 30 && tally.faults[wanted] === 0; seed++)
    await simulate({ platform: 'android', seed, days: 60, taskCount: 8, ...life }, tally);
  return tally.faults[wanted];
}

test.each([
  ['never cancels', 'stray', withScheduler(() => ({ cancel: async () => {} }))],
  ['never dismisses', 'stray', withScheduler(() => ({ dismiss: async () => {} }))],
  [
    'leaves follow-ups armed after Done',
    'stray',
    withScheduler(({ cancel }) => ({ cancel: async (id) => id.includes('+') || cancel(id) })),
  ],
  ['lets Doze hold timed tasks back', 'late', withAlarms(() => ({ delivery: 'exact' }))],
  [
    'skips the alarms that the phone lists',
    'missed',
    withScheduler(({ schedule, pendingIds }) => ({
      async schedule(id, ...rest) {
        if (!(await pendingIds()).includes(id)) await schedule(id, ...rest);
      },
    })),
  ],
  ['arms an hour late', 'late', withAlarms(({ at }) => ({ at: at + HOUR }))],
  ['ignores the style', 'wrongStyle', withAlarms(() => ({ style: 'both' }))],
  [
    'lists nothing',
    'wrongAwayList',
    afterEachTransaction((tx) => tx.run('DELETE FROM away_reminders')),
  ],
  [
    'keeps an old title',
    'wrongText',
    withAlarms(({ title }) => ({ title: title.replace('.', '') })),
  ],
  [
    'leaves the time out',
    'wrongText',
    withAlarms(({ body }) => ({ body: body.replace(/ at ..:../, '') })),
  ],
  [
    'calls every dose the first',
    'wrongPosition',
    withAlarms(({ body }) => ({ body: body.replace(/dose \d+/, 'dose 1') })),
  ],
  [
    'is silent on overdue days',
    'missed',
    withScheduler(({ schedule }) => ({
      schedule: async (id, ...rest) => /_-\d+$/.test(id) || schedule(id, ...rest),
    })),
  ],
])('a sync that %s is caught: %s', async (_, fault, tamper) => {
  expect(await faultsUntil(fault, { tamper })).toBeGreaterThan(0);
});

test.each([
  ['gives the notice with places free', 'ios', 8, { limit: 4 }],
  ["ignores an iPhone's limit", 'ios', 70, { limit: 100 }],
  ['lets notifications pile up', 'android', 70, { mostOnShow: Infinity }],
])('a sync that %s is caught: missed', async (_, platform, taskCount, claimed) => {
  const life = { platform, taskCount, tamper: withAbilities(claimed) };
  expect(await faultsUntil('missed', life)).toBeGreaterThan(0);
});

/** `broken` is given the real function and then its arguments. */
const replacing = (path, name, broken) => () => {
  const module = jest.requireActual(path);
  const real = module[name];
  jest.spyOn(module, name).mockImplementation((...args) => broken(real, ...args));
};

const changingResult = (path, name, change) =>
  replacing(path, name, async (real, ...args) => change(await real(...args)));

function withNoBroadcast() {
  jest.spyOn(FakePhone.prototype, 'flyTo').mockImplementation(async function (zone) {
    this.zone = zone;
  });
}

const STANDING = '@/domain/reminders/standing';
const LISTS = '@/services/tasks/lists';

/** The id of the first open occurrence of the same series. */
async function firstOpen(core, id) {
  const list = { filter: 'open', sort: 'due', limit: 1000 };
  const tasks = await jest.requireActual(LISTS).loadTaskList(core, list);
  return tasks.find(({ seriesId }) => id.startsWith(seriesId))?.id ?? id;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'ticks the first open day, whichever was touched',
    'wrongHistory',
    replacing('@/services/tasks/acting', 'act', async (real, core, id, action) =>
      real(core, action === tick ? await firstOpen(core, id) : id, action),
    ),
  ],
  [
    'answers for the first open day, whichever rang',
    'wrongHistory',
    replacing('@/services/reminders/responses', 'respondToReminder', async (real, core, response) =>
      real(core, { ...response, alarmId: await firstOpen(core, response.alarmId) }),
    ),
  ],
  [
    "takes a standing alarm's ring for that of the day before",
    'wrongHistory',
    replacing('@/services/reminders/responses', 'respondToReminder', (real, core, response) =>
      real(core, { ...response, deliveredAt: response.deliveredAt - DAY }),
    ),
  ],
  [
    'arms single alarms beside a standing one',
    'doubled',
    replacing(STANDING, 'standingOf', (real, ...args) =>
      real(...args).map((standing) => ({ ...standing, lastDay: UNDATED, has: () => true })),
    ),
  ],
  [
    'lists one row for each series',
    'wrongList',
    changingResult(LISTS, 'loadTaskList', (tasks) =>
      tasks.filter((task) => task === tasks.find(({ seriesId }) => seriesId === task.seriesId)),
    ),
  ],
  [
    'sorts every list by due date',
    'wrongList',
    replacing(LISTS, 'loadTaskList', (real, core, list) => real(core, { ...list, sort: 'due' })),
  ],
  [
    'counts no missed days on a row',
    'wrongList',
    changingResult(LISTS, 'loadTaskList', (tasks) =>
      tasks.map((task) => ({ ...task, missedCount: 0 })),
    ),
  ],
  [
    'leaves missed days out of History',
    'wrongHistory',
    changingResult(LISTS, 'loadHistory', (history) => ({
      ...history,
      tasks: history.tasks.filter(({ status }) => status !== 'missed'),
    })),
  ],
  [
    "forgets today's ticks in the Orbit",
    'wrongOrbit',
    changingResult('@/services/orbit', 'loadOrbit', (orbit) => ({ ...orbit, doneToday: 0 })),
  ],
  [
    'drops ticks and moves at a change of rule',
    'lost',
    replacing('@/domain/series/carry', 'carryOver', (real, ...args) =>
      real(...args).map((record) => ({ ...record, status: 'dropped' })),
    ),
  ],
])('an app that %s is caught: %s', async (_, fault, breakIt) => {
  breakIt();
  expect(await faultsUntil(fault)).toBeGreaterThan(0);
});

const ignoringTicks = replacing(STANDING, 'standingOf', (real, timeline, ...rest) =>
  real({ ...timeline, stored: [] }, ...rest),
);

test.each([
  ['leaves a standing alarm', 'ticked early', 'stray', { breakIt: ignoringTicks }],
  [
    'sets no wake',
    'ticked early',
    'stray',
    { steps: 25, tamper: withScheduler(() => ({ wakeAt: async () => {} })) },
  ],
  ['is not told of the zone', 'a flight east', 'late', { breakIt: withNoBroadcast }],
  ['forgets what rang', 'a flight west', 'doubled', { tamper: afterEachTransaction(forgetRung) }],
])(
  'an app that %s is caught in "%s": %s',
  async (_, way, fault, { breakIt, steps = Infinity, tamper }) => {
    breakIt?.();
    const { tally } = await liveThrough(WAYS[way], 'android', steps, tamper);
    expect(tally.faults[fault]).toBeGreaterThan(0);
  },
);

async function isFaultless(seed) {
  const tally = newTally();
  await simulate({ platform: 'android', seed, days: 4, taskCount: 12 }, tally);
  return tally.examples.length === 0;
}

/** New tasks get a rule other than the one that was asked for. */
const withRule = (change) =>
  replacing('@/domain/series/start', 'startPhases', (real, first, rule, today) =>
    real(first, rule && { ...rule, ...change(rule) }, today),
  );

test.each([
  [
    'gives only the first time of each day',
    withRule(({ times }) => ({ times: times.slice(0, 1) })),
  ],
  [
    'rests a day too long in a cycle',
    withRule(({ cycle }) => ({ cycle: cycle && { ...cycle, off: cycle.off + 1 } })),
  ],
  [
    'keeps one of several days of a month',
    withRule(({ monthDays }) => ({ monthDays: monthDays.slice(0, 1) })),
  ],
  ['lets a course run on', withRule(() => ({ course: null }))],
  [
    'counts from the due date, not from completion',
    replacing('@/domain/series/chain', 'withNextDue', (real, timeline, now) =>
      real(timeline, now, timeline.series.phases.at(-1).from.slice(0, 10)),
    ),
  ],
])('an app that %s is caught in a life that the real one passes', async (_, breakIt) => {
  breakIt();
  let seed = 1;
  while (await isFaultless(seed)) expect(++seed).toBeLessThan(20);
  jest.restoreAllMocks();
  expect(await isFaultless(seed)).toBe(true);
});
