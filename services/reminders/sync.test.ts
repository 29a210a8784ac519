import { readAlarms } from '@/data/alarms';
import { everyHours } from '@/domain/repeats/times';
import { withTime } from '@/domain/tasks/scheduleEdits';
import { emptyBin } from '@/services/bin';
import { binNote } from '@/services/notes/binning';
import { saveNote } from '@/services/notes/editing';
import { changeSettings } from '@/services/settings';
import { undoChange } from '@/services/tasks/acting';
import { deleteSeriesOf, deleteTask } from '@/services/tasks/binning';
import { completeTask, reopenTask } from '@/services/tasks/completion';
import { editTask, loadTask } from '@/services/tasks/editing';
import { changesAnAlarm } from '@/testing/phone/fakeNotifications';
import { ALTERNATE_DAYS, DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { add, repeating } from '@/testing/sampleTasks';

const failing = (failingName) => (name) => {
  if (name === failingName) throw new Error('Refused');
};

describe.each(PLATFORMS)('%s', (platform) => {
  test.each([
    ['a repeating task', TABLETS],
    ['a single task', DENTIST],
  ])('ticking %s that has rung takes it off show, and touches no alarm', async (_, fields) => {
    const { phone, app, add, until } = await openPhone(platform);
    const { id } = await add(fields);
    await until('2027-01-05T08:05');
    const calls = [];
    app.onLibraryCall = (name, argument) => {
      if (changesAnAlarm(name, argument)) calls.push(name);
    };
    await app.finish(completeTask(app.core, id));
    expect(phone.shown.size).toBe(0);
    expect(calls).toEqual(['dismissNotificationAsync']);
  });

  test('a change that cannot alter an alarm starts no sync', async () => {
    const { app, add, run } = await openPhone(platform);
    const { id } = await add(TABLETS);
    app.onLibraryCall = jest.fn();
    await run(editTask, id, { color: 'red', body: 'With food' });
    await run(changeSettings, { theme: 'dark', taskSort: 'color', weekStart: 0 });
    const content = { type: 'doc', content: [{ type: 'paragraph' }] };
    await run(
      saveNote,
      { id: 'a', title: 'Ideas', typeface: 'inter', pinned: false, content },
      true,
    );
    await run(binNote, 'a');
    await run(emptyBin);
    expect(app.onLibraryCall).not.toHaveBeenCalled();
  });

  test('Undo arms the reminder again', async () => {
    const { app, add, ringsUntil } = await openPhone(platform);
    const completing = completeTask(app.core, (await add(DENTIST)).id);
    await app.finish(completing);
    await app.finish(undoChange(app.core, await completing));
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 08:00']);
  });

  test('the default alert style re-arms only the tasks that use it', async () => {
    const { app, add, until } = await openPhone(platform);
    await add(DENTIST);
    await add({ ...DENTIST, dueTime: '09:00', alertStyle: 'both' });
    await app.finish(changeSettings(app.core, { defaultAlert: 'vibration' }));
    expect((await until('2027-01-06T00:00')).map((ring) => ring.sounds)).toEqual([false, true]);
  });

  test('changes made during a slow sync are not undone by it', async () => {
    const { phone, app } = await openPhone(platform);
    let release;
    const reached = new Promise((resolve) => {
      const held = new Promise((go) => (release = go));
      app.onLibraryCall = () => (resolve(null), held);
    });
    const { id } = await add(app.core, TABLETS);
    await reached;
    await deleteSeriesOf(app.core, id);
    await add(app.core, DENTIST);
    release();
    await app.finish();
    expect(phone.alarms.map(({ content }) => content.title)).toEqual(['Dentist']);
  });

  test('a kill at any step of a sync is made good by the next start', async () => {
    for (let steps = 0; steps < 28; steps++) {
      const { app, add, ringsUntil } = await openPhone(platform);
      await add({ ...DENTIST, dueDate: '2027-01-06' });
      const { id } = await add({
        ...TABLETS,
        ...repeating('daily', '2027-01-05', { until: '2027-01-06' }),
      });
      await editTask(app.core, id, withTime((await loadTask(app.core, id)).draft, '07:00'));
      app.killAfter(steps);
      await app.finish();
      await app.open();
      expect(await ringsUntil('2027-01-09T00:00')).toEqual(['05 07:00', '06 07:00', '06 08:00']);
    }
  });

  test('an alarm cancelled just before a kill is not taken for one that rang', async () => {
    const { app, add, ringsUntil } = await openPhone(platform);
    await add({ ...DENTIST, dueDate: '2027-01-06' });
    const { id } = await add(DENTIST);
    app.onLibraryCall = (name) => name.startsWith('cancel') && app.killAfter(0);
    await app.finish(completeTask(app.core, id));
    expect(app.core).toBeNull();
    app.onLibraryCall = () => {};
    await app.open();
    await app.finish(reopenTask(app.core, id));
    expect(await ringsUntil('2027-01-09T00:00')).toEqual(['05 08:00', '06 08:00']);
  });

  test('a sync leaves an alarm that is due and not yet delivered', async () => {
    const { phone, app, add, until } = await openPhone(platform);
    const { id } = await add(DENTIST);
    phone.epochMs = Date.UTC(2027, 0, 5, 8, 0, 20);
    await app.finish(editTask(app.core, id, { title: 'Hygienist' }));
    app.kill();
    await app.open();
    expect(await until('2027-01-05T08:01')).toHaveLength(1);
  });

  test('a reminder saved in its last second still rings', async () => {
    const { phone, add, ringsUntil } = await openPhone(platform);
    phone.epochMs = Date.UTC(2027, 0, 5, 7, 59, 59, 900);
    await add(DENTIST);
    expect(await ringsUntil('2027-01-05T09:00')).toEqual(['05 08:00']);
  });

  test('a reminder that rings while a start is arming it does not ring again', async () => {
    const { phone, app, add, until } = await openPhone(platform);
    await add(DENTIST);
    app.kill();
    phone.epochMs = Date.UTC(2027, 0, 5, 7, 59, 59);
    let listings = 0;
    app.onLibraryCall = (name) =>
      name === 'getAllScheduledNotificationsAsync' && ++listings === 2
        ? until('2027-01-05T08:00')
        : undefined;
    await app.open();
    expect([phone.shown.size, phone.alarms.length]).toEqual([1, 0]);
  });

  test.each([
    ['arm', 'scheduleNotificationAsync'],
    ['cancel', 'cancelScheduledNotificationAsync'],
  ])('a failure to %s is shown, and put right by the next sync', async (_, call) => {
    const { app, add, ringsUntil } = await openPhone(platform);
    const { id } = await add(DENTIST);
    app.onLibraryCall = failing(call);
    await add({ ...DENTIST, dueTime: '09:00' });
    await app.finish(deleteTask(app.core, id));
    expect(app.core.reminders.health().failure).toMatch(
      /^Some reminders couldn't be set. .*“Refused”/,
    );
    expect(app.logFile.text).toMatch(/^2027-01-04 10:00 Some reminders couldn't be set/);
    app.onLibraryCall = () => {};
    await app.core.reminders.sync();
    expect(app.core.reminders.health().failure).toBeNull();
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 09:00']);
  });

  test('a phone that will not say what it shows is armed all the same', async () => {
    const { app, add } = await openPhone(platform);
    app.onLibraryCall = failing('getPresentedNotificationsAsync');
    await add(DENTIST);
    expect(app.phone.alarms).toHaveLength(1);
  });

  test.each(['scheduleNotificationAsync', 'getAllScheduledNotificationsAsync'])(
    'a start after a force-stop arms everything, even if %s fails at first',
    async (call) => {
      const { phone, app, add, ringsUntil } = await openPhone(platform);
      await add(DENTIST);
      app.kill();
      phone.forceStop();
      app.onLibraryCall = failing(call);
      await app.open();
      app.onLibraryCall = () => {};
      await app.core.reminders.sync();
      expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 08:00']);
    },
  );

  test('the rings of a task left unticked for months do not pile up', async () => {
    const { phone, app, add } = await openPhone(platform);
    await add({ ...TABLETS, title: 'Daily' });
    await add(ALTERNATE_DAYS);
    await add(DENTIST);
    for (let day = 1; day <= 91; day++) {
      await phone.passTimeTo(Date.UTC(2027, 0, 4 + day, 10));
      await app.core.reminders.sync();
    }
    const titles = [...phone.shown.values()].map((ring) => ring.title);
    expect(titles.sort()).toEqual(['Daily', 'Dentist', 'Tablets', 'Tablets']);
    expect((await readAlarms(app.driver)).length).toBeLessThan(70);
  });

  test('nor do those of tasks with many times a day', async () => {
    const { phone, app, add } = await openPhone(platform);
    const pattern = { times: everyHours(2, '12:00'), until: '2027-02-01' };
    for (const title of ['Drops', 'Water'])
      await add({ title, ...repeating('daily', '2027-01-04', pattern), dueTime: '12:00' });
    for (let day = 1; day <= 3; day++) {
      await phone.passTimeTo(Date.UTC(2027, 0, 4 + day, 11));
      await app.core.reminders.sync();
    }
    expect(phone.shown.size).toBe(24);
  });
});
