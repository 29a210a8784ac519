// Whatever is done to a series, one change on another, the number of its doses holds.
import { Refusal } from '@/domain/errors';
import { changesBetween } from '@/domain/changesBetween';
import { occurrencesOf } from '@/domain/series/occurrences';
import { occurrenceId, UNDATED } from '@/domain/series/slot';
import { withDate, withRepeat, withTime } from '@/domain/tasks/scheduleEdits';
import { addDays } from '@/domain/time/localDate';
import { wholeTimelines } from '@/data/backup';
import { seededRandom } from '@/testing/seededRandom';
import { userRepeating } from '@/testing/user';
import { undoChange } from './acting';
import { completeTask, reopenTask, skipTask } from './completion';
import { editTask, loadTask } from './editing';

const SEEDS = Array.from({ length: Number(process.env.RUNS ?? 25) }, (_, seed) => seed);
const STEPS = 12;
const HOURS = Array.from({ length: 24 }, (_, hour) => `${hour}:00`.padStart(5, '0'));

/** Too far from midnight for a change to take a dose across it. */
const DAYTIME = HOURS.slice(4, 21);

function someTimes(random, count, hours = HOURS) {
  const times = new Set();
  while (times.size < count) times.add(random.pick(hours));
  return [...times].sort();
}

/** Acts on occurrences near now, and gives all of the series' occurrences to `check` after each step. */
async function live({ core, seriesId }, random, edits, check) {
  const story = [];
  const all = async () => {
    const timeline = (await wholeTimelines(core.db, [seriesId])).get(seriesId);
    const to = timeline.series.phases.at(-1).through ? UNDATED : '2027-01-20';
    return [...occurrencesOf(timeline, { from: '', to }, core.clock.now())];
  };
  const editing = (edit) => async (_core, id) => {
    const { draft } = await loadTask(core, id);
    const context = { now: core.clock.now(), weekStart: 1, isRunning: true };
    const set = (changes) => withRepeat(draft, { ...draft.repeat, ...changes }, context);
    const changes = changesBetween(draft, edit(draft, set));
    story.push(JSON.stringify(changes));
    return editTask(core, id, changes);
  };
  const actions = [completeTask, skipTask, reopenTask, ...edits.map(editing)];
  for (let step = 0; step < STEPS; step++) {
    core.clock.epochMs += random.between(0, 8) * 3_600_000;
    const { date, time } = core.clock.now();
    const near = (await all()).filter(({ dueDate }) => dueDate >= addDays(date, -1)).slice(0, 8);
    if (near.length === 0) return;
    const [action, occurrence] = [random.pick(actions), random.pick(near)];
    story.push(`${date} ${time}: ${action.name} ${occurrence.slot} (${occurrence.status})`);
    const change = await action(core, occurrenceId(occurrence)).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (change && random.chance(0.15) && story.push('undo')) await undoChange(core, change);
    await core.reminders.sync();
    const occurrences = await all();
    story.push(
      occurrences
        .slice(0, 14)
        .map(({ slot }) => slot.slice(5))
        .join(' '),
    );
    expect(check(occurrences) || story.join('\n')).toBe(true);
  }
}

test.each(SEEDS)(
  'every day keeps its three doses as their times change (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const times = someTimes(random, 3, DAYTIME);
    const user = await userRepeating(`01-05 ${times[0]}`, { freq: 'daily', times });
    const edits = [
      (draft) => withTime(draft, random.pick(DAYTIME), random.pick(['once', 'onward'])),
      (_, set) => set({ times: someTimes(random, 3, DAYTIME) }),
    ];
    await live(user, random, edits, (occurrences) =>
      occurrences.every(({ slot }, index) =>
        slot.startsWith(addDays('2027-01-05', Math.floor(index / 3))),
      ),
    );
  },
);

test.each(SEEDS)('"12 times" stays twelve under any rule (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const times = someTimes(random, 3);
  const course = { count: 12, unit: 'time' };
  const user = await userRepeating(`01-05 ${times[1]}`, { freq: 'daily', times, course });
  const rhythms = [
    { freq: 'daily', interval: 2, cycle: null },
    { freq: 'daily', cycle: { on: 2, off: 3 } },
    { freq: 'weekly', interval: 1, weekdays: [2, 4] },
    { freq: 'monthly', monthDays: [{ nth: 5, of: 'workday' }] },
  ];
  const edits = [
    (draft) => withTime(draft, random.pick(HOURS), random.pick(['once', 'onward'])),
    (draft) => withDate(draft, addDays(draft.dueDate, random.between(-1, 3))),
    (_, set) => set({ times: someTimes(random, random.between(1, 4)) }),
    (_, set) => set(random.pick(rhythms)),
  ];
  await live(user, random, edits, ({ length }) => length === 12);
});
