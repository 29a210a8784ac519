import { ACTIVE, selectTasks } from '@/data/tasks';
import { deleteForever } from '@/services/bin';
import { binTask } from '@/services/tasks/binning';
import { completeTask, reopenTask } from '@/services/tasks/completion';
import { editTask } from '@/services/tasks/editing';
import { backupOf, restore } from '@/testing/backups';
import { addTaskWithFiles, repeating } from '@/testing/records';
import { createTestClock, createTestCore } from '@/testing/testCore';

const openTasks = (core) => selectTasks(core.db, `WHERE ${ACTIVE} ORDER BY dueDate, title`);
const openTask = async (core) => (await openTasks(core))[0];
const doneTask = async (core) => (await selectTasks(core.db, "WHERE status = 'done'")).at(-1);

const STEPS = {
  tick: async (core) => completeTask(core, (await openTask(core)).id),
  untick: async (core) => reopenTask(core, (await doneTask(core)).id),
  edit: async (core, side) => editTask(core, (await openTask(core)).id, { title: `Rent ${side}` }),
  bin: async (core) => binTask(core, (await openTask(core)).id),
  async purge(core) {
    const { id } = await doneTask(core);
    await binTask(core, id);
    await deleteForever(core, id);
  },
};

/** Two phones start with January's rent, and each step is a minute after the one before. */
async function phoneAfter(story, into, files = { lease: 'text' }) {
  const clock = createTestClock();
  const phones = { A: createTestCore({ clock }), B: createTestCore({ clock }) };
  await addTaskWithFiles(phones.A, { title: 'Rent', ...repeating('monthly') }, files);
  await restore(phones.B, await backupOf(phones.A), 'replace');
  for (const [side, step] of story.split(', ').map((words) => words.split(' '))) {
    clock.epochMs += 60_000;
    await STEPS[step](phones[side], side);
  }
  await restore(phones[into], await backupOf(phones[into === 'A' ? 'B' : 'A']), 'merge');
  return phones[into];
}

async function mergedAfter(story, into) {
  return (await openTasks(await phoneAfter(story, into))).map(
    (task) =>
      `${task.title} ${task.dueDate.slice(5, 7)}${task.repeat ? '' : ' once'}, ` +
      `${task.attachmentIds.length} file`,
  );
}

test.each([
  ['A tick', ['Rent 02']],
  ['A tick, B tick', ['Rent 02']],
  ['A tick, A untick, A tick, B tick', ['Rent 02']],
  ['A tick, A tick, B tick', ['Rent 03']],
  ['A tick, B tick, B untick', ['Rent 01']],
  ['A tick, B edit', ['Rent B 01']],
  ['A tick, A edit, B tick', ['Rent A 02']],
  ['A tick, A edit, B tick, B edit', ['Rent A 02 once', 'Rent B 02']],
  ['A tick, A tick, B edit', ['Rent B 01 once', 'Rent 03']],
  ['A tick, A edit, B edit', ['Rent B 01 once', 'Rent A 02']],
  ['A edit, A tick, A purge', ['Rent 01 once', 'Rent A 02']],
])('after %s, a merge either way leaves open %j', async (story, expected) => {
  const withFiles = expected.map((task) => `${task}, 1 file`);
  expect(await mergedAfter(story, 'A')).toEqual(withFiles);
  expect(await mergedAfter(story, 'B')).toEqual(withFiles);
});

test('a month ticked on both phones is done once', async () => {
  const { db } = await phoneAfter('A tick, A tick, B tick, B tick', 'A', {});
  const tasks = await selectTasks(db, 'ORDER BY dueDate');
  expect(tasks.map(({ dueDate, status }) => `${dueDate.slice(5, 7)} ${status}`)).toEqual([
    '01 done',
    '02 done',
    '03 open',
  ]);
});

test('a series ended in the Bin is not revived by its untouched twin', async () => {
  expect(await mergedAfter('B tick, A tick, A bin', 'A')).toEqual([]);
});
