import { useEffect, useRef, useState } from 'react';
import type { RowProps } from '@/app/taskEditor/rowProps';
import type { PickedFile } from '@/domain/ports/filePicker';
import type { AttachedFile } from '@/domain/tasks/task';
import { stageFile } from '@/services/attachments/attaching';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { core } from '@/services/wiring';
import { explain } from '@/stores/toasts';

export interface Attaching {
  /** From the picker's opening until its last file is in the draft. Saving then would miss one. */
  isBusy: boolean;
  /** Why files of the last pick were left out. */
  problems: string[];
  attach(pick: () => Promise<PickedFile[]>): Promise<void>;
  remove(file: AttachedFile): void;
}

/** Copies picked files into a draft. When the editor closes, those that were not saved go. */
export function useAttaching({ draft, setDraft }: Omit<RowProps, 'errors'>): Attaching {
  const [isBusy, setIsBusy] = useState(false);
  const [problems, setProblems] = useState<string[]>([]);
  const edit = useRef({ isOpen: true, staged: [] as string[] });

  useEffect(() => {
    const current = edit.current;
    current.isOpen = true;
    return () => {
      current.isOpen = false;
      void releaseFiles(core, current.staged);
    };
  }, []);

  const note = (problem: string): void =>
    setProblems((current) => [...new Set([...current, problem])]);

  async function attach(pick: () => Promise<PickedFile[]>): Promise<void> {
    setIsBusy(true);
    setProblems([]);
    let count = draft.attachments.length;
    const picks = await pick().catch(() => {
      note("Couldn't get the file. If it is stored online, download it first.");
      return [];
    });
    for (const picked of picks) {
      try {
        const file = await stageFile(core, picked, count);
        count += 1;
        edit.current.staged.push(file.localPath);
        setDraft((current) => ({ ...current, attachments: [...current.attachments, file] }));
      } catch (error) {
        note(explain(`Couldn't attach ${picked.name}`, error));
      }
    }
    setIsBusy(false);
    if (!edit.current.isOpen) await releaseFiles(core, edit.current.staged);
  }

  function remove({ localPath }: AttachedFile): void {
    setProblems([]);
    setDraft((current) => ({
      ...current,
      attachments: current.attachments.filter((file) => file.localPath !== localPath),
    }));
  }

  return { isBusy, problems, attach, remove };
}
