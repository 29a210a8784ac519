import { undoChange } from '@/services/tasks/acting';
import { deleteSeriesOf } from '@/services/tasks/binning';
import { completeTask, skipTask } from '@/services/tasks/completion';
import { backupOf, restore } from '@/testing/backups';
import { changesAnAlarm } from '@/testing/phone/fakeNotifications';
import { ALTERNATE_DAYS, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { isNotice } from '@/testing/phone/ringText';
import { DAY } from '@/testing/phone/zoneRules';
import { add as addTo, repeating } from '@/testing/sampleTasks';
import { replayStory } from '@/testing/story/replay';
import { createTestCore } from '@/testing/testCore';

const daysOf = (first, count) =>
  Array.from({ length: count }, (_, index) =>
    new Date(Date.parse(first) + index * DAY).toISOString().slice(0, 10),
  );

const triggersOn = (phone) => phone.alarms.map(({ repeats }) => repeats?.type ?? 'single');

describe.each(PLATFORMS)('%s', (platform) => {
  test.each([
    ['every day 06:00, 09:00, 12:00, 15:00, 18:00 and 21:00', ['06', '09', '12', '15', '18', '21']],
    ['every 4 hours', ['03', '07', '11', '15', '19', '23']],
  ])(
    'doses %s, a chore and a bill ring for a year with the app never opened',
    async (rule, hours) => {
      const { rings } = await replayStory({
        platform,
        zone: 'Europe/London',
        now: '2027-01-04T10:00',
        steps: [
          { type: `drops ${rule}` },
          { type: 'bins every tuesday 19:30' },
          { type: 'rent every month on the 1st 09:30' },
          { close: true },
          { at: '2028-01-04T10:00' },
        ],
      });
      const expected = daysOf('2027-01-04', 366).flatMap((day) => [
        ...hours.map((hour) => `${day}T${hour}:00 drops`),
        ...(new Date(day).getUTCDay() === 2 ? [`${day}T19:30 bins`] : []),
        ...(day.endsWith('-01') ? [`${day}T09:30 rent`] : []),
      ]);
      expect(rings).toEqual(
        expected.filter((ring) => ring > '2027-01-04T10:00' && ring < '2028-01-04T10:00').sort(),
      );
    },
  );

  test('a daily reminder needs no help from the app', async () => {
    const { app, add, until } = await openPhone(platform, { runsTasks: false });
    await add(TABLETS);
    app.kill();
    expect(await until('2028-01-04T10:00')).toHaveLength(365);
  });

  test.each([
    [TABLETS, ['Due daily at 08:00']],
    [repeating('daily', '2027-01-05'), ['Due daily']],
    [
      { ...TABLETS, ...repeating('daily', '2027-01-04', { times: ['08:00', '20:00'] }) },
      ['Due daily at 20:00 · dose 2 of 2', 'Due daily at 08:00 · dose 1 of 2'],
    ],
    [
      { ...repeating('weekly', '2027-01-05'), dueTime: '07:00', reminders: [720] },
      ['Due Tuesday at 07:00 · 12 hours before'],
    ],
    [
      { ...repeating('monthly', '2027-01-22'), reminders: [10_080, 0] },
      ['Due on the 22nd · 1 week before', 'Due on the 22nd'],
    ],
  ])('a standing alarm says what is true of every ring (%#)', async (fields, bodies) => {
    const { phone, add } = await openPhone(platform);
    await add({ title: 'Task', ...fields });
    expect(phone.alarms.map(({ content }) => content.body)).toEqual(bodies);
  });

  test.each([
    ['an interval', ALTERNATE_DAYS],
    ['an end', repeating('daily', '2027-01-05', { until: '2030-01-01' })],
    ['a course', repeating('daily', '2027-01-05', { course: { count: 999, unit: 'time' } })],
    ['a cycle', repeating('daily', '2027-01-05', { cycle: { on: 21, off: 7 } })],
    ['a count from completion', repeating('daily', '2027-01-05', { fromCompletion: true })],
    [
      'a working day',
      repeating('monthly', '2027-02-01', {
        monthDays: [
          { nth: 1, of: 'day' },
          { nth: 1, of: 'workday' },
        ],
      }),
    ],
    ['the 29th', repeating('monthly', '2027-01-29')],
    ['the eve of the 1st', { ...repeating('monthly', '2027-02-01'), reminders: [1440] }],
  ])('there is none for %s', async (_, fields) => {
    const { phone, add } = await openPhone(platform);
    await add({ ...TABLETS, ...fields });
    expect(new Set(triggersOn(phone))).toEqual(new Set(['single']));
  });

  test('a dose that is ticked early does not ring, and the next 200 do with no help', async () => {
    const { app, add, run, until } = await openPhone(platform, { runsTasks: false });
    await run(completeTask, (await add(TABLETS)).id);
    app.kill();
    const rings = await until('2027-07-24T12:00');
    expect(rings.map(({ at }) => new Date(at).toISOString().slice(0, 10))).toEqual(
      daysOf('2027-01-06', 200),
    );
  });

  test('it stands again after Undo, and once a skipped day has passed', async () => {
    const { phone, app, add, run, ringsUntil } = await openPhone(platform);
    const { id, seriesId } = await add(TABLETS);
    await run(undoChange, await run(completeTask, id));
    expect(triggersOn(phone)).toEqual(['daily']);
    await run(skipTask, `${seriesId}_2027-01-06T08:00`);
    expect(await ringsUntil('2027-01-07T12:00')).toEqual(['05 08:00', '07 08:00']);
    await app.open();
    expect(triggersOn(phone)).toEqual(['daily']);
    expect(await ringsUntil('2027-01-09T12:00')).toEqual(['08 08:00', '09 08:00']);
  });

  test('one that has not started is silent until it does', async () => {
    const { app, add, ringsUntil } = await openPhone(platform);
    await add({ ...TABLETS, ...repeating('daily', '2027-01-08') });
    app.kill();
    expect(await ringsUntil('2027-01-13T00:00')).toEqual(
      ['08', '09', '10', '11', '12'].map((day) => `${day} 08:00`),
    );
  });

  test('a sync in the seconds before the first ring after a skipped day ends, and rings once', async () => {
    const { phone, app, add, run, ringsUntil } = await openPhone(platform, { runsTasks: false });
    await run(skipTask, (await add(TABLETS)).id);
    await phone.passTimeTo(Date.UTC(2027, 0, 6, 7, 59, 55));
    await app.open();
    expect(triggersOn(phone)).toEqual(Array(7).fill('weekly'));
    expect(await ringsUntil('2027-01-07T12:00')).toEqual(['06 08:00', '07 08:00']);
  });

  test('one that is saved in the second before its time rings then', async () => {
    const { phone, app, add, ringsUntil } = await openPhone(platform);
    phone.epochMs = Date.UTC(2027, 0, 5, 7, 59, 59);
    app.onLibraryCall = () => void (phone.epochMs += 400);
    await add(TABLETS);
    expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 08:00', '06 08:00']);
  });

  test.each([
    ['skips', '03-27', { dueTime: '01:30' }, ['03-28T01:30', '03-29T00:30']],
    ['doubles', '10-30', { dueTime: '01:30' }, ['10-31T00:30', '11-01T01:30']],
    ['comes after', '03-27', { reminders: [720] }, ['03-27T19:00', '03-28T19:00']],
  ])(
    'a time that a clock change %s is armed singly for that day',
    async (_, day, fields, inUtc) => {
      const eve = Date.parse(`2027-${day}T12:00Z`);
      const { phone, app, add } = await openPhone(platform, { runsTasks: false });
      await phone.passTimeTo(eve - 29 * DAY);
      await add({ ...TABLETS, ...fields });
      app.kill();
      await phone.passTimeTo(eve);
      const rings = await phone.passTimeTo(eve + 2 * DAY);
      expect(rings.map(({ at }) => new Date(at).toISOString().slice(5, 16))).toEqual(inUtc);
    },
  );

  test.each([
    ['daily', '03-28', ['29 01:30']],
    ['weekly', '04-02', ['04 01:30']],
    ['monthly', '03-31', ['28 01:30']],
  ])('a %s time that was skipped last time is right the next', async (freq, day, rings) => {
    const { app, add, until, ringsUntil } = await openPhone(platform);
    await add({ ...TABLETS, ...repeating(freq, '2027-02-28'), dueTime: '01:30' });
    app.kill();
    await until(`2027-${day}T12:00`);
    await app.open();
    expect((await ringsUntil('2027-05-01T00:00')).slice(0, 1)).toEqual(rings);
  });

  test('each ring is a response of its own, and a late repeat of one leaves the next on show', async () => {
    const { phone, app, add, until, datesOf } = await openPhone(platform);
    await add(TABLETS);
    app.kill();
    const [first] = await until('2027-01-05T08:01');
    await app.press(first, 'done');
    const [second] = await until('2027-01-06T08:01');
    if (platform === 'android') await app.press(first, 'done');
    expect([...phone.shown.values()]).toEqual([second]);
    await until('2027-01-07T07:59');
    await app.press(second, 'done');
    expect([await datesOf('done'), phone.shown.size]).toEqual([['2027-01-05', '2027-01-06'], 0]);
  });

  test("ticking yesterday's dose leaves today's notification", async () => {
    const { phone, add, run, until } = await openPhone(platform);
    const { id } = await add(TABLETS);
    const [, today] = await until('2027-01-06T08:30');
    await run(completeTask, id);
    expect([...phone.shown.values()]).toEqual([today]);
  });

  test.each([
    ['replace', ['06 08:00']],
    ['merge', ['05 07:00', '06 07:00', '06 08:00']],
  ])('a restore by %s arms what the backup leaves to ring', async (mode, rings) => {
    const old = createTestCore();
    await completeTask(old, (await addTo(old, TABLETS)).id);
    const { add, run, ringsUntil } = await openPhone(platform);
    await add({ ...TABLETS, dueTime: '07:00' });
    await run(restore, await backupOf(old), mode);
    expect(await ringsUntil('2027-01-07T00:00')).toEqual(rings);
  });

  test('it stops with its series, and if its record is lost', async () => {
    const { phone, app, add, run } = await openPhone(platform);
    await run(deleteSeriesOf, (await add(TABLETS)).id);
    expect(phone.pending.size).toBe(0);
    await add(TABLETS);
    app.kill();
    app.driver.raw.exec('DELETE FROM alarms; DELETE FROM series');
    await app.open();
    expect(phone.pending.size).toBe(0);
  });
});

describe('on an iPhone', () => {
  const course = (days) => ({
    ...TABLETS,
    ...repeating('daily', '2027-01-05', {
      times: ['08:00', '14:00', '20:00'],
      course: { count: days, unit: 'day' },
    }),
  });

  test('a course of over 30 doses is armed whole while there are places', async () => {
    const { app, add, until } = await openPhone('ios');
    await add(course(14));
    app.kill();
    const rings = await until('2027-02-01T00:00');
    expect([rings.length, rings.some(isNotice)]).toEqual([42, false]);
  });

  test('65 single tasks do not take the place of the rent', async () => {
    const { app, add, until } = await openPhone('ios');
    await add({ title: 'Rent', ...repeating('monthly', '2027-01-28') });
    for (let count = 0; count < 65; count++) await add({ title: 'Job', dueDate: '2027-01-15' });
    app.kill();
    await until('2027-01-20T00:00');
    expect(await until('2028-01-04T00:00')).toHaveLength(12);
  });

  test.each([
    ['killed', (app) => app.kill()],
    ['refused', (_, name) => name.startsWith('schedule') && Promise.reject(new Error('Refused'))],
  ])('a change from standing that is %s part-way loses no later day', async (_, mishap) => {
    for (const steps of [0, 1, 2, 3, 5, 8, 20]) {
      const { app, add, run, ringsUntil } = await openPhone('ios');
      const { id } = await add(TABLETS);
      let left = steps;
      app.onLibraryCall = (name, request) =>
        changesAnAlarm(name, request) && left-- <= 0 && mishap(app, name);
      await run(completeTask, id);
      await ringsUntil('2027-01-06T00:00');
      expect(new Set(await ringsUntil('2027-02-03T00:00')).size).toBe(28);
    }
  });

  test('long courses run out with a notice, and do not take the place of the rent', async () => {
    const { app, add, until } = await openPhone('ios');
    for (let count = 0; count < 3; count++) await add(course(90));
    await add({ title: 'Rent', ...repeating('monthly', '2027-02-01') });
    app.kill();
    const rings = await until('2028-01-04T00:00');
    expect(rings.find(isNotice).at).toBe(rings[58].at);
    expect(rings.slice(59).map(({ title }) => title)).toEqual(Array(12).fill('Rent'));
  });
});
