import { isSingle } from '@/domain/series/series';
import { dayAndMonth } from '@/domain/time/dateWords';
import { yearOf } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { counted, listed } from '@/domain/words';
import type { Backup } from './format';

/** "4 Jan 2027 at 10:00" */
export function backupDate({ createdAt }: Backup, { zone, timeStyle }: Now): string {
  const { date, time } = momentAt(Date.parse(createdAt), zone);
  return `${dayAndMonth(date)} ${yearOf(date)} at ${timeInWords(time, timeStyle)}`;
}

/** "3 tasks, 2 notes and 1 file, with 4 more items in the Bin" */
export function backupCounts({ timelines, notes, attachments }: Backup): string {
  // As the lists have them: a series that goes on is one task, and so is each done occurrence.
  const tasks: { deletedAt: string | null }[] = [];
  for (const { series, stored } of timelines) {
    const before = tasks.length;
    for (const record of stored) if (record.status === 'done') tasks.push(record);
    if (isSingle(series) ? tasks.length === before : series.phases.length > 0) tasks.push(series);
  }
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

export interface MergeCounts {
  added: number;
  changed: number;
  /** Copies that went to the Bin. */
  binned: number;
}

export interface MergeSummary {
  tasks: MergeCounts;
  notes: MergeCounts;
  filesAdded: number;
}

/** "Merged. Added 2 tasks and 1 file. Changed 1 note." */
export function mergeInWords({ tasks, notes, filesAdded }: MergeSummary): string {
  const sentence = (start: string, counts: Record<string, number>): string[] => {
    const parts = Object.entries(counts).flatMap(([noun, count]) =>
      count > 0 ? counted(count, noun) : [],
    );
    return parts.length > 0 ? [`${start} ${listed(parts)}.`] : [];
  };
  const sentences = [
    ...sentence('Added', { task: tasks.added, note: notes.added, file: filesAdded }),
    ...sentence('Changed', { task: tasks.changed, note: notes.changed }),
    ...sentence('What had to make way is in the Bin, as', {
      task: tasks.binned,
      note: notes.binned,
    }),
  ];
  return `Merged. ${sentences.join(' ') || 'Nothing in the backup was new.'}`;
}
