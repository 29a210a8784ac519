import { anchorRule } from '@/domain/repeats/rule';
import { stepThrough } from '@/domain/steps';
import { newDraft } from '@/domain/tasks/draft';
import { momentOf, toInstant } from '@/domain/time/moment';
import { repeating } from '@/testing/sampleTasks';
import { alarmTarget } from './alarm';
import cases from './cases.json';
import { planAlarms } from './plan';

const task = (id, fields) => ({
  ...newDraft({ title: id, ...fields }),
  id,
  seriesId: id,
  snoozedUntil: null,
});

const plan = (tasks, { now = '2027-01-04T10:00', zone = 'Europe/London', limit = 60 } = {}) =>
  stepThrough(
    planAlarms({ tasks, records: [], now: momentOf(now, zone), limit, defaultAlert: 'both' }),
  );

const times = (alarms) => alarms.map(({ fireAt }) => toInstant(fireAt).slice(5, 16));

test.each(cases)('$why', async ({ input, expected }) => {
  const tasks = input.tasks.map(({ id, repeat, ...fields }) =>
    task(id, { ...fields, repeat: repeat && anchorRule(repeat, fields.dueDate, 1) }),
  );
  const alarms = (await plan(tasks, input)).map(({ id, isNotice, fireAt }) => ({
    taskId: isNotice ? null : alarmTarget(id).seriesId,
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

describe('an occurrence moved past later ones', () => {
  const series = { ...repeating('daily', '2027-01-05', { until: '2027-01-08' }), dueTime: '08:00' };
  const movedTo = (dueDate, dueTime) => [{ ...task('a', series), dueDate, dueTime }];

  test('rings with the one that it lands on, as one', async () => {
    expect(times(await plan(movedTo('2027-01-07', '08:00')))).toEqual([
      '01-06T08:00',
      '01-07T08:00',
      '01-08T08:00',
    ]);
  });

  test('rings apart at a time of its own', async () => {
    expect(times(await plan(movedTo('2027-01-07', '12:00')))).toEqual([
      '01-06T08:00',
      '01-07T08:00',
      '01-07T12:00',
      '01-08T08:00',
    ]);
  });
});

test('a reminder in the second pass through a repeated hour is held to its instant', async () => {
  const tasks = [task('a', { dueDate: '2027-10-31', dueTime: '02:00', reminderOffsetMin: 30 })];
  expect(await plan(tasks)).toMatchObject([
    { fireAt: Date.UTC(2027, 9, 31, 1, 30), wallClock: null },
  ]);
});
