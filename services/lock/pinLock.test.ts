import { createMemorySecrets } from '@/testing/memorySecrets';
import { createTestCore } from '@/testing/testCore';
import { createPinLock } from './pinLock';

const PIN = '482913';
const NO_PIN = { hasPin: false, lockUntil: null };

async function phoneWithPin() {
  const core = createTestCore();
  const secrets = createMemorySecrets();
  const restart = () => createPinLock(createTestCore(core), secrets);
  const lock = restart();
  await lock.set(PIN);
  const waitMs = async (asked = lock) => {
    const { lockUntil } = await asked.status();
    return lockUntil && lockUntil - core.clock.epochMs;
  };
  const fail = async (times: number) => {
    for (let entry = 0; entry < times; entry++) expect(await lock.check('0000')).toBe(false);
  };
  return { core, secrets, lock, restart, waitMs, fail };
}

test('accepts the PIN alone, also after a restart', async () => {
  const lock = (await phoneWithPin()).restart();
  expect(await lock.status()).toEqual({ hasPin: true, lockUntil: null });
  expect(await lock.check('48291')).toBe(false);
  expect(await lock.check(PIN)).toBe(true);
});

test('leading zeros count', async () => {
  const { lock } = await phoneWithPin();
  await lock.set('00123');
  expect([await lock.check('0123'), await lock.check('00123')]).toEqual([false, true]);
});

test.each(['', '123', '1234567', '12a4', '1234\n', '-1234'])(
  'refuses %j as a PIN',
  async (text) => {
    const { lock } = await phoneWithPin();
    await expect(lock.set(text)).rejects.toThrow('A PIN has 4 to 6 digits.');
    await expect(lock.check(text)).rejects.toThrow('A PIN has 4 to 6 digits.');
    expect(await lock.check(PIN)).toBe(true);
  },
);

test('stores a freshly salted hash, and none of it in the database', async () => {
  const { core, secrets, lock } = await phoneWithPin();
  const first = JSON.parse(secrets.entries.get('pin'));
  await lock.set(PIN);
  const second = JSON.parse(secrets.entries.get('pin'));
  expect(second.pinHash).toBe(await secrets.hash(second.pinSalt + PIN));
  expect(second.pinHash).not.toBe(first.pinHash);
  const database = core.driver.raw.serialize();
  expect([PIN, second.pinHash, second.pinSalt].filter((text) => database.includes(text))).toEqual(
    [],
  );
});

test('waits 30 s after the fifth wrong entry, and twice as long after each further one', async () => {
  const { core, fail, waitMs } = await phoneWithPin();
  await fail(4);
  expect(await waitMs()).toBeNull();
  for (const expected of [30_000, 60_000, 120_000, 240_000]) {
    await fail(1);
    expect(await waitMs()).toBe(expected);
    core.clock.epochMs += expected;
  }
});

test('during a wait nothing is accepted or counted, and the right PIN then clears the count', async () => {
  const { core, lock, fail, waitMs } = await phoneWithPin();
  await fail(5);
  core.clock.epochMs += 29_999;
  await fail(3);
  expect(await lock.check(PIN)).toBe(false);
  core.clock.epochMs += 1;
  expect(await lock.check(PIN)).toBe(true);
  await fail(4);
  expect(await waitMs()).toBeNull();
});

test('entries made at once are each counted', async () => {
  const { lock, waitMs } = await phoneWithPin();
  const entries = ['1111', '2222', '3333', '4444', '5555', PIN];
  expect(await Promise.all(entries.map(lock.check))).toEqual(entries.map(() => false));
  expect(await waitMs()).toBe(30_000);
});

test('the count and the wait survive a restart', async () => {
  const { core, fail, restart, waitMs } = await phoneWithPin();
  await fail(4);
  await restart().check('0000');
  core.clock.epochMs += 10_000;
  expect(await waitMs(restart())).toBe(20_000);
});

test('a clock set back does not lengthen the wait', async () => {
  const { core, lock, fail, waitMs } = await phoneWithPin();
  await fail(5);
  core.clock.set('2020-01-01T00:00');
  expect(await waitMs()).toBe(30_000);
  core.clock.epochMs += 30_000;
  expect(await lock.check(PIN)).toBe(true);
});

test('a full disk stops neither the lockout nor the right PIN, and keeps the old PIN', async () => {
  const { core, secrets, lock, fail, waitMs } = await phoneWithPin();
  secrets.isFull = true;
  await expect(lock.set('1111')).rejects.toThrow();
  await fail(5);
  expect(await waitMs()).toBe(30_000);
  core.clock.epochMs += 30_000;
  expect(await lock.check(PIN)).toBe(true);
});

test('a start with the keystore closed stays locked, and takes the PIN once it opens', async () => {
  const { secrets, restart } = await phoneWithPin();
  secrets.isClosed = true;
  const lock = restart();
  expect((await lock.status()).hasPin).toBe(true);
  await expect(lock.check(PIN)).rejects.toThrow();
  secrets.isClosed = false;
  expect([await lock.check('0000'), await lock.check(PIN)]).toEqual([false, true]);
});

test('turning the lock off removes the record', async () => {
  const { secrets, lock, restart } = await phoneWithPin();
  await lock.remove();
  expect(secrets.entries.size).toBe(0);
  expect([await lock.status(), await restart().status()]).toEqual([NO_PIN, NO_PIN]);
});

describe('a reinstall, with the Keychain left behind', () => {
  test('clears the forgotten PIN and its lockout', async () => {
    const { secrets, fail } = await phoneWithPin();
    await fail(5);
    expect(await createPinLock(createTestCore(), secrets).status()).toEqual(NO_PIN);
    expect(secrets.entries.size).toBe(0);
  });

  test('does not bring the old PIN back when the Keychain could not be changed', async () => {
    const { secrets } = await phoneWithPin();
    const reinstalled = createTestCore();
    secrets.isClosed = true;
    const lock = createPinLock(reinstalled, secrets);
    expect(await lock.status()).toEqual(NO_PIN);
    await expect(lock.set('1111')).rejects.toThrow();
    secrets.isClosed = false;
    expect(await createPinLock(reinstalled, secrets).status()).toEqual(NO_PIN);
  });
});
