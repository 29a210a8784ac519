import { readDeviceState, writeDeviceState } from '@/data/preferences';
import type { FilePicker, PickedFile } from '@/domain/ports/filePicker';
import type { TaskEdit } from '@/domain/tasks/edit';
import type { AttachedFile } from '@/domain/tasks/task';
import { stageFiles } from '@/services/attachments/attaching';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import type { Core } from '@/services/core';

/**
 * Sets the edit that the next start goes back to, since Android may end the app while the camera or
 * a picker is in front. A failure is logged, and the editing goes on.
 */
async function keepEdit(core: Core, interruptedEdit: TaskEdit | null): Promise<void> {
  await writeDeviceState(core.db, { interruptedEdit }).catch((error) =>
    core.failures.report("Couldn't keep the open edit", error),
  );
}

/** Looks after one editor's unsaved files, and its edit while a picker is in front. */
export interface EditKeeper {
  open(): void;
  /** Hands each staged file to `add`, and gives the reasons for any left out. */
  attach(
    edit: TaskEdit,
    pick: () => Promise<PickedFile[]>,
    add: (file: AttachedFile) => void,
  ): Promise<string[]>;
  /** Removes the files that were not saved, unless the system cut short an edit that is kept. */
  close(by: 'user' | 'system'): Promise<void>;
}

export function createEditKeeper(core: Core, resumed: TaskEdit | null): EditKeeper {
  const staged = resumed?.draft.attachments.map(({ localPath }) => localPath) ?? [];
  let isKept = resumed !== null;
  let closedBy: 'user' | 'system' | null = null;

  async function settle(): Promise<void> {
    if (isKept && closedBy === 'system') return;
    if (isKept) await keepEdit(core, null);
    isKept = false;
    if (closedBy) await releaseFiles(core, staged);
  }

  return {
    open: () => void (closedBy = null),
    async attach(edit, pick, add) {
      isKept = true;
      await keepEdit(core, edit);
      const problems = await stageFiles(core, pick, edit.draft.attachments.length, (file) => {
        staged.push(file.localPath);
        add(file);
      });
      await settle();
      return problems;
    },
    close(by) {
      closedBy = by;
      return settle();
    },
  };
}

export interface ResumedEdit {
  edit: TaskEdit;
  /** Why photos were left out. */
  problems: string[];
}

/** The edit that the app was ended in, with the photos that were picked for it. It stays kept. */
export async function resumeEdit(core: Core, picker: FilePicker): Promise<ResumedEdit | null> {
  const { interruptedEdit: edit } = await readDeviceState(core.db);
  if (!edit) return null;
  const { attachments } = edit.draft;
  const problems = await stageFiles(core, picker.recoverPhotos, attachments.length, (file) =>
    attachments.push(file),
  );
  await keepEdit(core, edit);
  return { edit, problems };
}
