import { binTask, restoreTask } from '@/services/tasks/binning';
import { completeTask, reopenTask } from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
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

  test.each([completeTask, binTask])('%p clears the snooze', async (action) => {
    const { app, task, ring, until } = await afterRing(TABLETS);
    await app.press(ring, 'snooze');
    await app.finish(action(app.core, task.id));
    expect(await until('2027-01-05T12:00')).toEqual([]);
  });

  test('a task with a snooze that has rung can be moved without leaving it on show', async () => {
    const { phone, app, task, ring, until } = await afterRing({
      ...TABLETS,
      occurrenceDate: '2027-01-04',
    });
    await app.press(ring, 'snooze');
    await until('2027-01-05T08:11');
    await app.finish(editTask(app.core, task.id, { occurrenceDate: '2027-01-05' }));
    expect(phone.shown.size).toBe(0);
  });

  test.each(['done', 'snooze'] as const)(
    '%s does nothing for an occurrence already done',
    async (button) => {
      const { app, task, ring, datesOf, until } = await afterRing(TABLETS);
      const { successor } = await completeTask(app.core, task.id);
      await editTask(app.core, successor.id, { repeat: null });
      await app.press(ring, button);
      expect(await datesOf('open')).toEqual(['2027-01-06']);
      expect(await until('2027-01-05T12:00')).toEqual([]);
    },
  );

  test('a Done delivered again does not undo a reopening or a restore', async () => {
    const reopened = await afterRing(TABLETS);
    await reopened.app.press(reopened.ring, 'done');
    await reopenTask(reopened.app.core, reopened.task.id);
    await reopened.app.press(reopened.ring, 'done');
    expect(await reopened.datesOf('done')).toEqual([]);

    const { app, task, ring, datesOf } = await afterRing(DENTIST);
    await binTask(app.core, task.id);
    await app.press(ring, 'done');
    await restoreTask(app.core, task.id);
    await app.press(ring, 'done');
    expect(await datesOf('done')).toEqual([]);
  });

  test("Done on February's rent pays January's, so February stays open", async () => {
    const { app, until, datesOf } = await afterRing({
      ...DENTIST,
      ...repeating('monthly', '2027-01-05'),
    });
    await app.press((await until('2027-02-05T09:00'))[0], 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([
      ['2027-01-05'],
      ['2027-02-05'],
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
