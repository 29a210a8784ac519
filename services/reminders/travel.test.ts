import { editTask } from '@/services/tasks/editing';
import { snoozeTask } from '@/services/tasks/snoozing';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { dueWordsOn, isNotice } from '@/testing/phone/ringText';
import { DAY, HOUR } from '@/testing/phone/zoneRules';
import { repeating } from '@/testing/sampleTasks';

describe.each(PLATFORMS)('%s', (platform) => {
  test('08:00 stays 08:00 after a flight', async () => {
    const { phone, app, add, ringsUntil } = await openPhone(platform);
    await add(TABLETS);
    await phone.flyTo('America/New_York');
    await app.open();
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(['05 08:00', '06 08:00']);
  });

  test('a reminder that has rung does not ring again in the west, and is not listed', async () => {
    const { phone, app, add, until, ringsUntil, cameDue } = await openPhone(platform);
    const { id } = await add(TABLETS);
    await until('2027-01-05T08:30');
    await app.core.reminders.sync();
    app.kill();
    await phone.flyTo('America/New_York');
    await app.open();
    await app.finish(editTask(app.core, id, { title: 'Pills' }));
    app.leave();
    expect(await ringsUntil('2027-01-05T12:00')).toEqual([]);
    await app.open();
    expect(await cameDue()).toEqual([]);
  });

  test.each([
    ['a standing alarm', TABLETS, ['05 11:30', '06 08:00']],
    ['a single alarm', DENTIST, ['05 11:30']],
  ])('%s that a flight east jumps over rings at the next sync', async (_, fields, rings) => {
    const { phone, app, add, until, ringsUntil, cameDue } = await openPhone(platform);
    await add(fields);
    await until('2027-01-05T06:00');
    await phone.flyTo('Asia/Kolkata');
    await app.core.reminders.sync();
    expect(await cameDue()).toEqual([fields.title]);
    app.kill();
    await app.open();
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(rings);
  });

  test("of two doses that a flight jumps over only the later rings, beside tomorrow's warning", async () => {
    const { phone, app, add, until } = await openPhone(platform);
    const twice = repeating('daily', '2027-01-05', { times: ['08:00', '12:00'] });
    await add({ ...TABLETS, ...twice, reminders: [0, 19 * 60] });
    await until('2027-01-05T06:00');
    await phone.flyTo('Asia/Tokyo');
    await app.core.reminders.sync();
    expect((await until('2027-01-05T16:00')).map(dueWordsOn)).toEqual([
      'Due Tue 5 Jan at 12:00',
      'Due Wed 6 Jan at 08:00',
    ]);
  });

  test('a snooze that rang before the flight does not stand in for a ring that it jumps over', async () => {
    const { phone, app, add, run, until, ringsUntil } = await openPhone(platform);
    await run(snoozeTask, (await add(TABLETS)).id, Date.UTC(2027, 0, 5, 5));
    await until('2027-01-05T06:00');
    await phone.flyTo('Asia/Kolkata');
    await app.core.reminders.sync();
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 11:30']);
  });

  test('with the app closed, reminders follow a flight west and ring once', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone(platform);
    await add(TABLETS);
    await add({ ...DENTIST, dueTime: '12:00' });
    app.kill();
    await until('2027-01-04T20:00');
    await phone.flyTo('America/New_York');
    expect(await ringsUntil('2027-01-06T09:00')).toEqual(['05 08:00', '05 12:00', '06 08:00']);
  });

  test.each([
    ['Pacific/Auckland', 'Pacific/Honolulu'],
    ['Pacific/Honolulu', 'Pacific/Auckland'],
    ['Europe/Paris', 'Europe/London'],
    ['Asia/Kathmandu', 'America/Los_Angeles'],
  ])('a standing alarm that rang in %s is answered for its day in %s', async (there, here) => {
    const { phone, app, add, until, datesOf } = await openPhone(platform);
    await add(TABLETS);
    app.kill();
    await phone.flyTo(there);
    const ring = (await until('2027-01-07T09:00')).at(-1);
    await phone.flyTo(here);
    await until('2027-01-20T12:00');
    await app.press(ring, 'done');
    expect(await datesOf('done')).toEqual(['2027-01-07']);
  });

  test('a clock set back an hour does not ring a reminder twice', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone(platform);
    await add(TABLETS);
    app.kill();
    await until('2027-01-05T08:30');
    await phone.setClock(phone.epochMs - HOUR);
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
      await phone.setClock(phone.epochMs - 7 * DAY);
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

test('if Android does not let the app start, an alarm keeps its old instant and rings once', async () => {
  const { phone, app, add, ringsUntil } = await openPhone('android', { runsTasks: false });
  await add(DENTIST);
  app.kill();
  await phone.flyTo('America/New_York');
  const early = await ringsUntil('2027-01-05T05:00');
  await app.open();
  expect([...early, ...(await ringsUntil('2027-01-06T00:00'))]).toEqual(['05 03:00']);
});

test.each([
  ['a flight east', (phone) => phone.flyTo('Asia/Tokyo'), ['05 17:30', '06 08:00']],
  ['a flight west', (phone) => phone.flyTo('America/New_York'), ['05 12:00', '06 08:00']],
  ['a clock set back', (phone) => phone.setClock(phone.epochMs - HOUR), ['05 12:00', '06 08:00']],
])(
  'on Android with the app closed, %s neither drops nor doubles a ring',
  async (_, jump, rings) => {
    const { phone, app, add, until, ringsUntil } = await openPhone('android');
    await add(TABLETS);
    await add({ ...DENTIST, dueTime: '12:00' });
    app.kill();
    await until('2027-01-05T08:30');
    await jump(phone);
    expect(await ringsUntil('2027-01-06T09:00')).toEqual(rings);
  },
);

test('on iOS with the app closed, a ring that comes round again is for the same dose', async () => {
  const { phone, app, add, until, datesOf } = await openPhone('ios');
  await add(TABLETS);
  app.kill();
  await until('2027-01-05T08:30');
  await phone.flyTo('America/New_York');
  await app.press((await until('2027-01-05T08:30'))[0], 'done');
  expect(await datesOf('done')).toEqual(['2027-01-05']);
});

test('on iOS, a ring that comes round before its series has begun is taken off show', async () => {
  const { phone, app, add, until } = await openPhone('ios');
  await add(TABLETS);
  app.kill();
  await phone.flyTo('America/New_York');
  expect(await until('2027-01-04T08:30')).toHaveLength(1);
  await app.open();
  expect(phone.shown.size).toBe(0);
});

test('a flight east owes a ring that had no place on the phone too', async () => {
  const { phone, app, add, until } = await openPhone('ios');
  for (let count = 0; count < 65; count++) await add(DENTIST);
  await until('2027-01-05T06:00');
  await phone.flyTo('Asia/Tokyo');
  await app.core.reminders.sync();
  expect((await until('2027-01-05T15:01')).filter(isNotice)).toHaveLength(1);
});

test('on iOS, a ring that is answered in the west does not come round again', async () => {
  const { phone, app, add, until, ringsUntil } = await openPhone('ios');
  await add(TABLETS);
  app.kill();
  const [ring] = await until('2027-01-05T08:30');
  await phone.flyTo('America/New_York');
  await app.press(ring, 'snooze');
  expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 03:40', '06 08:00']);
});

test.each([
  ['daily', true, 'Pacific/Honolulu'],
  ['daily', true, 'Europe/London'],
  ['daily', false, 'America/New_York'],
  ['weekly', false, 'Pacific/Honolulu'],
])(
  'on iOS, a %s ring that came on landing (app opened: %s) is answered for its day in %s',
  async (freq, isOpened, zone) => {
    const { phone, app, add, until, datesOf } = await openPhone('ios', {
      ringsWhenJumpedOver: true,
    });
    await add({ ...TABLETS, ...repeating(freq, '2027-01-05') });
    app.kill();
    await until('2027-01-04T19:41');
    await phone.flyTo('Pacific/Auckland');
    const [ring] = await until('2027-01-05T09:00');
    if (isOpened) await app.open();
    app.kill();
    await phone.flyTo(zone);
    await app.press(ring, 'done');
    expect(await datesOf('done')).toEqual(['2027-01-05']);
  },
);

test('on iOS a reminder that rang across the border does not ring again at home', async () => {
  const { phone, app, add, ringsUntil } = await openPhone('ios');
  await add(TABLETS);
  app.kill();
  await phone.flyTo('Europe/Paris');
  expect(await ringsUntil('2027-01-05T08:15')).toEqual(['05 08:00']);
  await phone.flyTo('Europe/London');
  await app.open();
  expect(await ringsUntil('2027-01-07T00:00')).toEqual(['06 08:00']);
});

test.each([
  [0, '2027-01-05', '2027-01-06'],
  [1, '2027-01-05', '2027-01-06'],
])(
  'if Android does not let the app start in the west, Done on ring %i still ticks %s',
  async (index, done, open) => {
    const { phone, app, add, until, datesOf } = await openPhone('android', { runsTasks: false });
    await add(TABLETS);
    app.kill();
    await phone.flyTo('America/New_York');
    await app.press((await until('2027-01-06T04:00'))[index], 'done');
    expect([await datesOf('done'), await datesOf('open')]).toEqual([[done], [open]]);
  },
);
