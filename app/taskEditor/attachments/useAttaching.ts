import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { RowProps } from '@/app/taskEditor/rowProps';
import type { PickedFile } from '@/domain/ports/filePicker';
import type { TaskEdit } from '@/domain/tasks/edit';
import type { AttachedFile } from '@/domain/tasks/task';
import { createEditKeeper } from '@/services/tasks/interruptedEdit';
import { core } from '@/services/wiring';

export interface Attaching {
  /** From the picker's opening until its last file is in the draft. Saving then would miss one. */
  isBusy: boolean;
  /** A picker has been opened in this edit. */
  hasPicked: boolean;
  /** Why files of the last pick were left out. */
  problems: string[];
  attach(pick: () => Promise<PickedFile[]>): Promise<void>;
  remove(file: AttachedFile): void;
}

/** Copies picked files into a draft. When the user closes the editor, those not saved go. */
export function useAttaching(
  edit: TaskEdit,
  setDraft: RowProps['setDraft'],
  isResumed: boolean,
): Attaching {
  const [isBusy, setIsBusy] = useState(false);
  const [hasPicked, setHasPicked] = useState(isResumed);
  const [problems, setProblems] = useState<string[]>([]);
  const [keeper] = useState(() => createEditKeeper(core, isResumed ? edit : null));

  useEffect(() => {
    keeper.open();
    // Out of sight, it is Android that closes the editor, along with the app's window.
    return () => void keeper.close(AppState.currentState === 'background' ? 'system' : 'user');
  }, [keeper]);

  async function attach(pick: () => Promise<PickedFile[]>): Promise<void> {
    setIsBusy(true);
    setHasPicked(true);
    setProblems([]);
    const add = (file: AttachedFile): void =>
      setDraft((current) => ({ ...current, attachments: [...current.attachments, file] }));
    setProblems(await keeper.attach(edit, pick, add));
    setIsBusy(false);
  }

  function remove({ localPath }: AttachedFile): void {
    setProblems([]);
    setDraft((current) => ({
      ...current,
      attachments: current.attachments.filter((file) => file.localPath !== localPath),
    }));
  }

  return { isBusy, hasPicked, problems, attach, remove };
}
