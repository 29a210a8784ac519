import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface OpenSheet {
  id: number;
  content: ReactNode;
  dismiss: () => void;
}

export const useSheets = create<{ open: OpenSheet[] }>(() => ({ open: [] }));

let lastId = 0;

/** Shows a `Sheet` over the app. Resolves with what it is closed with, or undefined if dismissed. */
export function openSheet<Result>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    function close(result?: Result): void {
      useSheets.setState(({ open }) => ({ open: open.filter((sheet) => sheet.id !== id) }));
      resolve(result);
    }
    const sheet = { id, content: render(close), dismiss: () => close() };
    useSheets.setState(({ open }) => ({ open: [...open, sheet] }));
  });
}

export const dismissSheets = (): void =>
  useSheets.getState().open.forEach((sheet) => sheet.dismiss());
