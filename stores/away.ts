// The reminders that came due while the app was closed.
import { create } from 'zustand';
import { arrangeAway, refreshInPlace, unansweredOf } from '@/domain/reminders/awayList';
import type { AwayList } from '@/domain/reminders/awayList';
import { dismissAwayReminders, loadAwayTasks } from '@/services/reminders/overview';
import { loadAwayReminders } from '@/services/tasks/lists';
import { core } from '@/services/wiring';
import { createLiveQuery } from './liveStore';
import { attempt, useToasts } from './toasts';

const SHORTEST_LULL_MS = 250;
const LONGEST_LULL_MS = 2000;
/** The share of a lull that a count may take. */
const COUNTING_SHARE = 1 / 40;

/** How many still have no answer. */
export const useAwayCount = create<number>(() => 0);

let nextCount: ReturnType<typeof setTimeout> | undefined;

/**
 * Counts in a lull after a sync. There can be thousands, so the longer that takes, the longer a lull it
 * waits for, and a run of ticks is not held up. Returns a function that stops.
 */
export function watchAwayCount(): () => void {
  let tookMs = 0;
  async function count(): Promise<void> {
    const start = performance.now();
    try {
      useAwayCount.setState((await loadAwayReminders(core)).length);
    } catch (error) {
      core.failures.report("Couldn't count the unanswered reminders", error);
    }
    tookMs = performance.now() - start;
  }
  const stop = core.changes.subscribe(['reminders'], () => {
    const lullMs = Math.max(SHORTEST_LULL_MS, Math.min(tookMs / COUNTING_SHARE, LONGEST_LULL_MS));
    clearTimeout(nextCount);
    nextCount = setTimeout(count, lullMs);
  });
  return () => {
    stop();
    clearTimeout(nextCount);
  };
}

/** A row that is answered stays, in its new state, for as long as the screen is open. */
export const useAwayList = createLiveQuery<void, AwayList>(
  ['reminders', 'tasks'],
  async (_, shown) => {
    // Reading the list counts them too.
    clearTimeout(nextCount);
    const tasks = await loadAwayTasks(core, shown ? [...shown.due, ...shown.early] : []);
    useAwayCount.setState(unansweredOf(tasks).length);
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
