import { putAttachments } from '@/data/attachments';
import { readDeviceState, writeDeviceState } from '@/data/preferences';
import { putSeries, putStored } from '@/data/writeTimelines';
import { upgradeEdit } from '@/domain/backup/upgradeEdit';
import type { Version1Edit } from '@/domain/backup/upgradeEdit';
import { upgradeSnooze } from '@/domain/backup/upgradeSnooze';
import { upgradeTasks } from '@/domain/backup/upgradeTasks';
import type { Version1Task } from '@/domain/backup/version1Rows';
import type { Sql } from '@/domain/ports/database';
import { stepThrough } from '@/domain/steps';
import type { Attachment } from '@/domain/tasks/task';

type TaskRow = Omit<Version1Task, 'pristine' | 'repeat' | 'attachmentIds'> & {
  pristine: number;
  repeat: string | null;
  attachmentIds: string;
};

/** Turns version 1's tasks into series and occurrences, as a restore of its backups does. */
export async function convertTasks(tx: Sql): Promise<void> {
  const rows = await tx.all<TaskRow>(
    `SELECT *, (SELECT json_group_array(id) FROM task_attachments WHERE taskId = tasks.id) AS attachmentIds
     FROM tasks ORDER BY rowid`,
  );
  const tasks = rows.map((row) =>
    Object.assign(row as Omit<TaskRow, 'pristine' | 'repeat' | 'attachmentIds'>, {
      pristine: row.pristine === 1,
      repeat: row.repeat && JSON.parse(row.repeat),
      attachmentIds: JSON.parse(row.attachmentIds),
    }),
  );
  const files = await tx.all<Attachment>('SELECT * FROM task_attachments ORDER BY rowid');
  const { attachments, names, ...upgraded } = await stepThrough(upgradeTasks(tasks, files));
  const [armed] = await tx.all<{ zone: string }>(
    'SELECT zone FROM alarms ORDER BY fireAt DESC LIMIT 1',
  );
  const timelines = upgraded.timelines.map((each) =>
    armed ? upgradeSnooze(each, armed.zone) : each,
  );

  await putSeries(tx, timelines);
  await putStored(
    tx,
    timelines.flatMap(({ series, stored }) => stored.map((record) => ({ series, record }))),
  );
  await putAttachments(tx, attachments);
  const edit = (await readDeviceState(tx)).interruptedEdit as Version1Edit | null;
  if (edit) await writeDeviceState(tx, { interruptedEdit: upgradeEdit(edit, names) });
}
