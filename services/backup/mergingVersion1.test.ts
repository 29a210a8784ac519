import { mergeInWords } from '@/domain/backup/backupWords';
import { completeTask } from '@/services/tasks/completion';
import { binOf, inWords, tasksIn, tasksOn } from '@/testing/backup/phones';
import { at, idOf, rule, series, upgradedFrom, version1Backup } from '@/testing/backup/version1';
import { backupOf, restore } from '@/testing/backups';

const DAILY = {
  dueDate: '2027-01-05',
  dueTime: '08:00',
  repeat: rule('daily', '2027-01-05'),
  files: ['leaflet'],
};
const TAKEN = { ...DAILY, completedAt: at('01-05T08:10') };
const EDITED = {
  dueDate: '2027-01-06',
  title: '20mg',
  dueTime: '09:00',
  updatedAt: at('01-05T12:00'),
};
const TODAY = { dueDate: '2027-01-10' };

const ticked = (fields, time) => ({ ...fields, completedAt: at(time), updatedAt: at(time) });

test.each([
  ['ticked since', [DAILY], [TAKEN, TODAY]],
  [
    'edited before it, and then caught up',
    [TAKEN, EDITED],
    [TAKEN, ticked({ ...EDITED, dueDate: '2027-01-09' }, '01-09T09:10'), TODAY],
  ],
  [
    'edited again and ticked',
    [TAKEN, EDITED],
    [TAKEN, ticked({ ...EDITED, title: '30mg', dueTime: '10:00' }, '01-06T10:10'), TODAY],
  ],
  [
    'moved before it, and then skipped',
    [TAKEN, { ...EDITED, occurrenceDate: '2027-01-07' }],
    [TAKEN, { ...EDITED, ...TODAY, updatedAt: at('01-09T12:00') }],
  ],
  [
    'single, edited again and ticked',
    [EDITED],
    [ticked({ title: '30mg', dueDate: '2027-01-08' }, '01-08T10:00')],
  ],
])("the phone's own older backup changes nothing in a task that was %s", async (_, then, now) => {
  const core = await upgradedFrom(series('10mg', ...now));
  const before = await tasksIn(core, 'all');
  const summary = await restore(
    core,
    version1Backup(
      series('10mg', ...then),
      at(then.at(-1) === DAILY ? '01-04T12:00' : '01-05T13:00'),
    ),
    'merge',
  );
  expect(await tasksIn(core, 'all')).toEqual(before);
  expect(await binOf(core)).toEqual([]);
  expect(mergeInWords(summary)).toBe('Merged. Nothing in the backup was new.');
});

const FORMS = {
  'before its upgrade': version1Backup,
  'after its upgrade': async (rows) => backupOf(await upgradedFrom(rows)),
};

describe.each(Object.keys(FORMS))("with the other phone's backup from %s", (form) => {
  async function expectEitherWay(one, other, list) {
    for (const [ours, theirs] of [
      [one, other],
      [other, one],
    ]) {
      const core = await upgradedFrom(series('10mg', ...ours));
      await restore(core, await FORMS[form](series('10mg', ...theirs)), 'merge');
      expect(inWords(await tasksIn(core, 'all'))).toEqual(list);
      expect(core.files.contents.size).toBe(1);
    }
  }

  test('a later tick does not put "10mg" back', () =>
    expectEitherWay(
      [TAKEN, EDITED],
      [TAKEN, { dueDate: '2027-01-06', completedAt: at('01-06T08:10') }, { dueDate: '2027-01-07' }],
      ['01-10 09:00 20mg open', '01-06 08:00 10mg done', '01-05 08:00 10mg done'],
    ));

  test('nor does a later tick of the first row', () =>
    expectEitherWay(
      [{ ...DAILY, title: '20mg', updatedAt: at('01-04T12:00') }],
      [TAKEN, { dueDate: '2027-01-06' }],
      ['01-10 08:00 20mg open', '01-05 08:00 10mg done'],
    ));

  test('nor does a later skip', () =>
    expectEitherWay(
      [TAKEN, ticked(EDITED, '01-06T09:10'), { dueDate: '2027-01-07' }],
      [TAKEN, { dueDate: '2027-01-07', updatedAt: at('01-06T20:00') }],
      ['01-10 09:00 20mg open', '01-06 09:00 20mg done', '01-05 08:00 10mg done'],
    ));

  test('a day that both ticked, in rows of their own, is done once', () =>
    expectEitherWay(
      [TAKEN, ticked({ dueDate: '2027-01-09' }, '01-09T08:10'), TODAY],
      [
        TAKEN,
        ticked({ dueDate: '2027-01-09', dueTime: '09:00', id: idOf('a') }, '01-09T09:10'),
        { ...TODAY, id: idOf('b') },
      ],
      ['01-10 09:00 10mg open', '01-09 09:00 10mg done', '01-05 08:00 10mg done'],
    ));

  test('a done row that one phone gave another date is done once', () =>
    expectEitherWay(
      [TAKEN, TODAY],
      [{ ...TAKEN, dueDate: '2027-01-02', updatedAt: at('01-08T12:00') }, TODAY],
      ['01-10 08:00 10mg open', '01-02 08:00 10mg done'],
    ));
});

test('an edit in a version 1 backup arrives although the upgraded phone has ticked since', async () => {
  const core = await upgradedFrom(series('10mg', DAILY));
  await completeTask(core, (await tasksOn(core, '2027-01-05'))[0].id);
  const edited = series('10mg', { ...DAILY, title: '20mg', updatedAt: at('01-04T12:00') });
  await restore(core, version1Backup(edited, at('01-04T13:00')), 'merge');
  expect(inWords(await tasksIn(core, 'open'))).toEqual(['01-10 08:00 20mg open']);
});
