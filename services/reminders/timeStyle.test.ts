import { changesAnAlarm } from '@/testing/phone/fakeNotifications';
import { ALTERNATE_DAYS, DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { isNotice } from '@/testing/phone/ringText';
import { repeating } from '@/testing/sampleTasks';

const EVENING = { ...DENTIST, dueTime: '19:30' };
const heard = (rings) => rings.map(({ title, body }) => `${title}: ${body}`);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('single, standing and snoozed reminders are worded in 12-hour style', async () => {
    const { app, add, until } = await openPhone(platform, { timeStyle: '12-hour' });
    await add(TABLETS);
    await add(EVENING);
    await add({ title: 'Bins', ...repeating('weekly', '2027-01-05'), dueTime: '00:05' });
    await add({ title: 'Rent', ...repeating('monthly', '2027-01-05'), dueTime: '12:00' });
    app.kill();
    const rings = await until('2027-01-05T19:31');
    await app.press(rings.at(-1), 'snooze');
    expect(heard([...rings, ...(await until('2027-01-05T23:00'))])).toEqual([
      'Bins: Due Tuesday at 12:05\u00a0am',
      'Tablets: Due daily at 8:00\u00a0am',
      'Rent: Due on the 5th at 12:00\u00a0pm',
      'Dentist: Due Tue 5 Jan at 7:30\u00a0pm',
      'Dentist: Due Tue 5 Jan at 7:30\u00a0pm',
    ]);
  });

  test('so are the notice, and those that are armed with no screen', async () => {
    const { app, add, until } = await openPhone(platform, { timeStyle: '12-hour' });
    await add({ ...ALTERNATE_DAYS, dueTime: '20:00' });
    app.kill();
    const rings = await until('2027-07-01T00:00');
    expect(rings.length).toBeGreaterThan(30);
    expect(rings.some(isNotice)).toBe(platform === 'ios');
    expect(rings.filter(({ body }) => !body.includes(' at 8:00\u00a0pm'))).toEqual([]);
  });

  test('a change of style rewords what is to come, and each rings once', async () => {
    const { phone, app, add, until } = await openPhone(platform);
    await add(TABLETS);
    await add(EVENING);
    await add({ ...DENTIST, title: 'Call', dueTime: '08:01' });
    const rings = await until('2027-01-05T08:01');
    app.leave();
    await phone.setTimeStyle('12-hour');
    await app.open();
    expect(phone.shown.size).toBe(2);
    rings.push(...(await until('2027-01-06T07:59')));
    app.kill();
    await phone.setTimeStyle('24-hour');
    await app.open();
    expect(heard([...rings, ...(await until('2027-01-06T23:00'))])).toEqual([
      'Tablets: Due daily at 08:00',
      'Call: Due Tue 5 Jan at 08:01',
      'Dentist: Due Tue 5 Jan at 7:30\u00a0pm',
      'Tablets: Due daily at 08:00',
    ]);
  });

  test('the next sync after that touches no alarm', async () => {
    const { phone, app, add } = await openPhone(platform);
    await add(TABLETS);
    await add(EVENING);
    const calls = [];
    app.onLibraryCall = (...call) => void (changesAnAlarm(...call) && calls.push(call[0]));
    phone.timeStyle = '12-hour';
    await app.open();
    await app.open();
    expect(calls).toEqual(['scheduleNotificationAsync', 'scheduleNotificationAsync']);
  });

  test('a kill at any step of the rewording loses and doubles nothing', async () => {
    for (let steps = 0, wasKilled = true; wasKilled; steps++) {
      const { phone, app, add, ringsUntil } = await openPhone(platform);
      await add(TABLETS);
      await add(EVENING);
      phone.timeStyle = '12-hour';
      app.killAfter(steps);
      await app.open();
      wasKilled = !app.core;
      expect(await ringsUntil('2027-01-05T12:00')).toEqual(['05 08:00']);
      await app.open();
      expect(phone.alarms.map(({ content }) => content.body).sort()).toEqual([
        'Due Tue 5 Jan at 7:30\u00a0pm',
        'Due daily at 8:00\u00a0am',
      ]);
      expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 19:30', '06 08:00']);
    }
  });
});

test('Android rewords them with the app closed, and lets a ring that is late come first', async () => {
  const { phone, app, add, until } = await openPhone('android', { allowsExact: false });
  await add(TABLETS);
  await add({ ...DENTIST, dueTime: '08:10' });
  await add({ ...EVENING, title: 'Gym' });
  app.kill();
  expect(await until('2027-01-05T08:30')).toEqual([]);
  await phone.setTimeStyle('12-hour');
  expect(heard(await until('2027-01-06T12:00'))).toEqual([
    'Tablets: Due daily at 08:00',
    'Dentist: Due Tue 5 Jan at 08:10',
    'Gym: Due Tue 5 Jan at 7:30\u00a0pm',
    'Tablets: Due daily at 8:00\u00a0am',
  ]);
});
