import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { FixedWords } from '@/domain/failures/logLines';
import { core } from '@/services/wiring';

const SHOWN_MS = 5000;

interface Undoable {
  message: string;
  undo: () => Promise<unknown>;
}

interface Toasts {
  message: string | null;
  /** Oldest first. The last one shows, and undoing it uncovers the one before. */
  undoables: Undoable[];
}

export const useToasts = create<Toasts>(() => ({ message: null, undoables: [] }));

let messageTimer: ReturnType<typeof setTimeout> | undefined;
let undoTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  useToasts.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(messageTimer);
  messageTimer = setTimeout(() => useToasts.setState({ message: null }), SHOWN_MS);
}

function setUndoables(undoables: Undoable[]): void {
  useToasts.setState({ undoables });
  clearTimeout(undoTimer);
  undoTimer = setTimeout(() => useToasts.setState({ undoables: [] }), SHOWN_MS);
}

export function offerUndo(message: string, undo: Undoable['undo']): void {
  setUndoables([...useToasts.getState().undoables, { message, undo }]);
  AccessibilityInfo.announceForAccessibility(message);
}

export async function undoLast(): Promise<void> {
  const { undoables } = useToasts.getState();
  const last = undoables.at(-1);
  setUndoables(undoables.slice(0, -1));
  if (last) await attempt("Couldn't undo", last.undo);
}

/** Runs an action, shows its failure if it has one, and says whether it worked. */
export async function attempt<Text extends string>(
  failure: FixedWords<Text>,
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    showToast(core.failures.report(failure, error));
    return false;
  }
}
