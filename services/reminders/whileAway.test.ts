import { completeTask } from '@/services/tasks/completion';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { dismissMissedReminders } from './overview';

describe.each(PLATFORMS)('%s', (platform) => {
  test('what a switched-off phone dropped is listed until it is done or dismissed', async () => {
    const { phone, app, add, until, missed } = await openPhone(platform);
    const tablets = await add(TABLETS);
    await add(DENTIST);
    await add({ ...DENTIST, title: 'Later', dueDate: '2027-01-09' });
    app.kill();
    phone.switchOff();
    expect(await until('2027-01-06T12:00')).toEqual([]);
    phone.switchOn();
    await app.open();
    app.kill();
    await app.open();
    expect(await missed()).toEqual(['Tablets', 'Dentist']);
    await app.finish(completeTask(app.core, tablets.id));
    expect(await missed()).toEqual(['Dentist']);
    await dismissMissedReminders(app.core);
    await app.open();
    expect(await missed()).toEqual([]);
  });

  test('a sync in the background does not count as having seen them', async () => {
    const { app, add, until, missed } = await openPhone(platform);
    await add(DENTIST);
    app.leave();
    await until('2027-01-05T12:00');
    await app.core.reminders.sync();
    await app.open();
    expect(await missed()).toEqual(['Dentist']);
  });

  test('one that rang in front, or was saved already past, is not listed', async () => {
    const { app, add, until, missed } = await openPhone(platform);
    await add(DENTIST);
    await until('2027-01-05T12:00');
    await add({ ...DENTIST, dueTime: '11:00' });
    app.leave();
    await app.open();
    expect(await missed()).toEqual([]);
  });

  test('one that was left out for the limit is listed', async () => {
    const { app, add, until, missed } = await openPhone(platform);
    for (let count = 0; count < 8; count++) await add(TABLETS);
    await add({ ...DENTIST, dueDate: '2027-02-02' });
    app.kill();
    expect((await until('2027-02-03T00:00')).map((ring) => ring.title)).not.toContain('Dentist');
    await app.open();
    expect(await missed()).toContain('Dentist');
  });

  test('a snooze that could not be armed is listed', async () => {
    const { app, add, until, missed } = await openPhone(platform);
    await add(DENTIST);
    const [ring] = await until('2027-01-05T08:01');
    await app.core.reminders.sync();
    app.core.changes.subscribe(['tasks'], () => app.kill());
    await app.press(ring, 'snooze');
    expect(await until('2027-01-05T12:00')).toEqual([]);
    await app.open();
    expect(await missed()).toEqual(['Dentist']);
  });
});
