import { ABILITIES } from '@/constants/reminders';
import { anchorRule } from '@/domain/repeats/rule';
import { move } from '@/domain/series/actions';
import { nameIn } from '@/domain/series/slot';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { stepThrough } from '@/domain/steps';
import { newTimeline } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import { momentOf, toInstant } from '@/domain/time/moment';
import { repeating } from '@/testing/sampleTasks';
import cases from './cases.json';
import { planAlarms } from './plan';
import { ringLogOf } from './ringLog';

const NOW = momentOf('2027-01-04T10:00', 'Europe/London');

const task = (id, fields) =>
  newTimeline(newDraft({ title: id, ...fields }), { id, attachmentIds: [], manualOrder: 0 }, NOW);

async function plan(
  timelines,
  { now: wallClock = '2027-01-04T10:00', zone = NOW.zone, limit = 60 } = {},
) {
  const now = momentOf(wallClock, zone);
  const log = ringLogOf([], timelines, now);
  const phone = { abilities: { ...ABILITIES.web, limit }, allowsExact: true };
  const planning = planAlarms({ timelines, log, now, settings: DEFAULT_SETTINGS, ...phone });
  return (await stepThrough(planning)).alarms;
}

const times = (alarms) => alarms.map(({ fireAt }) => toInstant(fireAt).slice(5, 16));

test.each(cases)('$why', async ({ input, expected }) => {
  const tasks = input.tasks.map(({ id, repeat, reminderOffsetMin, ...fields }) =>
    task(id, {
      ...fields,
      reminders: reminderOffsetMin === null ? [] : [reminderOffsetMin],
      repeat: repeat && anchorRule(repeat, fields.dueDate, 1),
    }),
  );
  const alarms = (await plan(tasks, input)).map(({ id, isNotice, fireAt }) => ({
    taskId: isNotice ? null : nameIn(id).seriesId,
    fireAt: toInstant(fireAt),
  }));
  expect(alarms).toEqual(expected);
});

test('the notice names the task that it stands in for', async () => {
  const notice = (await plan([task('Tablets', repeating('daily', '2027-01-05'))])).at(-1);
  expect(notice).toMatchObject({
    title: 'Tablets',
    body: 'Due Thu 4 Feb. Open the app to keep your reminders coming',
  });
});

test('reminders that exactly fill the limit need no notice', async () => {
  const tasks = ['05', '06', '07'].map((day) => task(day, { dueDate: `2027-01-${day}` }));
  expect((await plan(tasks, { limit: 3 })).map((alarm) => alarm.isNotice)).toEqual([
    false,
    false,
    false,
  ]);
  expect((await plan(tasks, { limit: 2 })).map((alarm) => alarm.isNotice)).toEqual([false, true]);
});

test('an occurrence moved past later ones rings in its turn', async () => {
  const series = { ...repeating('daily', '2027-01-05', { until: '2027-01-08' }), dueTime: '08:00' };
  const moved = move(
    task('a', series),
    '2027-01-05T08:00',
    { dueDate: '2027-01-07', dueTime: null },
    NOW,
  );
  expect(times(await plan([moved]))).toEqual([
    '01-06T08:00',
    '01-07T08:00',
    '01-07T09:00',
    '01-08T08:00',
  ]);
});

test('a reminder in the second pass through a repeated hour is held to its instant', async () => {
  const tasks = [task('a', { dueDate: '2027-10-31', dueTime: '02:00', reminders: [30] })];
  expect(await plan(tasks)).toMatchObject([
    { fireAt: Date.UTC(2027, 9, 31, 1, 30), wallClock: null },
  ]);
});
