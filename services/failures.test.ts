import * as fc from 'fast-check';
import { Refusal } from '@/domain/errors';
import { createMemoryLogFile } from '@/testing/memoryLogFile';
import { add } from '@/testing/sampleTasks';
import { createTestCore } from '@/testing/testCore';

const SAVING = "Couldn't save the task";
const rejected = (call, cause) =>
  new Error(`Call to function '${call}' has been rejected.\n→ Caused by: ${cause}`);

test('a database that is really full is blamed on space', async () => {
  const core = createTestCore();
  await core.db.all('PRAGMA max_page_count = 1');
  const error = await add(core, { title: 'Rent', body: 'x'.repeat(50_000) }).catch(
    (cause) => cause,
  );
  expect(core.failures.report(SAVING, error)).toBe(
    "Couldn't save the task. The phone is out of storage space. Free some, then try again.",
  );
});

test.each([
  [rejected('File.write', 'write failed: ENOSPC (No space left on device)'), 'out of storage'],
  [new Error('You can’t save the file “a” because there isn’t enough space.'), 'out of storage'],
  [new DOMException('Not stored.', 'QuotaExceededError'), 'out of storage'],
  [rejected('runAsync', 'Error code 11: database disk image is malformed'), 'data is damaged'],
  [rejected('runAsync', 'Error code 5: database is locked'), 'in use elsewhere'],
  [rejected('copyAsync', 'java.io.FileNotFoundException: a.pdf'), 'not on the phone'],
  [rejected('open', 'FileNotFoundException: EACCES (Permission denied)'), 'refused access'],
  [rejected('runAsync', 'no such column: colour'), 'The error was “no such column: colour”.'],
  ['thrown text', 'The error was “thrown text”.'],
  [undefined, 'The error was “undefined”.'],
])('%s is told as "%s"', (error, cause) => {
  const told = createTestCore().failures.report(SAVING, error);
  expect(told).toContain(cause);
  expect(told.includes('space')).toBe(cause === 'out of storage');
});

test('a refusal is told in its own words, and not logged', () => {
  const { failures } = createTestCore();
  expect(failures.report(SAVING, new Refusal('Enter a title.'))).toBe('Enter a title.');
  expect(failures.log()).toEqual([]);
});

test('nothing that an error quotes reaches the log', () => {
  const around = fc
    .array(fc.constantFrom('\n', '    at ', ' (', ':1:2)', 'Error', ': ', '/', '.pdf', 'ENOSPC'))
    .map((parts) => parts.join(''));
  const staysOut = fc.property(around, around, (before, after) => {
    const { failures, logFile } = createTestCore();
    const text = `${before}clinic${after}`;
    const coded = Object.assign(new Error(text), { code: `${text}.pdf` });
    for (const error of [text, { message: text }, coded]) failures.report(SAVING, error);
    expect(logFile.read()).toContain(SAVING);
    expect(logFile.read()).not.toContain('clinic');
  });
  fc.assert(staysOut, { seed: 11, examples: [['\n    at ', ' (/:1:2)']] });
});

test('the log survives a restart, keeps the latest 50, and can be cleared', () => {
  const core = createTestCore();
  for (let count = 1; count <= 60; count++) core.failures.report(`Failure ${count}`, 'ENOSPC');
  const { failures } = createTestCore(core);
  expect(failures.log()).toHaveLength(50);
  expect(failures.log()[0]).toBe('2027-01-04 10:00 Failure 60. The phone is out of storage space');
  failures.clearLog();
  expect(createTestCore(core).failures.log()).toEqual([]);
});

test('a failure that keeps coming pushes no other out', () => {
  const { failures, clock } = createTestCore();
  failures.report('Once', null);
  for (let minute = 1; minute <= 90; minute++) {
    clock.epochMs += 60_000;
    failures.report('Again', null);
  }
  expect(failures.log()).toEqual([
    '2027-01-04 11:30 Again',
    '2027-01-04 10:01 Again',
    '2027-01-04 10:00 Once',
  ]);
});

test('a log that cannot be written goes on in memory', () => {
  const logFile = createMemoryLogFile();
  logFile.write = () => {
    throw new Error('ENOSPC');
  };
  const { failures } = createTestCore({ logFile });
  expect(failures.report(SAVING, 'ENOSPC')).toContain('out of storage');
  expect(failures.log()).toHaveLength(1);
});
