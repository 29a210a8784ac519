import { withTime } from '@/domain/tasks/scheduleEdits';
import { deleteTask, restoreTask } from '@/services/tasks/binning';
import { completeTask, reopenTask, skipTask } from '@/services/tasks/completion';
import { editTask, loadTask } from '@/services/tasks/editing';
import { TAP } from '@/testing/phone/fakeNotifications';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { repeating } from '@/testing/sampleTasks';

const STATES = {
  'in front': () => {},
  'in the background': (app) => app.leave(),
  killed: (app) => app.kill(),
};

describe.each(PLATFORMS)('%s', (platform) => {
  async function afterRing(fields, state = 'in front') {
    const tools = await openPhone(platform);
    const task = await tools.add(fields);
    STATES[state](tools.app);
    const [ring] = await tools.until('2027-01-05T08:01');
    return { ...tools, task, ring };
  }

  describe.each(Object.keys(STATES))('with the app %s', (state) => {
    test('a tap opens the task', async () => {
      const { app, task, ring } = await afterRing(TABLETS, state);
      await app.press(ring, TAP);
      expect(app.outcomes).toEqual([{ kind: 'open', taskId: task.id }]);
    });

    test('Done ticks once, however often it is delivered', async () => {
      const { phone, app, ring, datesOf, ringsUntil } = await afterRing(TABLETS, state);
      await app.press(ring, 'done');
      await app.press(ring, 'done');
      await app.open();
      expect([await datesOf('done'), await datesOf('open')]).toEqual([
        ['2027-01-05'],
        ['2027-01-06'],
      ]);
      expect(phone.shown.size).toBe(0);
      expect(await ringsUntil('2027-01-06T12:00')).toEqual(['06 08:00']);
    });

    test('Snooze rings once in ten minutes, through a second delivery and a restart', async () => {
      const { phone, app, ring, until, ringsUntil } = await afterRing(DENTIST, state);
      await app.press(ring, 'snooze');
      expect(phone.shown.size).toBe(0);
      await until('2027-01-05T08:05');
      await app.press(ring, 'snooze');
      app.kill();
      phone.forceStop();
      await app.open();
      expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 08:11']);
    });
  });

  test('a snooze can be snoozed, and then done', async () => {
    const { app, ring, until, datesOf } = await afterRing(TABLETS);
    await app.press(ring, 'snooze');
    await app.press((await until('2027-01-05T08:11'))[0], 'snooze');
    await app.press((await until('2027-01-05T08:21'))[0], 'done');
    expect(await datesOf('done')).toEqual(['2027-01-05']);
  });

  test.each([completeTask, deleteTask])('%p clears the snooze', async (action) => {
    const { app, task, ring, until } = await afterRing(TABLETS);
    await app.press(ring, 'snooze');
    await app.finish(action(app.core, task.id));
    expect(await until('2027-01-05T12:00')).toEqual([]);
  });

  test('a task with a snooze that has rung can be moved without leaving it on show', async () => {
    const { phone, app, task, ring, until } = await afterRing(TABLETS);
    await app.press(ring, 'snooze');
    await until('2027-01-05T08:11');
    await app.finish(editTask(app.core, task.id, { dueTime: '18:00' }));
    expect(phone.shown.size).toBe(0);
  });

  test.each([
    ['done', completeTask],
    ['snooze', completeTask],
    ['done', skipTask],
    ['snooze', skipTask],
  ] as const)('%s does nothing after %p', async (button, settle) => {
    const { app, task, ring, datesOf, until } = await afterRing(TABLETS);
    await app.finish(settle(app.core, task.id));
    await app.press(ring, button);
    expect(app.outcomes).toEqual([{ kind: 'nothing' }]);
    expect(await datesOf('open')).toEqual(['2027-01-06']);
    expect(await until('2027-01-05T12:00')).toEqual([]);
  });

  test('Done on a notification from weeks ago ticks that day', async () => {
    const { app, ring, until, datesOf } = await afterRing(TABLETS, 'killed');
    await until('2027-01-25T08:05');
    await app.press(ring, 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([
      ['2027-01-05'],
      ['2027-01-25'],
    ]);
  });

  test('a snooze outlasts giving the task a repeat', async () => {
    const { app, task, ring, ringsUntil } = await afterRing(DENTIST);
    await app.press(ring, 'snooze');
    await app.finish(
      editTask(app.core, task.id, { repeat: { ...TABLETS.repeat, times: ['08:00'] } }),
    );
    expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 08:11', '06 08:00']);
  });

  test('a missed one can be snoozed, and rings under its own date', async () => {
    const { app, ring, until } = await afterRing(TABLETS, 'killed');
    await until('2027-01-15T09:00');
    await app.press(ring, 'snooze');
    expect(await until('2027-01-15T12:00')).toMatchObject([{ body: 'Due Tue 5 Jan at 08:00' }]);
  });

  test('the evening before, Done ticks this week’s and not last week’s', async () => {
    const { app, until, datesOf } = await afterRing({
      ...TABLETS,
      ...repeating('weekly', '2027-01-05'),
      reminders: [720],
    });
    await app.press((await until('2027-01-11T20:05'))[0], 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([
      ['2027-01-12'],
      ['2027-01-05'],
    ]);
  });

  test('Done finds its occurrence after the series has moved to another time', async () => {
    const { app, task, ring, datesOf, ringsUntil } = await afterRing(TABLETS);
    const { draft } = await loadTask(app.core, task.id);
    await app.finish(editTask(app.core, task.id, withTime(draft, '09:00')));
    await app.press(ring, 'done');
    expect(await datesOf('done')).toEqual(['2027-01-05']);
    expect(await ringsUntil('2027-01-06T12:00')).toEqual(['06 09:00']);
  });

  test('a Done delivered again does not undo a reopening or a restore', async () => {
    const reopened = await afterRing(TABLETS);
    await reopened.app.press(reopened.ring, 'done');
    await reopenTask(reopened.app.core, reopened.task.id);
    await reopened.app.press(reopened.ring, 'done');
    expect(await reopened.datesOf('done')).toEqual([]);

    const { app, task, ring, datesOf } = await afterRing(DENTIST);
    await deleteTask(app.core, task.id);
    await app.press(ring, 'done');
    await restoreTask(app.core, task.seriesId);
    await app.press(ring, 'done');
    expect(await datesOf('done')).toEqual([]);
  });

  test("Done on February's rent pays February's, so January's stays open", async () => {
    const { app, until, datesOf } = await afterRing({
      ...DENTIST,
      ...repeating('monthly', '2027-01-05'),
    });
    await app.press((await until('2027-02-05T09:00'))[0], 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([
      ['2027-02-05'],
      ['2027-01-05'],
    ]);
  });
});

test('on Android the buttons do not open the app, and on iOS they do', async () => {
  const opened = [];
  for (const platform of ['android', 'ios'] as const) {
    const { app, add, until } = await openPhone(platform);
    await add(DENTIST);
    app.kill();
    await app.press((await until('2027-01-05T08:01'))[0], 'done');
    opened.push(app.isInFront);
  }
  expect(opened).toEqual([false, true]);
});
