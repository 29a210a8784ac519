import { restoreFromBin } from '@/services/bin';
import { FIRST_PAGE, search } from '@/services/search/search';
import { loadStatistics } from '@/services/statistics';
import { binOf, fileNamesOf, inWords, tasksIn, tasksOn } from '@/testing/backup/phones';
import { at, idOf, restoredFrom, rule, series, upgradedFrom } from '@/testing/backup/version1';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { createTestCore } from '@/testing/testCore';

const DAILY = { dueDate: '2027-01-05', dueTime: '08:00', repeat: rule('daily', '2027-01-01') };
const TAKEN = { ...DAILY, completedAt: at('01-05T08:10') };

const listOf = async (core) => inWords(await tasksIn(core, 'all'));

describe.each([
  ['database', upgradedFrom],
  ['backup', restoredFrom],
])('from a version 1 %s', (_, from) => {
  /** Also holds that what it became can be backed up and restored. */
  async function open(...rows) {
    const [core, next] = [await from(rows.flat()), createTestCore()];
    await restore(next, await backupOf(core), 'replace');
    expect(await everythingIn(next)).toEqual(await everythingIn(core));
    return core;
  }

  test('each done task keeps its own text, files and time of completion', async () => {
    const core = await open(
      series(
        '10mg',
        { ...TAKEN, body: 'Café', color: 'red', files: ['leaflet'] },
        {
          title: '20mg',
          body: '',
          dueDate: '2027-01-06',
          dueTime: '21:00',
          files: ['leaflet', 'letter'],
          completedAt: at('01-07T03:00'),
          completedOn: '2027-01-06',
        },
        { title: '30mg', dueDate: '2027-01-10', color: 'teal', files: ['letter'] },
      ),
    );
    const tasks = await tasksIn(core, 'all');
    expect(inWords(tasks)).toEqual([
      '01-10 21:00 30mg open',
      '01-06 21:00 20mg done',
      '01-05 08:00 10mg done',
    ]);
    expect(tasks).toMatchObject([
      { color: 'teal', body: '', reminders: [0] },
      { color: 'red', body: '', completedAt: at('01-07T03:00'), completedOn: '2027-01-06' },
      { color: 'red', body: 'Café', completedAt: at('01-05T08:10'), completedOn: '2027-01-05' },
    ]);
    const files = await Promise.all(tasks.map(({ id }) => fileNamesOf(core, id)));
    expect(files).toEqual([['letter'], ['leaflet', 'letter'], ['leaflet']]);
    const found = await search(core, { text: 'cafe', limits: FIRST_PAGE });
    expect(found.tasks.hits).toMatchObject([{ item: { title: '10mg' } }]);
  });

  test("no day before the open task's date is missed", async () => {
    const core = await open(series('Tablets', TAKEN, { dueDate: '2027-01-08' }));
    const days = ['04', '05', '06', '07', '08', '09', '10'].map((day) =>
      tasksOn(core, `2027-01-${day}`),
    );
    expect(inWords((await Promise.all(days)).flat())).toEqual([
      '01-05 08:00 Tablets done',
      '01-08 08:00 Tablets missed',
      '01-09 08:00 Tablets missed',
      '01-10 08:00 Tablets open',
    ]);
    expect((await loadStatistics(core, 1)).missed).toBe(2);
  });

  test('a birthday that was entered with its year is overdue once', async () => {
    const core = await open(
      series('Ann', { dueDate: '1980-03-02', repeat: rule('yearly', '1980-03-02') }),
    );
    expect(await tasksIn(core, 'all')).toMatchObject([{ dueDate: '1980-03-02' }]);
    expect(inWords(await tasksOn(core, '2027-03-02'))).toEqual(['03-02 Ann open']);
  });

  test('a moved occurrence stays where it was put, and the next ones keep to the rule', async () => {
    const slot = { occurrenceDate: '2027-01-12', occurrenceTime: '09:00' };
    const core = await open(
      series('Clean', {
        ...slot,
        dueDate: '2027-01-21',
        dueTime: '18:00',
        repeat: rule('weekly', '2027-01-12'),
      }),
    );
    expect(await listOf(core)).toEqual(['01-19 09:00 Clean open', '01-21 18:00 Clean open']);
  });

  test('a snooze shows, and rings', async () => {
    const snoozedUntil = at('01-10T12:05');
    const core = await open(series('Call', { dueDate: '2027-01-10', snoozedUntil }));
    await core.reminders.sync();
    expect(await tasksIn(core, 'all')).toMatchObject([{ snoozedUntil }]);
    expect(core.scheduler.pending()).toMatchObject([{ fireAt: Date.parse(snoozedUntil) }]);
  });

  test('the Bin has its items, and each can be restored', async () => {
    const core = await open(
      series(
        'Tablets',
        { ...TAKEN, deletedAt: at('01-10T09:00') },
        { dueDate: '2027-01-11', deletedAt: at('01-10T10:00') },
      ),
      series('Errand', { deletedAt: at('01-08T10:00') }),
      series('Letter', { completedAt: at('01-02T10:00'), deletedAt: at('01-07T10:00') }),
    );
    const bin = await binOf(core);
    expect(await listOf(core)).toEqual([]);
    expect(bin.map(({ title }) => title)).toEqual(['Tablets', 'Tablets', 'Errand', 'Letter']);
    for (const item of bin) await restoreFromBin(core, item);
    expect(await listOf(core)).toEqual([
      '01-11 08:00 Tablets open',
      'Errand open',
      '01-05 08:00 Tablets done',
      'Letter done',
    ]);
  });

  test('the manual order holds', async () => {
    const core = await open(
      series('Last', { manualOrder: 2 }),
      series('Middle', { ...TAKEN, manualOrder: 9 }, { dueDate: '2027-01-11', manualOrder: 0.5 }),
      series('First', { manualOrder: -3 }),
    );
    expect((await tasksIn(core, 'open', 'manual')).map(({ title }) => title)).toEqual([
      'First',
      'Middle',
      'Last',
    ]);
  });

  test('rows that share a slot all come through', async () => {
    const again = { ...TAKEN, dueDate: '2027-01-11' };
    const core = await open(series('Tablets', again, { completedAt: at('01-05T09:00') }, {}));
    expect((await listOf(core)).sort()).toEqual([
      '01-11 08:00 Tablets done',
      '01-11 08:00 Tablets done',
      '01-11 08:00 Tablets open',
    ]);
  });

  test('an open row in the Bin beside the one that replaced it is a task of its own', async () => {
    const core = await open(
      series(
        'Old',
        { ...DAILY, deletedAt: at('01-06T10:00') },
        { title: 'New', dueDate: '2027-01-11', createdAt: at('01-07T10:00') },
      ),
    );
    await restoreFromBin(core, (await binOf(core))[0]);
    expect(await listOf(core)).toEqual(['01-05 08:00 Old open', '01-11 08:00 New open']);
  });

  const second = { dueDate: '2027-01-06', completedAt: at('01-06T08:10') };
  test.each([
    [
      'ended',
      { ...second, repeat: { ...DAILY.repeat, until: '2027-01-06' } },
      '01-06 08:00 Tablets done',
    ],
    ['was given a later end once done', second, '01-06 08:00 Tablets done'],
    [
      'had its open row deleted forever',
      { ...second, successorId: idOf('gone') },
      '01-06 08:00 Tablets done',
    ],
    ['lost its repeat', { dueDate: '2027-01-03', repeat: null }, '01-03 08:00 Tablets open'],
    ['lost its date', { dueDate: null, dueTime: null, repeat: null }, 'Tablets open'],
  ])('a series that %s does not start again', async (_, last, words) => {
    const core = await open(series('Tablets', TAKEN, last));
    await core.reminders.sync();
    expect(await listOf(core)).toEqual([words, '01-05 08:00 Tablets done']);
    expect([core.scheduler.pending(), await binOf(core)]).toEqual([[], []]);
    expect((await loadStatistics(core, 1)).missed).toBe(0);
  });

  test('two phones that had got to different days name the occurrences alike', async () => {
    const behind = series('Tablets', TAKEN, { dueDate: '2027-01-06' });
    const ahead = series(
      'Tablets',
      TAKEN,
      { ...second, id: idOf('theirs') },
      { dueDate: '2027-01-07' },
    );
    for (const core of [await open(behind), await open(ahead.reverse())]) {
      for (const date of ['2027-01-05', '2027-01-06', '2027-01-07']) {
        expect(await tasksOn(core, date)).toMatchObject([
          { id: `${idOf('Tablets')}_${date}T08:00` },
        ]);
      }
    }
  });
});
