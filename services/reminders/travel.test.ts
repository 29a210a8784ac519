import { editTask } from '@/services/tasks/editing';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { DAY, HOUR } from '@/testing/phone/zoneRules';

describe.each(PLATFORMS)('%s', (platform) => {
  test('08:00 stays 08:00 after a flight', async () => {
    const { phone, app, add, ringsUntil } = await openPhone(platform);
    await add(TABLETS);
    phone.flyTo('America/New_York');
    await app.open();
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(['05 08:00', '06 08:00']);
  });

  test('a reminder that has rung does not ring again in the west, and is not listed', async () => {
    const { phone, app, add, until, ringsUntil, cameDue } = await openPhone(platform);
    const { id } = await add(TABLETS);
    await until('2027-01-05T08:30');
    await app.core.reminders.sync();
    app.kill();
    phone.flyTo('America/New_York');
    await app.open();
    await app.finish(editTask(app.core, id, { title: 'Pills' }));
    app.leave();
    expect(await ringsUntil('2027-01-05T12:00')).toEqual([]);
    await app.open();
    expect(await cameDue()).toEqual([]);
  });

  test('a reminder that a flight east jumps over keeps its old instant, and is listed', async () => {
    const { phone, app, add, until, ringsUntil, cameDue } = await openPhone(platform);
    await add(TABLETS);
    await until('2027-01-05T06:00');
    await app.core.reminders.sync();
    phone.flyTo('Asia/Kolkata');
    await app.core.reminders.sync();
    expect(await cameDue()).toEqual(['Tablets']);
    app.kill();
    await app.open();
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(['05 13:30', '06 08:00']);
  });

  test('a clock set back an hour does not ring a reminder twice', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone(platform);
    await add(TABLETS);
    app.kill();
    await until('2027-01-05T08:30');
    phone.epochMs -= HOUR;
    await app.open();
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(['06 08:00']);
  });

  test.each([true, false])(
    'a clock put right after being a week fast (app opened: %s)',
    async (isOpened) => {
      const { phone, app, add, ringsUntil } = await openPhone(platform);
      await add({ ...TABLETS, dueTime: '18:00' });
      app.kill();
      await phone.passTimeTo(phone.epochMs + 7 * DAY);
      if (isOpened) await app.open();
      app.leave();
      phone.epochMs -= 7 * DAY;
      await app.open();
      expect(await ringsUntil('2027-01-08T00:00')).toEqual(['05 18:00', '06 18:00', '07 18:00']);
    },
  );

  test('alarms that the phone has lost are not taken for ones that rang', async () => {
    const { phone, app, add, ringsUntil } = await openPhone(platform);
    await add(DENTIST);
    app.kill();
    phone.pending.clear();
    await app.open();
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 08:00']);
  });
});

test.each([
  ['ios', 'follows the local clock', '05 08:00'],
  ['android', 'keeps the old instant', '05 03:00'],
] as const)('until the app next runs, %s %s, and rings once', async (platform, _, time) => {
  const { phone, app, add, ringsUntil } = await openPhone(platform);
  await add(DENTIST);
  app.kill();
  phone.flyTo('America/New_York');
  const early = await ringsUntil('2027-01-05T05:00');
  await app.open();
  expect([...early, ...(await ringsUntil('2027-01-06T00:00'))]).toEqual([time]);
});

test('on iOS a reminder that rang across the border does not ring again at home', async () => {
  const { phone, app, add, ringsUntil } = await openPhone('ios');
  await add(TABLETS);
  app.kill();
  phone.flyTo('Europe/Paris');
  expect(await ringsUntil('2027-01-05T08:15')).toEqual(['05 08:00']);
  phone.flyTo('Europe/London');
  await app.open();
  expect(await ringsUntil('2027-01-07T00:00')).toEqual(['06 08:00']);
});

test.each([
  [0, '2027-01-05', '2027-01-06'],
  [1, '2027-01-06', '2027-01-05'],
])(
  'on Android, Done on ring %i, which came early in the west, ticks %s',
  async (index, done, open) => {
    const { phone, app, add, until, datesOf } = await openPhone('android');
    await add(TABLETS);
    app.kill();
    phone.flyTo('America/New_York');
    await app.press((await until('2027-01-06T04:00'))[index], 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([[done], [open]]);
  },
);
