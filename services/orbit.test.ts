import { forEachPlace } from '@/domain/orbit/rings';
import { addDays } from '@/domain/time/localDate';
import { addDue } from '@/testing/dueTasks';
import { createTestClock, createTestCore } from '@/testing/testCore';
import { loadOrbit, loadPlace } from './orbit';
import { changeSettings } from './settings';
import { undoChange } from './tasks/acting';
import { deleteTask } from './tasks/binning';
import { completeTask } from './tasks/completion';

async function titles(core) {
  const { crowds } = await loadOrbit(core);
  return forEachPlace((place) => crowds[place].tasks.map((task) => task.title).join(' '));
}

describe.each([0, 1, 2, 3, 4, 5, 6])('with weeks from day %i', (weekStart) => {
  test.each([
    ['an ordinary night', '2027-01-04', 'Europe/London'],
    ['New Year', '2026-12-31', 'Pacific/Auckland'],
    ['the day the clocks go forward', '2027-03-28', 'Europe/London'],
    ['the day the clocks go back', '2027-11-07', 'America/Los_Angeles'],
    ['a midnight that the clocks skip', '2027-09-04', 'America/Santiago'],
  ])('the rings turn at local midnight: %s', async (_name, today, zone) => {
    const core = createTestCore({ clock: createTestClock(`${today}T00:00`, zone) });
    await changeSettings(core, { weekStart });
    for (const days of [-400, 0, 1, 3, 4, 7, 8, 9]) {
      await addDue(core, `${days}`, addDays(today, days), { dueTime: '00:00' });
    }
    await addDue(core, 'none', null);
    const allDay = { today: '-400 0', soon: '1 3', week: '4 7', later: '8 9', tray: 'none' };
    expect(await titles(core)).toEqual(allDay);
    core.clock.set(`${today}T23:59`);
    expect(await titles(core)).toEqual(allDay);
    core.clock.epochMs += 60_000;
    expect(await titles(core)).toEqual({
      today: '-400 0 1',
      soon: '3 4',
      week: '7 8',
      later: '9',
      tray: 'none',
    });
  });
});

test('done and binned tasks leave, a repeat moves out, and Undo brings it back', async () => {
  const core = createTestCore();
  await deleteTask(core, (await addDue(core, 'Gone', '2027-01-04')).id);
  const { id } = await addDue(core, 'Bins', '2027-01-04', { every: 'weekly' });
  const completion = await completeTask(core, id);
  expect(await titles(core)).toMatchObject({ today: '', week: 'Bins' });
  expect((await loadOrbit(core)).doneToday).toBe(1);
  await undoChange(core, completion);
  expect(await titles(core)).toMatchObject({ today: 'Bins', week: '' });
  expect((await loadOrbit(core)).doneToday).toBe(0);
});

test('a crowded place counts all of its tasks and loads the soonest', async () => {
  const core = createTestCore();
  for (let days = 40; days > 7; days--) await addDue(core, `${days}`, addDays('2027-01-04', days));
  const { later } = (await loadOrbit(core)).crowds;
  expect(later.total).toBe(33);
  expect(later.tasks.slice(0, 2)).toMatchObject([{ title: '8' }, { title: '9' }]);
  expect(await loadPlace(core, 'later', 2)).toEqual(later.tasks.slice(0, 2));
});
