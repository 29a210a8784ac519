import { withTime } from '@/domain/tasks/scheduleEdits';
import { completeTask } from '@/services/tasks/completion';
import { editTask, loadTask } from '@/services/tasks/editing';
import { loadAwayReminders } from '@/services/tasks/lists';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { dismissAwayReminders } from './overview';

describe.each(PLATFORMS)('%s', (platform) => {
  test('what a switched-off phone dropped is listed until it is done or dismissed', async () => {
    const { phone, app, add, until, cameDue } = await openPhone(platform);
    await add(TABLETS);
    await add(DENTIST);
    await add({ ...DENTIST, title: 'Later', dueDate: '2027-01-09' });
    app.kill();
    phone.switchOff();
    expect(await until('2027-01-06T12:00')).toEqual([]);
    phone.switchOn();
    await app.open();
    app.kill();
    await app.open();
    expect(await cameDue()).toEqual(['Tablets', 'Dentist']);
    await app.finish(completeTask(app.core, (await loadAwayReminders(app.core))[0].id));
    expect(await cameDue()).toEqual(['Dentist']);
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
    const { app, add, until, cameDue } = await openPhone(platform);
    for (let count = 0; count < 8; count++) await add(TABLETS);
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
