// The reminders that came due while the app was closed.
import { create } from 'zustand';
import { arrangeAway, refreshInPlace } from '@/domain/reminders/awayList';
import type { AwayList } from '@/domain/reminders/awayList';
import { dismissAwayReminders, loadAwayTasks } from '@/services/reminders/overview';
import { loadAwayReminders } from '@/services/tasks/lists';
import { core } from '@/services/wiring';
import { createLiveQuery } from './liveStore';
import { attempt, useToasts } from './toasts';

const COUNT_AFTER_MS = 250;

/** How many still have no answer. */
export const useAwayCount = create<number>(() => 0);

/** There can be thousands, so they are counted once syncs have paused. Returns a function that stops. */
export function watchAwayCount(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const count = (): Promise<unknown> =>
    loadAwayReminders(core).then(
      ({ length }) => useAwayCount.setState(length),
      (error) => core.failures.report("Couldn't count the unanswered reminders", error),
    );
  const stop = core.changes.subscribe(['reminders'], () => {
    clearTimeout(timer);
    timer = setTimeout(count, COUNT_AFTER_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** A row that is answered stays, in its new state, for as long as the screen is open. */
export const useAwayList = createLiveQuery<void, AwayList>(
  ['reminders', 'tasks'],
  async (_, shown) => {
    const tasks = await loadAwayTasks(core, shown ? [...shown.due, ...shown.early] : []);
    // Undo is on offer until taps have paused.
    const isTapping = useToasts.getState().undoables.length > 0;
    return shown && isTapping ? refreshInPlace(shown, tasks) : arrangeAway(tasks, core.clock.now());
  },
);

export const dismissAway = (): Promise<boolean> =>
  attempt("Couldn't dismiss the list", async () => {
    await dismissAwayReminders(core);
    useAwayCount.setState(0);
  });
