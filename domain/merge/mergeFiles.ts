import { ATTACHMENTS_PER_TASK } from '@/constants/limits';
import { filter, forEach, keyed, map } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import type { Attachment } from '@/domain/tasks/task';

/** The attachment ids of both sides as one list. */
export type JoinFiles = (ours: string[], theirs: string[]) => string[];

export interface FileMerge {
  /** The backup's records that the phone lacks, or has lost the file of. */
  arriving: Attachment[];
  join: JoinFiles;
  /** The ids that `join` has had no room for since this was last called, and that the phone lacks. */
  takeOverflow(): string[];
}

/** `ours` are the phone's records whose files it has. A record's file never changes. */
export function* mergeFiles(ours: Attachment[], theirs: Attachment[]): Steps<FileMerge> {
  const records = yield* keyed(ours, ({ id }) => id);
  const onPhone = yield* keyed(ours, ({ localPath }) => localPath);
  // Wherever the two sides have a record of a file in common, the phone's copy serves for all.
  const sameFiles = new Map<string, string>();
  yield* forEach(theirs, ({ id, localPath }) => {
    const ourFile = records.get(id)?.localPath;
    if (ourFile) sameFiles.set(localPath, ourFile);
  });
  const arriving = yield* map(yield* filter(theirs, ({ id }) => !records.has(id)), (record) => ({
    ...record,
    localPath: sameFiles.get(record.localPath) ?? record.localPath,
  }));
  yield* forEach(arriving, (record) => records.set(record.id, record));

  const fileOf = (id: string): string => records.get(id)?.localPath ?? id;
  const overflow = new Map<string, string>();
  return {
    arriving,
    join(ourIds, theirIds) {
      const files = new Set(ourIds.map(fileOf));
      const ids = [...ourIds, ...theirIds.filter((id) => !files.has(fileOf(id)))];
      for (const id of ids.splice(ATTACHMENTS_PER_TASK)) {
        if (!onPhone.has(fileOf(id))) overflow.set(fileOf(id), id);
      }
      return ids;
    },
    takeOverflow() {
      const ids = [...overflow.values()];
      overflow.clear();
      return ids;
    },
  };
}
