import { findTasks } from '@/data/search';
import { withTime } from '@/domain/tasks/scheduleEdits';
import { undoRevisions } from '@/services/tasks/acting';
import { completeAll, completeTask, skipAll } from '@/services/tasks/completion';
import { editTask, loadTask } from '@/services/tasks/editing';
import { loadAwayReminders, loadTaskList } from '@/services/tasks/lists';
import { ALTERNATE_DAYS, DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { repeating } from '@/testing/sampleTasks';
import { dismissAwayReminders } from './overview';

describe.each(PLATFORMS)('%s', (platform) => {
  test('what a switched-off phone dropped is listed until it is done or dismissed', async () => {
    const { phone, app, add, until, cameDue } = await openPhone(platform);
    await add(TABLETS);
    await add({ ...DENTIST, dueTime: '09:00' });
    await add({ ...DENTIST, title: 'Later', dueDate: '2027-01-09' });
    app.kill();
    phone.switchOff();
    expect(await until('2027-01-06T12:00')).toEqual([]);
    await phone.switchOn();
    await app.open();
    app.kill();
    await app.open();
    expect(await cameDue()).toEqual(['Tablets', 'Dentist', 'Tablets']);
    await app.finish(completeTask(app.core, (await loadAwayReminders(app.core))[0].id));
    expect(await cameDue()).toEqual(['Dentist', 'Tablets']);
    await dismissAwayReminders(app.core);
    await app.open();
    expect(await cameDue()).toEqual([]);
  });

  test.each(['once', 'onward'] as const)('one that is moved %s leaves the list', async (scope) => {
    const { app, add, until, cameDue } = await openPhone(platform);
    const { id } = await add(TABLETS);
    app.kill();
    await until('2027-01-05T12:00');
    await app.open();
    expect(await cameDue()).toEqual(['Tablets']);
    const { draft } = await loadTask(app.core, id);
    await app.finish(editTask(app.core, id, withTime(draft, '18:00', scope)));
    expect(await cameDue()).toEqual([]);
  });

  async function backAfter(wallClock) {
    const tools = await openPhone(platform);
    await tools.add(TABLETS);
    await tools.add(DENTIST);
    tools.app.kill();
    await tools.until(wallClock);
    await tools.app.open();
    return { ...tools, ids: (await loadAwayReminders(tools.app.core)).map(({ id }) => id) };
  }

  test('every dose of the days away is listed, and all can be ticked at once and put back', async () => {
    const { run, ids, cameDue, datesOf } = await backAfter('2027-01-07T12:00');
    const revisions = await run(completeAll, ids);
    expect(await cameDue()).toEqual([]);
    expect(await datesOf('done')).toEqual(['2027-01-05', '2027-01-05', '2027-01-06', '2027-01-07']);
    expect(await run(completeAll, ids)).toEqual([]);
    await run(undoRevisions, revisions);
    expect([(await cameDue()).length, await datesOf('done')]).toEqual([4, []]);
  });

  test('skipping them all leaves the next dose to ring', async () => {
    const { phone, run, ids, cameDue, datesOf, ringsUntil } = await backAfter('2027-01-11T12:00');
    await run(skipAll, ids);
    expect([await cameDue(), await datesOf('done'), phone.shown.size]).toEqual([[], [], 0]);
    expect(await ringsUntil('2027-01-12T12:00')).toEqual(['12 08:00']);
  });

  test('a skipped task with no repeat is still under All, and found by Search', async () => {
    const { app, run, ids } = await backAfter('2027-01-07T12:00');
    await run(skipAll, ids);
    const all = await run(loadTaskList, { filter: 'all', sort: 'due', limit: 10 });
    expect(all.map(({ title, status }) => `${title} ${status}`)).toEqual([
      'Tablets open',
      'Dentist skipped',
    ]);
    expect(await findTasks(app.driver, ['dent'], 10, app.core.clock.now())).toEqual([all[1]]);
  });

  test('doses missed over 30 days ago are left to History, and what is overdue is not', async () => {
    const { app } = await backAfter('2027-06-30T12:00');
    const dates = (await loadAwayReminders(app.core)).map(({ dueDate }) => dueDate);
    expect([dates.length, ...dates.slice(-2)]).toEqual([32, '2027-05-31', '2027-01-05']);
  });

  test("after Done on a chain, the next one's early reminder that had passed is not listed", async () => {
    const { app, add, until, cameDue } = await openPhone(platform);
    const chain = repeating('daily', '2027-01-05', { fromCompletion: true });
    await add({ ...TABLETS, ...chain, reminders: [1440, 0] });
    app.kill();
    await app.press((await until('2027-01-05T12:00'))[0], 'done');
    await app.open();
    expect(await cameDue()).toEqual([]);
  });

  test('a sync in the background does not count as having seen them', async () => {
    const { app, add, until, cameDue } = await openPhone(platform);
    await add(DENTIST);
    app.leave();
    await until('2027-01-05T12:00');
    await app.core.reminders.sync();
    await app.open();
    expect(await cameDue()).toEqual(['Dentist']);
  });

  test('one that rang in front, or was saved already past, is not listed', async () => {
    const { app, add, until, cameDue } = await openPhone(platform);
    await add(DENTIST);
    await until('2027-01-05T12:00');
    await add({ ...DENTIST, dueTime: '11:00' });
    app.leave();
    await app.open();
    expect(await cameDue()).toEqual([]);
  });

  test('one that was left out for the limit is listed', async () => {
    const { app, add, until, cameDue } = await openPhone(platform, { runsTasks: false });
    for (let count = 0; count < 16; count++) await add(ALTERNATE_DAYS);
    await add({ ...DENTIST, dueDate: '2027-02-02' });
    app.kill();
    expect((await until('2027-02-03T00:00')).map((ring) => ring.title)).not.toContain('Dentist');
    await app.open();
    expect(await cameDue()).toContain('Dentist');
  });

  test('a snooze that could not be armed is listed', async () => {
    const { app, add, until, cameDue } = await openPhone(platform);
    await add(DENTIST);
    const [ring] = await until('2027-01-05T08:01');
    await app.core.reminders.sync();
    app.core.changes.subscribe(['tasks'], () => app.kill());
    await app.press(ring, 'snooze');
    expect(await until('2027-01-05T12:00')).toEqual([]);
    await app.open();
    expect(await cameDue()).toEqual(['Dentist']);
  });
});
