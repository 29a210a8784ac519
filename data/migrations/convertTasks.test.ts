import { changesBetween } from '@/domain/changesBetween';
import { editTask, addTask } from '@/services/tasks/editing';
import { resumeEdit } from '@/services/tasks/interruptedEdit';
import { inWords, tasksIn, tasksOn } from '@/testing/backup/phones';
import { at, rule, series, upgradedFrom } from '@/testing/backup/version1';

const [DONE, OPEN] = series(
  'Tablets',
  {
    dueDate: '2027-01-10',
    dueTime: '08:00',
    repeat: rule('daily', '2027-01-10'),
    completedAt: at('01-10T08:10'),
  },
  { dueDate: '2027-01-11' },
);

/** Version 1 was ended with these changes in its editor, and the user saves them after the upgrade. */
async function savedAfterUpgrade(task, changes) {
  const initial = { ...(task ?? OPEN), attachments: [] };
  const value = JSON.stringify({ task, initial, draft: { ...initial, ...changes } });
  const core = await upgradedFrom([DONE, OPEN], {
    device_state: [{ key: 'interruptedEdit', value }],
  });
  const { edit } = await resumeEdit(core, { recoverPhotos: async () => [] } as never);
  if (!edit.task) await addTask(core, edit.draft);
  else
    await editTask(
      core,
      edit.task.id,
      changesBetween(edit.initial, edit.draft),
      edit.task.hasOwnContent,
    );
  return core;
}

test('an interrupted edit of the open task changes the series', async () => {
  const core = await savedAfterUpgrade(OPEN, {
    title: 'Drops',
    dueTime: '09:00',
    occurrenceTime: '09:00',
    reminderOffsetMin: 10,
  });
  expect(inWords(await tasksIn(core, 'all'))).toEqual([
    '01-11 09:00 Drops open',
    '01-10 08:00 Tablets done',
  ]);
  expect(await tasksOn(core, '2027-01-12')).toMatchObject([{ dueTime: '09:00', reminders: [10] }]);
});

test('an interrupted edit of a done task changes it alone', async () => {
  const core = await savedAfterUpgrade(DONE, { title: 'Half' });
  expect(inWords(await tasksIn(core, 'all'))).toEqual([
    '01-11 08:00 Tablets open',
    '01-10 08:00 Half done',
  ]);
});

test('an interrupted new task is added with its repeat', async () => {
  const core = await savedAfterUpgrade(null, { title: 'Drops' });
  expect(inWords(await tasksOn(core, '2027-01-12'))).toEqual([
    '01-12 08:00 Drops open',
    '01-12 08:00 Tablets open',
  ]);
});
