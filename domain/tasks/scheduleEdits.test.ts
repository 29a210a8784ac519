import { momentOf } from '@/domain/time/moment';
import { repeating } from '@/testing/sampleTasks';
import { newDraft } from './draft';
import { withDate, withRepeat, withTime } from './scheduleEdits';

const NEW = { now: momentOf('2027-01-06T10:00', 'UTC'), weekStart: 1, isRunning: false };
const RUNNING = { ...NEW, isRunning: true };

test('changing only the end date does not shift a rule', () => {
  const draft = newDraft({ ...repeating('monthly', '2027-01-30'), dueDate: '2027-02-28' });
  const repeat = { ...draft.repeat, until: '2027-12-31' };
  expect(withRepeat(draft, repeat, { ...RUNNING, weekStart: 0 })).toEqual({ ...draft, repeat });
});

test.each([31, 30])('a monthly rule for day %i can start on 28 February', (nth) => {
  const monthDays = [{ nth, of: 'day' }];
  const { dueDate, repeat } = repeating('monthly', '2027-02-28');
  expect(withRepeat(newDraft({ dueDate }), { ...repeat, monthDays }, NEW)).toMatchObject({
    dueDate,
    repeat: { startDate: dueDate, monthDays },
  });
});

test.each([
  ['a new task goes to the next', NEW, '2027-01-14'],
  ['a running one stays in its week', RUNNING, '2027-01-07'],
])('from Friday to Thursday, %s', (_, context, dueDate) => {
  const draft = newDraft({ ...repeating('weekly', '2027-01-08'), dueTime: '07:00' });
  expect(withRepeat(draft, { ...draft.repeat, weekdays: [4] }, context)).toMatchObject({
    dueDate,
    dueTime: '07:00',
    repeat: { times: ['07:00'] },
  });
});

test('an undated task that is given a repeat starts on its first day from today', () => {
  const { repeat } = repeating('weekly', '2027-01-06', { weekdays: [1, 5] });
  expect(withRepeat(newDraft(), repeat, NEW)).toMatchObject({
    dueDate: '2027-01-08',
    reminders: [0],
  });
});

test.each([{ cycle: { on: 21, off: 7 } }, { interval: 2 }])(
  'a new rule of %j whose times have all passed today counts from tomorrow',
  (pace) => {
    const pattern = { freq: 'daily', times: ['07:00', '09:00'], ...pace };
    expect(withRepeat(newDraft(), pattern, NEW)).toMatchObject({
      slot: '2027-01-07T07:00',
      repeat: { startDate: '2027-01-07', cycleOffset: 0 },
    });
  },
);

describe('before a repeat is saved', () => {
  const LAST_WORKDAY = { freq: 'monthly', monthDays: [{ nth: -1, of: 'workday' }] };

  test.each([
    [{ freq: 'weekly' }, '2027-01-09', { weekdays: [6] }],
    [{ freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, '2027-01-11', { weekdays: [1, 2, 3, 4, 5] }],
    [LAST_WORKDAY, '2027-01-29', LAST_WORKDAY],
  ])('a due date of Saturday 9 January starts %j on %s', (pattern, dueDate, repeat) => {
    const draft = withRepeat(newDraft(), pattern, NEW);
    expect(withDate(draft, '2027-01-09', 'start')).toMatchObject({ dueDate, repeat });
  });

  test.each([
    ['03:00 11:00 19:00', '14:00', '06:00 14:00 22:00'],
    ['08:00 14:00 20:00', '20:00', '08:00 14:00 20:00'],
    ['08:00 14:00 20:00', '13:00', '08:00 13:00 20:00'],
  ])('%s with a due time of %s is %s', (times, dueTime, expected) => {
    const draft = withRepeat(newDraft(), { freq: 'daily', times: times.split(' ') }, NEW);
    expect(withTime(draft, dueTime, 'start')).toMatchObject({
      dueTime,
      repeat: { times: expected.split(' ') },
    });
  });
});
