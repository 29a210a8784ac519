import { changeSettings } from '@/services/settings';
import { undoChange } from '@/services/tasks/acting';
import { snoozeTask } from '@/services/tasks/snoozing';
import { DENTIST, openPhone, PLATFORMS, TABLETS } from '@/testing/phone/openPhone';
import { repeating } from '@/testing/sampleTasks';

const at = (day, hour, minute = 0) => Date.UTC(2027, 0, day, hour, minute);
const buttonsOn = (phone) => phone.categories.get('reminder').map((button) => button.buttonTitle);

describe.each(PLATFORMS)('%s', (platform) => {
  test.each([
    ['snooze', '05 08:26'],
    ['snoozeAnHour', '05 09:01'],
  ] as const)("with the user's own length, %s rings at %s", async (button, time) => {
    const { phone, app, add, run, until, ringsUntil } = await openPhone(platform);
    await add(DENTIST);
    await run(changeSettings, { snoozeMinutes: 25 });
    expect(buttonsOn(phone)).toEqual(['Done', 'Snooze 25 min', 'Snooze 1 hour']);
    app.kill();
    await app.press((await until('2027-01-05T08:01'))[0], button);
    expect(await ringsUntil('2027-01-06T00:00')).toEqual([time]);
  });

  test('a length of an hour has one button, and one of nothing is refused', async () => {
    const { phone, app, run } = await openPhone(platform);
    await run(changeSettings, { snoozeMinutes: 60 });
    await expect(changeSettings(app.core, { snoozeMinutes: 0 })).rejects.toThrow('from 1 to 240');
    expect(buttonsOn(phone)).toEqual(['Done', 'Snooze 1 hour']);
  });

  test('from the app it answers the reminder until it rings, days later if need be', async () => {
    const { phone, app, add, run, until, cameDue, datesOf } = await openPhone(platform);
    const { id } = await add(TABLETS);
    app.kill();
    await until('2027-01-05T08:30');
    await app.open();
    await run(snoozeTask, id, at(15, 14, 30));
    expect([phone.shown.size, await cameDue()]).toEqual([0, []]);
    await until('2027-01-15T12:00');
    await app.open();
    const rings = await until('2027-01-15T23:00');
    expect(rings).toMatchObject([{ at: at(15, 14, 30), body: 'Due Tue 5 Jan at 08:00' }]);
    await app.press(rings[0], 'done');
    expect(await datesOf('done')).toEqual(['2027-01-05']);
  });

  test('it can be ended or undone, and needs no reminder', async () => {
    const { add, run, ringsUntil } = await openPhone(platform);
    const { id } = await add({ ...DENTIST, reminders: [] });
    await run(snoozeTask, id, at(4, 11));
    await run(snoozeTask, id, null);
    expect(await ringsUntil('2027-01-04T12:00')).toEqual([]);
    await run(snoozeTask, id, at(4, 13));
    await run(undoChange, await run(snoozeTask, id, at(4, 14)));
    expect(await ringsUntil('2027-01-06T00:00')).toEqual(['04 13:00']);
  });

  test.each([
    [at(4, 10), 'That time has passed.'],
    [NaN, 'That time has passed.'],
    [at(400, 10), 'A snooze can last up to 365 days.'],
  ])('a snooze until %d is refused', async (untilMs, message) => {
    const { app, add } = await openPhone(platform);
    await expect(snoozeTask(app.core, (await add(DENTIST)).id, untilMs)).rejects.toThrow(message);
  });

  test('it holds back the daily rings of an overdue task that counts from completion', async () => {
    const { add, run, until, ringsUntil } = await openPhone(platform);
    const pattern = { interval: 5, fromCompletion: true };
    const { id } = await add({ ...TABLETS, ...repeating('daily', '2027-01-05', pattern) });
    await until('2027-01-05T09:00');
    await run(snoozeTask, id, at(8, 12));
    expect(await ringsUntil('2027-01-10T00:00')).toEqual(['08 12:00', '09 08:00']);
  });
});
