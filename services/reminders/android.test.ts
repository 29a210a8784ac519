import { changeSettings } from '@/services/settings';
import { deleteSeriesOf } from '@/services/tasks/binning';
import { completeTask, skipTask } from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
import { changesAnAlarm, TAP } from '@/testing/phone/fakeNotifications';
import { ALTERNATE_DAYS, DENTIST, openPhone, TABLETS } from '@/testing/phone/openPhone';
import { isNotice } from '@/testing/phone/ringText';
import { repeating } from '@/testing/sampleTasks';

describe('in Doze', () => {
  async function dozing(usesAlarmClock) {
    const tools = await openPhone('android', { isDozing: true });
    await tools.add({ ...DENTIST, dueTime: '07:59' });
    await tools.add(TABLETS);
    if (!usesAlarmClock) await tools.run(changeSettings, { usesAlarmClock });
    return tools;
  }

  test.each([
    [true, '05 08:00'],
    [false, '05 08:08'],
  ])('with alarm clocks %s, a reminder a minute after another rings at %s', async (isOn, time) => {
    const { ringsUntil } = await dozing(isOn);
    expect(await ringsUntil('2027-01-05T12:00')).toEqual(['05 07:59', time]);
  });

  test('a task with no time shows no alarm icon', async () => {
    const { phone, add } = await openPhone('android');
    await add({ ...DENTIST, dueTime: null });
    expect([...phone.pending.values()].map((each) => each.isAlarmClock)).not.toContain(true);
  });

  test('nor is it held back by an early reminder of another', async () => {
    const { add, ringsUntil } = await openPhone('android', { isDozing: true });
    for (const offset of [0, 5]) await add({ ...DENTIST, dueTime: null, reminders: [offset] });
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['05 08:55', '05 09:00']);
  });

  test('a button on one leaves the late ring of a standing alarm to come', async () => {
    const { app, until, ringsUntil } = await dozing(false);
    app.kill();
    await app.press((await until('2027-01-05T08:03'))[0], 'done');
    expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 08:08', '06 08:00']);
  });

  test('so does a start that is under way when its time comes', async () => {
    const { phone, app, ringsUntil } = await dozing(false);
    app.kill();
    await phone.passTimeTo(Date.UTC(2027, 0, 5, 7, 59, 57));
    app.onLibraryCall = () => void (phone.epochMs += 500);
    await app.runTask();
    expect(await ringsUntil('2027-01-06T12:00')).toEqual(['05 08:08', '06 08:00']);
  });
});

describe('while the ring of a standing alarm is an hour late', () => {
  test.each([
    ['a cold start', ({ app }) => (app.kill(), app.open()), ['05', '06', '07']],
    ['a new title', ({ run }, { id }) => run(editTask, id, { title: 'Pills' }), ['05', '06', '07']],
    [
      'a skip of tomorrow',
      ({ run }, { seriesId }) => run(skipTask, `${seriesId}_2027-01-06T08:00`),
      ['05', '07'],
    ],
    ['its own tick', ({ run }, { id }) => run(completeTask, id), ['06', '07']],
  ])('after %s, it rings on the right days', async (_, change, days) => {
    const tools = await openPhone('android', { allowsExact: false });
    const task = await tools.add(TABLETS);
    await tools.until('2027-01-05T08:30');
    await change(tools, task);
    tools.app.kill();
    expect(await tools.ringsUntil('2027-01-07T12:00')).toEqual(days.map((day) => `${day} 09:00`));
  });
});

describe('under a battery saver', () => {
  test('opening the app soon after a force-stop has silenced a ring arms the next', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone('android', { runsTasks: false });
    await add({ ...TABLETS, dueTime: null });
    app.kill();
    phone.forceStop();
    await until('2027-01-05T09:10');
    await app.open();
    expect(await ringsUntil('2027-01-07T12:00')).toEqual(['06 09:00', '07 09:00']);
  });

  test('a series that is deleted straight from its notification stops', async () => {
    const { app, add, run, until } = await openPhone('android', { runsTasks: false });
    const { id } = await add(TABLETS);
    app.kill();
    await app.press((await until('2027-01-05T08:00'))[0], TAP);
    await run(deleteSeriesOf, id);
    expect(await until('2027-01-07T12:00')).toEqual([]);
  });
});

test('denied exact alarms are reported, and all is armed again once they are allowed', async () => {
  const { phone, app, add, ringsUntil } = await openPhone('android');
  await add(TABLETS);
  await add({ ...DENTIST, dueDate: '2027-01-06', dueTime: null });
  app.kill();
  phone.denyExactAlarms();
  await app.open();
  expect(app.core.reminders.health().allowsExact).toBe(false);
  expect(await ringsUntil('2027-01-05T12:00')).toEqual(['05 09:00']);
  await app.core.scheduler.requestExact();
  await app.open();
  expect(app.core.reminders.health().allowsExact).toBe(true);
  expect(await ringsUntil('2027-01-06T12:00')).toEqual(['06 08:00', '06 09:00']);
});

describe('with the app never opened', () => {
  test('a cycle rings for a year, with no notice and nothing lost to a full tray', async () => {
    const { app, add, until } = await openPhone('android', { isDozing: true });
    await add({ ...TABLETS, ...repeating('daily', '2027-01-05', { cycle: { on: 21, off: 7 } }) });
    app.kill();
    const rings = await until('2028-01-04T00:00');
    expect([rings.length, rings.some(isNotice)]).toEqual([13 * 21, false]);
  });

  test('where the phone does not let it start, it rings up to the notice', async () => {
    const { app, add, until } = await openPhone('android', { runsTasks: false });
    await add(ALTERNATE_DAYS);
    app.kill();
    const rings = await until('2028-01-04T00:00');
    expect([rings.length, rings.findIndex(isNotice)]).toEqual([31, 30]);
  });

  test('a phone that was off through its wake and the notice rings again', async () => {
    const { phone, app, add, until, ringsUntil } = await openPhone('android');
    await add(ALTERNATE_DAYS);
    app.kill();
    phone.switchOff();
    await until('2027-05-01T00:00');
    await phone.switchOn();
    expect(await ringsUntil('2027-05-04T00:00')).toEqual(['01 08:00', '03 08:00']);
  });

  test('a time that the clocks skip and double rings once on every day', async () => {
    const { app, add, ringsUntil } = await openPhone('android');
    await add({ ...TABLETS, dueTime: '01:30' });
    app.kill();
    const rings = await ringsUntil('2028-01-04T10:00');
    expect([rings.length, rings.filter((ring) => !ring.endsWith('01:30'))]).toEqual([
      365,
      ['28 02:30'],
    ]);
  });

  test('weeks of starts that die at once do not end the topping up', async () => {
    const { phone, app, add, until } = await openPhone('android', { runsTasks: false });
    await add(ALTERNATE_DAYS);
    app.kill();
    await until('2027-03-01T00:00');
    phone.runsTasks = true;
    expect(await until('2027-04-30T00:00')).toHaveLength(30);
  });

  test('a start that always dies in mid-sync is tried less and less often', async () => {
    const { app, add, until } = await openPhone('android');
    await add(ALTERNATE_DAYS);
    app.kill();
    let deaths = 0;
    app.onLibraryCall = (name) => name.includes('Category') && (deaths++, app.kill());
    await until('2027-01-06T00:00');
    expect(deaths).toBeGreaterThan(3);
    expect(deaths).toBeLessThan(15);
  });

  test('a sync that fails is tried again in an hour', async () => {
    const { app, add, ringsUntil } = await openPhone('android');
    app.onLibraryCall = (name) => {
      if (name === 'getExactAlarmPermissionsAsync') throw new Error('Refused');
    };
    await add({ ...DENTIST, dueDate: '2027-01-04', dueTime: '11:30' });
    app.kill();
    app.onLibraryCall = () => {};
    expect(await ringsUntil('2027-01-04T12:00')).toEqual(['04 11:30']);
  });
});

describe('a button with the app killed', () => {
  async function afterRing() {
    const tools = await openPhone('android');
    await tools.add({ ...ALTERNATE_DAYS, dueTime: '08:05' });
    await tools.add(DENTIST);
    tools.app.kill();
    return { ...tools, ring: (await tools.until('2027-01-05T08:01'))[0] };
  }

  test('takes its notification away and arms what differs before the rest', async () => {
    const { app, ring } = await afterRing();
    const calls = [];
    app.onLibraryCall = (name, argument) => {
      if (changesAnAlarm(name, argument)) calls.push(argument.content?.title ?? name);
    };
    await app.press(ring, 'snooze');
    expect(calls[0]).toBe('dismissNotificationAsync');
    expect(calls.find((call) => !call.endsWith('Async'))).toBe('Dentist');
    expect(calls.filter((call) => call === 'Tablets')).toHaveLength(31);
  });

  test('stopped at any step, leaves either the notification or a snooze that rings', async () => {
    for (let steps = 0, hasFinished = false; !hasFinished; steps++) {
      const { phone, app, ring, ringsUntil } = await afterRing();
      app.start();
      app.killAfter(steps);
      await app.press(ring, 'snooze');
      hasFinished = app.core !== null;
      const rings = await ringsUntil('2027-01-05T12:00');
      expect(rings).toEqual(phone.shown.has(ring.id) ? ['05 08:05'] : ['05 08:05', '05 08:11']);
    }
  });
});
