import { DENTIST, openPhone, PLATFORMS } from '@/testing/phone/openPhone';

/** Saves a reminder, and gives the question that follows time to be answered. */
async function saveReminder({ app, add }) {
  await add(DENTIST);
  await new Promise(setImmediate);
  return app.core.reminders.health();
}

describe.each(PLATFORMS)('%s', (platform) => {
  test('permission is asked for when the first reminder is saved, and it then rings', async () => {
    const tools = await openPhone(platform, { permission: 'unasked' });
    await tools.add({ title: 'No date' });
    expect(tools.app.core.reminders.health()).toMatchObject({
      permission: 'undetermined',
      failure: null,
    });
    expect(tools.phone.questionsShown).toBe(0);
    expect(await saveReminder(tools)).toMatchObject({ permission: 'granted', failure: null });
    expect(await tools.ringsUntil('2027-01-06T00:00')).toEqual(['05 08:00']);
  });

  test('a refusal is shown as one, also after a restart, and is not asked about again', async () => {
    const tools = await openPhone(platform, { permission: 'unasked', willAllow: false });
    expect(await saveReminder(tools)).toMatchObject({ permission: 'denied', failure: null });
    tools.app.kill();
    await tools.app.open();
    expect(await saveReminder(tools)).toMatchObject({ permission: 'denied', failure: null });
    expect(tools.phone.questionsShown).toBe(1);
  });

  test('reminders ring once they are allowed in the system settings', async () => {
    const tools = await openPhone(platform, { permission: 'blocked' });
    await saveReminder(tools);
    tools.phone.permission = 'allowed';
    await tools.app.open();
    expect(tools.app.core.reminders.health()).toMatchObject({
      permission: 'granted',
      failure: null,
    });
    expect(await tools.ringsUntil('2027-01-06T00:00')).toEqual(['05 08:00']);
  });

  test('notifications that are switched off count as denied', async () => {
    const { app } = await openPhone(platform, { permission: 'switchedOff' });
    expect(app.core.reminders.health().permission).toBe('denied');
  });

  test('a silenced channel or sound counts as muted', async () => {
    const { phone, app, add } = await openPhone(platform);
    await add(DENTIST);
    if (platform === 'ios') phone.allowsSound = false;
    else phone.channels.get('reminders-sound-v1').importance = 4;
    await app.open();
    expect(app.core.reminders.health().permission).toBe('muted');
  });
});
