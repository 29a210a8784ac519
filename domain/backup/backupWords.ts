import { dayAndMonth } from '@/domain/time/dateWords';
import { yearOf } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import { counted, listed } from '@/domain/words';
import type { Backup } from './format';

/** "4 Jan 2027 at 10:00" */
export function backupDate({ createdAt }: Backup, zone: string): string {
  const { date, time } = momentAt(Date.parse(createdAt), zone);
  return `${dayAndMonth(date)} ${yearOf(date)} at ${time}`;
}

/** "3 tasks, 2 notes and 1 file, with 4 more items in the Bin" */
export function backupCounts({ tasks, notes, attachments }: Backup): string {
  const [taskCount = 0, noteCount = 0] = [tasks, notes].map(
    (records) => records.filter(({ deletedAt }) => !deletedAt).length,
  );
  const binned = tasks.length + notes.length - taskCount - noteCount;
  const counts = listed([
    counted(taskCount, 'task'),
    counted(noteCount, 'note'),
    counted(new Set(attachments.map(({ localPath }) => localPath)).size, 'file'),
  ]);
  return binned > 0 ? `${counts}, with ${counted(binned, 'more item')} in the Bin` : counts;
}
