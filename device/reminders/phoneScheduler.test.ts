import { fakeNotifications, responseTo } from '@/testing/phone/fakeNotifications';
import { FakePhone } from '@/testing/phone/FakePhone';
import { createPhoneScheduler } from './phoneScheduler';

const NOON = Date.UTC(2027, 0, 4, 12);
const DETAILS = { title: 'Tablets', body: 'Due', wallClock: '2027-01-04T12:00' };

function setUp(platform) {
  const phone = new FakePhone(platform, Date.UTC(2027, 0, 4, 10), 'Europe/London');
  const notifications = fakeNotifications(phone);
  const scheduler = createPhoneScheduler({ platform, library: notifications.library });
  return { phone, notifications, scheduler };
}

describe.each([false, true])('with the app in front: %s', (isInFront) => {
  test.each([
    ['android', 'both', true, true],
    ['android', 'sound', true, false],
    ['android', 'vibration', false, true],
    ['ios', 'both', true, true],
    ['ios', 'sound', true, true],
    ['ios', 'vibration', false, true],
  ] as const)('on %s, %s sounds: %s, vibrates: %s', async (platform, style, sounds, vibrates) => {
    const { phone, notifications, scheduler } = setUp(platform);
    if (isInFront) phone.askApp = notifications.ringInFront;
    await scheduler.prepare(10);
    await scheduler.schedule('a', NOON, style, DETAILS);
    expect(await phone.passTimeTo(NOON)).toMatchObject([{ id: 'a', at: NOON, sounds, vibrates }]);
  });
});

describe.each(['ios', 'android'])('%s', (platform) => {
  test('an id replaces its alarm, and alarms can be listed and cancelled', async () => {
    const { scheduler } = setUp(platform);
    for (const id of ['a', 'b', 'a', 'c']) await scheduler.schedule(id, NOON, 'both', DETAILS);
    await scheduler.cancel('b');
    expect(await scheduler.pendingIds()).toEqual(['a', 'c']);
    await scheduler.cancelAll();
    expect(await scheduler.pendingIds()).toEqual([]);
  });

  test('the response that launched the app is delivered to the first listener only', async () => {
    const { phone, notifications, scheduler } = setUp(platform);
    await scheduler.schedule('a', NOON, 'both', DETAILS);
    notifications.emitResponse(responseTo((await phone.passTimeTo(NOON))[0], 'snooze-15'));
    const listener = { onResponse: jest.fn(), onRing: jest.fn() };
    scheduler.listen(listener)();
    scheduler.listen(listener);
    expect(listener.onResponse.mock.calls).toMatchObject([
      [{ alarmId: 'a', action: 'snooze', minutes: 15 }],
    ]);
  });
});
