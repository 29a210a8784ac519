import { completeTask, skipTask } from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
import { ALTERNATE_DAYS, DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { isNotice } from '@/testing/phone/ringText';
import { repeating } from '@/testing/sampleTasks';

const INSULIN = { ...TABLETS, title: 'Insulin', keepRemindingMin: 10 };
const AN_HOUR = ['08:00', '08:10', '08:20', '08:30', '08:40', '08:50', '09:00'];

const on = (day, times = AN_HOUR) => times.map((time) => `${day} ${time}`);

describe.each(PLATFORMS)('%s', (platform) => {
  test('it rings six more times on each day that nobody answers', async () => {
    const { app, add, ringsUntil } = await openPhone(platform, { isDozing: true });
    await add(INSULIN);
    app.kill();
    expect(await ringsUntil('2027-01-08T00:00')).toEqual([...on('05'), ...on('06'), ...on('07')]);
  });

  test('they follow the due time, not an early reminder, however far off', async () => {
    const { app, add, ringsUntil } = await openPhone(platform, { runsTasks: false });
    await add({ ...DENTIST, dueDate: '2028-06-20', reminders: [30], keepRemindingMin: 10 });
    app.kill();
    expect(await ringsUntil('2028-07-01T00:00')).toEqual(on('20', ['07:30', ...AN_HOUR.slice(1)]));
  });

  test.each([
    ['a tick', completeTask],
    ['a skip', skipTask],
  ])('%s ends them for that day, and takes them all off show', async (_, settle) => {
    const { phone, add, run, until, ringsUntil } = await openPhone(platform);
    const { id } = await add(INSULIN);
    await until('2027-01-05T08:25');
    await run(settle, id);
    expect(phone.shown.size).toBe(0);
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(on('06'));
  });

  test('a snooze holds them back, and they count from its ring', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone(platform);
    await add(INSULIN);
    app.kill();
    await app.press((await until('2027-01-05T08:15'))[1], 'snoozeAnHour');
    expect(phone.shown.size).toBe(0);
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(
      on('05', ['09:15', '09:25', '09:35', '09:45', '09:55', '10:05', '10:15']),
    );
  });

  test('a snooze that rings before the due time leaves them where they were', async () => {
    const { app, add, until, ringsUntil } = await openPhone(platform);
    await add({ ...INSULIN, reminders: [30, 0] });
    await app.press((await until('2027-01-05T07:35'))[0], 'snooze');
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(on('05', ['07:45', ...AN_HOUR]));
  });

  test('opening the app and an edit neither repeat nor drop one', async () => {
    const { app, add, run, until, ringsUntil } = await openPhone(platform);
    const { id } = await add(INSULIN);
    app.kill();
    await until('2027-01-05T08:25');
    await app.open();
    await run(editTask, id, { title: 'Insulin, 8 units' });
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(on('05', AN_HOUR.slice(3)));
  });

  test('they go on past midnight, and Done on the last is for the night before', async () => {
    const { app, add, until, datesOf } = await openPhone(platform);
    await add({ ...INSULIN, dueTime: '23:30' });
    const rings = await until('2027-01-06T06:00');
    await app.press(rings.at(-1), 'done');
    expect([rings.length, await datesOf('done')]).toEqual([7, ['2027-01-05']]);
  });

  test('a task with no reminder stays silent', async () => {
    const { phone, add } = await openPhone(platform);
    await add({ ...INSULIN, reminders: [] });
    expect(phone.alarms).toEqual([]);
  });
});

describe('on a full iPhone', () => {
  test("they take the place of no task's only ring, and need no notice", async () => {
    const { app, add, until } = await openPhone('ios');
    await add({ ...DENTIST, keepRemindingMin: 10 });
    for (let count = 0; count < 57; count++) await add({ title: 'Bill', dueDate: '2027-03-01' });
    app.kill();
    const rings = await until('2027-04-01T00:00');
    expect(rings.filter(({ title }) => title === 'Bill')).toHaveLength(57);
    expect([rings.length, rings.some(isNotice)]).toEqual([60, false]);
  });

  test('birthdays of later years give way to them', async () => {
    const { app, add, until } = await openPhone('ios');
    for (const day of ['2027-05-01', '2027-06-01'])
      await add({ title: 'Birthday', ...repeating('yearly', day) });
    for (const dueTime of ['06:00', '08:00', '09:30']) await add({ ...INSULIN, dueTime });
    app.kill();
    expect(await until('2027-01-07T00:00')).toHaveLength(2 * 3 * 7);
    const later = await until('2028-01-01T00:00');
    expect(later.filter(({ title }) => title === 'Birthday')).toHaveLength(2);
  });

  test('rings that are weeks off do not leave the next occurrence without them', async () => {
    const { app, add, until } = await openPhone('ios');
    for (const fields of [ALTERNATE_DAYS, ALTERNATE_DAYS, INSULIN]) await add(fields);
    app.kill();
    const rings = await until('2027-01-06T00:00');
    expect(rings.filter(({ title }) => title === 'Insulin')).toHaveLength(7);
  });
});

test('on Android they go on for months with the app never opened', async () => {
  const { app, add, until } = await openPhone('android', { isDozing: true });
  await add(INSULIN);
  app.kill();
  expect(await until('2027-03-06T00:00')).toHaveLength(60 * 7);
});
