import * as fc from 'fast-check';
import { attachmentsOf } from '@/data/attachments';
import { findTask, selectTasks } from '@/data/tasks';
import { reviseRule } from '@/domain/repeats/rule';
import { changesBetween, withDate, withDateOnce, withRepeat, withTime } from '@/domain/tasks/draft';
import { isActive } from '@/domain/tasks/task';
import { add, repeating } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';
import { binTask, restoreTask } from './binning';
import { completeTask, reopenTask, skipOccurrence, undoCompletion } from './completion';
import { editTask, loadTask, saveEdits } from './editing';

let core;
beforeEach(() => {
  core = createTestCore();
});

const tablets = (dueDate, more = {}) =>
  add(core, { title: 'Tablets', ...repeating('daily', dueDate), dueTime: '08:00', ...more });
const everything = () => selectTasks(core.db, 'ORDER BY dueDate');
const summary = async () =>
  (await everything()).map(
    (task) =>
      `${task.dueDate} ${task.deletedAt ? 'binned' : task.status}${task.repeat ? '' : ' once'}`,
  );

async function edit(id, change) {
  const { task, draft } = await loadTask(core, id);
  await editTask(core, id, changesBetween(draft, change(draft, task)));
}

test('the successor is the same task on the next date', async () => {
  const file = { fileName: 'dose.pdf', mime: 'application/pdf', sizeBytes: 3, localPath: 'a' };
  const task = await tablets('2027-01-05', {
    body: 'Two',
    color: 'teal',
    alertStyle: 'vibration',
    reminders: [5],
    attachments: [file],
  });
  const { successor } = await completeTask(core, task.id);
  const { title, body, color, alertStyle, reminderOffsetMin, manualOrder, seriesId, repeat } = task;
  expect(await findTask(core.db, successor.id)).toMatchObject({
    ...{ title, body, color, alertStyle, reminderOffsetMin, manualOrder, seriesId, repeat },
    dueDate: '2027-01-06',
    dueTime: '08:00',
    status: 'open',
  });
  expect(await attachmentsOf(core.db, successor.id)).toMatchObject([file]);
});

test.each([
  ['after today’s rang', '10:00', {}, '2027-01-04'],
  ['before today’s rang', '07:00', {}, '2027-01-03'],
  ['between today’s reminder and its due time', '07:45', { reminders: [30] }, '2027-01-04'],
  ['with tomorrow’s day-before reminder rung', '10:00', { reminders: [1440] }, '2027-01-04'],
  ['all-day, before its 09:00 reminder', '07:00', { dueTime: null }, '2027-01-03'],
  ['all-day with no reminder', '07:00', { dueTime: null, reminders: [] }, '2027-01-04'],
])('a late daily tick %s', async (_, time, fields, recorded) => {
  core.clock.set(`2027-01-04T${time}`);
  await completeTask(core, (await tablets('2026-11-20', fields)).id);
  const [done, next] = await everything();
  expect(done).toMatchObject({ dueDate: recorded, completedOn: '2027-01-04' });
  expect(Date.parse(next.dueDate) - Date.parse(recorded)).toBe(86_400_000);
});

test('a late tick after the rule has ended leaves no successor', async () => {
  const task = await add(core, {
    title: 'Course',
    ...repeating('daily', '2026-10-01', { until: '2026-10-07' }),
  });
  await completeTask(core, task.id);
  expect(await summary()).toEqual(['2026-10-07 done']);
  await reopenTask(core, task.id);
  expect(await summary()).toEqual(['2026-10-07 open']);
});

test('missed rent stays visible, and the 31st comes back', async () => {
  let task = await add(core, { title: 'Rent', ...repeating('monthly', '2026-10-31') });
  for (let month = 0; month < 5; month++) task = (await completeTask(core, task.id)).successor;
  expect((await everything()).map(({ dueDate }) => dueDate.slice(5))).toEqual([
    '10-31',
    '11-30',
    '12-31',
    '01-31',
    '02-28',
    '03-31',
  ]);
});

test('a double tap completes once', async () => {
  const { id } = await tablets('2027-01-04');
  await Promise.all([completeTask(core, id), completeTask(core, id)]);
  expect(await summary()).toEqual(['2027-01-04 done', '2027-01-05 open']);
});

test('quick successive ticks are each undone, back to the first date', async () => {
  const task = await tablets('2027-01-01');
  const first = await completeTask(core, task.id);
  const second = await completeTask(core, first.successor.id);
  await undoCompletion(core, second);
  await undoCompletion(core, first);
  expect(await everything()).toEqual([{ ...task, updatedAt: expect.any(String) }]);
});

test('reopening keeps an edited successor, and no longer repeats', async () => {
  const { id } = await tablets('2027-01-04');
  const { successor } = await completeTask(core, id);
  await editTask(core, successor.id, { body: 'Half a dose' });
  await reopenTask(core, id);
  expect(await summary()).toEqual(['2027-01-04 open once', '2027-01-05 open']);
  await completeTask(core, id);
  expect(await summary()).toEqual(['2027-01-04 done once', '2027-01-05 open']);
});

test('a task that has left one series can start and leave another', async () => {
  const { id, repeat } = await tablets('2027-01-04');
  for (let round = 0; round < 2; round++) {
    await editTask(core, id, { repeat });
    const { successor } = await completeTask(core, id);
    await editTask(core, successor.id, { body: 'edited' });
    await reopenTask(core, id);
  }
  expect(await summary()).toEqual(['2027-01-04 open once', '2027-01-05 open', '2027-01-05 open']);
});

test('reopening takes the rule back from a successor in the Bin', async () => {
  const { id } = await tablets('2027-01-04');
  const { successor } = await completeTask(core, id);
  await binTask(core, successor.id);
  await reopenTask(core, id);
  await restoreTask(core, successor.id);
  expect(await summary()).toEqual(['2027-01-04 open', '2027-01-05 open once']);
});

test('Undo after editing the done task keeps the edit', async () => {
  const { id } = await add(core, { title: 'Call', dueDate: '2027-01-04' });
  const completion = await completeTask(core, id);
  await edit(id, (draft) => withDate(draft, '2027-01-09'));
  await undoCompletion(core, completion);
  expect(await summary()).toEqual(['2027-01-09 open once']);
});

test('skipping moves on without counting as done, and stops at the last one', async () => {
  const { id } = await add(core, {
    title: 'Bins',
    ...repeating('weekly', '2027-01-05', { until: '2027-01-12' }),
  });
  await skipOccurrence(core, id);
  await expect(skipOccurrence(core, id)).rejects.toThrow('This is the last one');
  expect(await summary()).toEqual(['2027-01-12 open']);
});

test('"Only this time" leaves later dates and times alone', async () => {
  const { id } = await add(core, {
    title: 'Bins',
    ...repeating('weekly', '2027-01-05'),
    dueTime: '07:00',
  });
  await edit(id, (draft, task) => withDateOnce(withTime(draft, '18:00'), '2027-01-06', task));
  await completeTask(core, id);
  expect(await everything()).toMatchObject([
    { dueDate: '2027-01-06', dueTime: '18:00' },
    { dueDate: '2027-01-12', dueTime: '07:00' },
  ]);
});

test('skipping an overdue dose leaves today’s', async () => {
  await skipOccurrence(core, (await tablets('2027-01-03')).id);
  expect(await summary()).toEqual(['2027-01-04 open']);
});

test('a task moved past its next date and ticked on the day is on time', async () => {
  const { id } = await add(core, { title: 'Bins', ...repeating('weekly', '2027-01-04') });
  await edit(id, (draft, task) => withDateOnce(draft, '2027-01-13', task));
  core.clock.set('2027-01-13T10:00');
  await completeTask(core, id);
  expect(await summary()).toEqual(['2027-01-13 done', '2027-01-18 open']);
});

test('changing the rule keeps a move of one occurrence to itself', async () => {
  const { id } = await add(core, {
    title: 'Bins',
    ...repeating('weekly', '2027-01-05'),
    dueTime: '07:00',
  });
  await edit(id, (draft, task) => withDateOnce(withTime(draft, '20:00'), '2027-01-06', task));
  await edit(id, (draft) =>
    withRepeat(
      draft,
      reviseRule(draft.repeat, { ...draft.repeat, weekdays: [2, 5] }, draft.occurrenceDate, 1),
    ),
  );
  await completeTask(core, id);
  expect((await everything()).map((task) => `${task.dueDate} ${task.dueTime}`)).toEqual([
    '2027-01-06 20:00',
    '2027-01-08 07:00',
  ]);
});

test('an edit follows a series that was ticked while the editor was open', async () => {
  const task = await tablets('2027-01-04');
  await completeTask(core, task.id);
  await saveEdits(core, task, { dueTime: '09:30', occurrenceTime: '09:30' });
  expect((await everything()).map(({ dueTime }) => dueTime)).toEqual(['08:00', '09:30']);
});

test('"From now on" moves the series', async () => {
  const { id } = await add(core, {
    title: 'Bins',
    ...repeating('weekly', '2027-01-05', { interval: 2 }),
  });
  await edit(id, (draft) => withDate(draft, '2027-01-14'));
  await completeTask(core, id);
  expect(await summary()).toEqual(['2027-01-14 done', '2027-01-28 open']);
});

test('whatever is done to it, one series never runs twice', async () => {
  const actions = {
    complete: (id) => completeTask(core, id),
    reopen: (id) => reopenTask(core, id),
    bin: (id) => binTask(core, id),
    restore: (id) => restoreTask(core, id),
    edit: (id) => editTask(core, id, { body: 'changed' }),
  };
  const steps = fc.array(
    fc.tuple(fc.constantFrom('complete', ...Object.keys(actions)), fc.nat(), fc.nat(30)),
    { maxLength: 30, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (chosen) => {
      core = createTestCore();
      await tablets('2027-01-04');
      for (const [action, index, hours] of chosen) {
        const tasks = await everything();
        core.clock.epochMs += hours * 3_600_000;
        await actions[action](tasks[index % tasks.length].id);
        const carriers = (await everything()).filter(
          (task) => task.status === 'open' && task.repeat,
        );
        expect(carriers.filter(isActive).length).toBeLessThanOrEqual(1);
        // Open or in the Bin, the rule is always somewhere it can go on from.
        expect(carriers).toHaveLength(1);
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});
