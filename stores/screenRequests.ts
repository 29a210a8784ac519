import { create } from 'zustand';
import type { TaskEdit } from '@/domain/tasks/edit';

export type ScreenRequest =
  | { name: 'TaskEditor'; params: { taskId: string } | { resumed: TaskEdit } }
  | { name: 'Backup'; params: undefined };

/** Screens that were asked for from outside the navigation, until it has opened them. */
export const useScreenRequests = create<{ waiting: ScreenRequest[] }>(() => ({ waiting: [] }));

export const requestScreen = (request: ScreenRequest): void =>
  useScreenRequests.setState(({ waiting }) => ({ waiting: [...waiting, request] }));

export function takeScreenRequests(): ScreenRequest[] {
  const { waiting } = useScreenRequests.getState();
  useScreenRequests.setState({ waiting: [] });
  return waiting;
}
