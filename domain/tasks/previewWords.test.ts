// It is 10:00 on Monday 4 January 2027 unless a test says otherwise.
import { completeTask, skipTask } from '@/services/tasks/completion';
import { loadTask } from '@/services/tasks/editing';
import { repeating } from '@/testing/sampleTasks';
import { userWith } from '@/testing/user';
import { previewEdit } from './applyEdit';
import { withRepeat, withTime } from './scheduleEdits';
import {
  lastInWords,
  nextDatesInWords,
  placementInWords,
  replacementInWords,
} from './previewWords';

const tablets = (pattern = {}) =>
  userWith(
    'tablets 08:00',
    repeating('daily', '2027-01-04', { times: ['08:00', '14:00', '20:00'], ...pattern }),
  );

const ferns = (pattern = {}, date = '2027-01-04') =>
  userWith('ferns', repeating('daily', date, { interval: 5, fromCompletion: true, ...pattern }));

/** What the editor of one occurrence says after `change`. */
async function editorAt({ core, find }, due, change = (draft, _context) => draft) {
  const now = core.clock.now();
  const { task, draft, located } = await loadTask(core, (await find(due)).id);
  const edited = change(draft, { now, weekStart: 1, isRunning: true });
  const preview = previewEdit(located, edited, now);
  return {
    next: nextDatesInWords(preview, now).replace(/\s/g, ' '),
    last: lastInWords(preview, now),
    placement: placementInWords(task, edited, preview, now),
    replacement: replacementInWords(located, preview, now),
  };
}

test('a course gives its next times and its last, which alone is called the last', async () => {
  const user = await tablets({ course: { count: 5, unit: 'time' } });
  expect(await editorAt(user, '01-04 08:00')).toEqual({
    next: 'Then 4 Jan 14:00, 4 Jan 20:00, 5 Jan 08:00',
    last: 'Last on Tue 5 Jan 14:00',
  });
  expect(await editorAt(user, '01-05 14:00')).toEqual({ next: 'This is the last one' });
  await user.act(skipTask, '01-05 14:00');
  expect((await editorAt(user, '01-05 08:00')).next).toBe('None is due after this one');
});

describe('counted from completion', () => {
  test.each([
    [{}, 'Then 9 Jan, 14 Jan, 19 Jan, if each is done on time'],
    [{ course: { count: 2, unit: 'time' } }, 'Then 9 Jan, if each is done on time'],
    [{ course: { count: 1, unit: 'time' } }, 'This is the last one'],
    [{ until: '2027-01-14' }, 'Then 9 Jan, 14 Jan, if each is done on time'],
    [{ until: '2027-01-08' }, 'None follows, if done on time'],
  ])('%j', async (pattern, next) => {
    expect(await editorAt(await ferns(pattern), '01-04')).toEqual({ next });
  });

  test('an overdue one counts from today', async () => {
    const user = await ferns();
    user.at('01-07 10:00');
    expect((await editorAt(user, '01-04')).next).toBe(
      'Then 12 Jan, 17 Jan, 22 Jan, if done today and then on time',
    );
  });

  test('one that was done long before its day is followed by an earlier date', async () => {
    const user = await ferns({}, '2027-01-30');
    await user.act(completeTask, '01-30');
    expect((await editorAt(user, '01-30')).next).toBe(
      'Then 9 Jan, 14 Jan, 19 Jan, if each is done on time',
    );
  });
});

describe('an occurrence that does not go where the editor shows', () => {
  const times =
    (...kept) =>
    (draft, context) =>
      withRepeat(draft, { ...draft.repeat, times: kept }, context);
  const moved = (time) => (draft) => withTime(draft, time);

  test.each([
    ['14:00', moved('15:00'), undefined],
    ['14:00', moved('09:00'), 'Mon 4 Jan 09:00 has passed, so this one stays on Mon 4 Jan 14:00.'],
    ['08:00', times('14:00', '20:00'), 'This one is already due, so it stays on Mon 4 Jan 08:00.'],
    ['14:00', times('08:00', '20:00'), 'Mon 4 Jan 14:00 is taken out of the repeat.'],
  ])('case %#, from %s', async (time, change, words) => {
    expect((await editorAt(await tablets(), `01-04 ${time}`, change)).placement).toBe(words);
  });

  test('one that is done stays when its time is taken out', async () => {
    const user = await tablets();
    await user.act(completeTask, '01-04 14:00');
    expect((await editorAt(user, '01-04 14:00', times('08:00', '20:00'))).placement).toBe(
      'This one is done, so it stays on Mon 4 Jan 14:00.',
    );
  });
});

test('a new rule says that it replaces one set for later, and a new end does not', async () => {
  const user = await tablets();
  await user.setRule('01-11 08:00', { times: ['08:00', '20:00'] });
  const after = async (change) => (await editorAt(user, '01-04 14:00', change)).replacement;
  expect(await after((draft) => withTime(draft, '15:00'))).toBe(
    'This replaces the change that was set from Mon 11 Jan.',
  );
  const until = '2027-02-01';
  expect(
    await after((draft, context) => withRepeat(draft, { ...draft.repeat, until }, context)),
  ).toBeUndefined();
});
