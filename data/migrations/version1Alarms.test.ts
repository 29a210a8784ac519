import { createPhoneScheduler } from '@/device/reminders/phoneScheduler';
import { at, idOf, rule, series, writeVersion1 } from '@/testing/backup/version1';
import { inWords, tasksIn } from '@/testing/backup/phones';
import { fakeNotifications } from '@/testing/phone/fakeNotifications';
import { FakePhone } from '@/testing/phone/FakePhone';
import { InstalledApp } from '@/testing/phone/InstalledApp';
import { loadAwayReminders } from '@/services/tasks/lists';

const ZONE = 'Europe/London';
const SERIES_ID = idOf('Tablets');
const ONCE = { dueDate: '2027-01-05', dueTime: '08:00' };
const DAILY = { ...ONCE, repeat: rule('daily', '2027-01-05') };

const ms = (time) => Date.parse(at(time));

/** Version 1's record of the alarm for the occurrence of `day`, which is due on `dueDay` at 08:00. */
const alarm = (day, dueDay = day) => ({
  id: `${SERIES_ID}_2027-${day}`,
  request: `2027-${dueDay} 08:00 -0`,
  state: 'armed',
  fireAt: ms(`${dueDay}T08:00`),
  zone: ZONE,
  wallClock: `2027-${dueDay}T08:00`,
  style: 'both',
  title: 'Tablets',
  body: 'Due',
  isNotice: false,
});

const snooze = (day, until) => ({
  ...alarm(day),
  id: `${SERIES_ID}_2027-${day}_snooze`,
  request: at(until),
  fireAt: ms(until),
  wallClock: null,
});

const THREE_DAYS = ['01-05', '01-06', '01-07'].map((day) => alarm(day));

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  /** The new version is installed over version 1 and its alarms, and has not been started. */
  async function updated(fields, alarms, otherTables = {}) {
    const phone = new FakePhone(platform, ms('01-04T10:00'), ZONE);
    const old = createPhoneScheduler({ platform, library: fakeNotifications(phone).library });
    for (const each of alarms) await old.schedule(each.id, each.fireAt, each.style, each);
    const options = { opensAppToForeground: platform === 'ios' };
    const buttons = ['done', 'snooze'].map((identifier) => ({ identifier, options }));
    phone.categories.set('reminder', buttons);
    const app = new InstalledApp(phone);
    writeVersion1(app.driver, { tasks: series('Tablets', fields), alarms, ...otherTables });
    const rings = [];
    return {
      phone,
      app,
      rings,
      /** The time of every ring so far. */
      async ringsBy(time) {
        rings.push(...(await phone.passTimeTo(ms(time))));
        return rings.map((ring) => new Date(ring.at).toISOString().slice(5, 16));
      },
      done: async () => inWords(await tasksIn(app.core, 'done')),
    };
  }

  describe.each([
    ['opened before it rings', (app) => app.open().then(() => app.kill())],
    ['first started by the button', async () => {}],
  ])('with the app %s', (_, start) => {
    test('armed alarms ring once each, and Done ticks the day that rang', async () => {
      const { app, rings, ringsBy, done } = await updated(DAILY, THREE_DAYS);
      await start(app);
      await ringsBy('01-06T08:05');
      await app.press(rings[0], 'done');
      expect(await done()).toEqual(['01-05 08:00 Tablets done']);
      expect(await ringsBy('01-08T12:00')).toEqual([
        '01-05T08:00',
        '01-06T08:00',
        '01-07T08:00',
        '01-08T08:00',
      ]);
    });

    test('the alarm of a moved occurrence rings once, and Done ticks that one', async () => {
      const moved = {
        ...ONCE,
        dueDate: '2027-01-13',
        occurrenceDate: '2027-01-05',
        repeat: rule('weekly', '2027-01-05'),
      };
      const { app, rings, ringsBy, done } = await updated(moved, [
        alarm('01-12'),
        alarm('01-05', '01-13'),
      ]);
      await start(app);
      await ringsBy('01-13T08:05');
      await app.press(rings[1], 'done');
      expect(await done()).toEqual(['01-13 08:00 Tablets done']);
      expect(await ringsBy('01-18T12:00')).toEqual(['01-12T08:00', '01-13T08:00']);
    });

    test.each([
      ['a single task', ONCE, '01-05'],
      ['a repeat', DAILY, '01-05'],
      ['a repeat that is a day behind', DAILY, '01-06'],
    ])('a snooze of %s rings once, and Done ticks the day that it showed', async (_, task, day) => {
      const until = `${day}T08:15`;
      const { app, rings, ringsBy, done } = await updated({ ...task, snoozedUntil: at(until) }, [
        snooze('01-05', until),
      ]);
      await ringsBy(`${day}T08:10`);
      await start(app);
      await ringsBy(`${day}T08:20`);
      await app.press(rings[0], 'done');
      expect(await done()).toEqual([`${day} 08:00 Tablets done`]);
      expect(await ringsBy(`${day}T23:00`)).toEqual([until]);
    });
  });

  test('one that has rung stays on show and is listed, and its Done works', async () => {
    const missed_reminders = [
      { seriesId: SERIES_ID, occurrenceDate: '2027-01-05', fireAt: ms('01-05T08:00') },
    ];
    const alarms = [{ ...alarm('01-05'), state: 'rung' }, alarm('01-06')];
    const { phone, app, rings, ringsBy, done } = await updated(DAILY, alarms, { missed_reminders });
    await ringsBy('01-05T09:00');
    await app.open();
    expect([...phone.shown.values()]).toEqual([rings[0]]);
    expect(inWords(await loadAwayReminders(app.core))).toEqual(['01-05 08:00 Tablets open']);
    await app.press(rings[0], 'done');
    expect([await done(), phone.shown.size]).toEqual([['01-05 08:00 Tablets done'], 0]);
    expect(await ringsBy('01-06T12:00')).toEqual(['01-05T08:00', '01-06T08:00']);
  });

  test('Snooze on one that is on show rings it once more', async () => {
    const { app, rings, ringsBy } = await updated(DAILY, THREE_DAYS);
    await ringsBy('01-05T09:00');
    await app.press(rings[0], 'snooze');
    expect(await ringsBy('01-06T12:00')).toEqual(['01-05T08:00', '01-05T09:10', '01-06T08:00']);
  });
});
