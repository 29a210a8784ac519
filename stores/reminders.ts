import { create } from 'zustand';
import { readAlarms } from '@/data/alarms';
import type { AlarmDetails, ReminderResponse } from '@/domain/ports/reminderScheduler';
import { respondToReminder } from '@/services/reminders/responses';
import { core } from '@/services/wiring';
import { snoozingInWords, tickInWords } from './changeWords';
import { useReminderHealth } from './reminderHealth';
import { requestScreen } from './screenRequests';
import { offerToUndo } from './taskActions';
import { attempt, showToast } from './toasts';

export interface Ring extends Pick<AlarmDetails, 'title' | 'body'> {
  alarmId: string;
  deliveredAt: number;
}

interface Reminders {
  /** The latest reminders that rang with the app in front, one for each alarm. */
  rings: Ring[];
}

export const useReminders = create<Reminders>(() => ({ rings: [] }));

export const closeRing = (alarmId: string): void =>
  useReminders.setState(({ rings }) => ({
    rings: rings.filter((ring) => ring.alarmId !== alarmId),
  }));

export const answerReminder = (response: ReminderResponse): Promise<boolean> =>
  attempt("Couldn't update the task", async () => {
    const outcome = await respondToReminder(core, response);
    closeRing(response.alarmId);
    if (outcome.kind === 'open') {
      requestScreen({ name: 'TaskEditor', params: { taskId: outcome.taskId } });
    }
    if (outcome.kind === 'done') offerToUndo(outcome.change, tickInWords);
    if (outcome.kind === 'snoozed') showToast(snoozingInWords(outcome.untilMs, core.clock.now()));
  });

/** A ring goes when its task is completed, deleted or moved, as the system's notification does. */
async function closeClearedRings(): Promise<void> {
  for (const { alarmId } of useReminders.getState().rings) {
    const [record] = await readAlarms(core.db, alarmId);
    const isArmedAgain = !!record && record.fireAt > core.clock.now().epochMs;
    if (record?.state === 'cleared' || isArmedAgain) closeRing(alarmId);
  }
}

function synced(): void {
  useReminderHealth.setState(core.reminders.health(), true);
  void attempt("Couldn't read the reminders", closeClearedRings);
}

/** Returns a function that stops watching. */
export function watchReminders(): () => void {
  const stops = [
    core.changes.subscribe(['reminders'], synced),
    core.scheduler.listen({
      onResponse: (response) => void answerReminder(response),
      onRing(alarmId, { title, body }) {
        closeRing(alarmId);
        const ring = { alarmId, title, body, deliveredAt: core.clock.now().epochMs };
        useReminders.setState(({ rings }) => ({ rings: [...rings, ring] }));
        void core.reminders.sync();
      },
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
