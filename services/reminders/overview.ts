import { readAlarms } from '@/data/alarms';
import { readSettings } from '@/data/preferences';
import { clearAwayReminders, unansweredReminders } from '@/data/reminderHistory';
import { tasksNamed } from '@/data/tasks';
import { Refusal } from '@/domain/errors';
import { TEST_ALARM_ID } from '@/domain/reminders/alarm';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import type { AwayTask } from '@/domain/reminders/awayList';
import type { Task } from '@/domain/tasks/task';
import { query } from '@/services/core';
import type { Core } from '@/services/core';

/** Long enough to lock the phone and hear it as a real reminder would sound. */
export const TEST_DELAY_SECONDS = 5;

export interface ReminderOverview {
  next: AlarmRecord | undefined;
  /** Alarms that the phone repeats by itself. */
  standingCount: number;
  singleCount: number;
  lastSingle: AlarmRecord | undefined;
  notice: AlarmRecord | undefined;
}

export async function reminderOverview({ db, clock }: Core): Promise<ReminderOverview> {
  const { epochMs } = clock.now();
  const armed = (await readAlarms(db)).filter(
    ({ state, fireAt }) => state === 'armed' && fireAt > epochMs,
  );
  const singles = armed.filter(({ period }) => !period);
  return {
    next: armed[0],
    standingCount: armed.length - singles.length,
    singleCount: singles.length,
    lastSingle: singles.at(-1),
    notice: singles.find((alarm) => alarm.isNotice),
  };
}

export async function sendTestReminder({ db, clock, scheduler, reminders }: Core): Promise<void> {
  await reminders.askPermissionOnce();
  if (reminders.health().permission === 'denied') throw new Refusal('Allow notifications first.');
  const { defaultAlert, usesAlarmClock } = await readSettings(db);
  await scheduler.schedule(
    TEST_ALARM_ID,
    clock.now().epochMs + TEST_DELAY_SECONDS * 1000,
    defaultAlert,
    {
      title: 'Test reminder',
      body: 'Reminders will arrive like this.',
      wallClock: null,
      period: null,
      delivery: usesAlarmClock ? 'alarmClock' : 'exact',
      isNotice: false,
      isInCrowd: false,
    },
  );
}

/** What came due while the user was away and has no answer, and what became of the rest of `shown`. */
export const loadAwayTasks = (core: Core, shown: Task[]): Promise<AwayTask[]> =>
  query(core, async (sql, now) => {
    const tasks = new Map<string, AwayTask>();
    for (const task of await unansweredReminders(sql, now))
      tasks.set(task.id, { ...task, isAnswered: false });
    const others = shown.filter(({ id }) => !tasks.has(id));
    // After a change of rule, an old name can lead to one that is already there.
    for (const task of await tasksNamed(sql, others, now))
      if (!tasks.has(task.id)) tasks.set(task.id, { ...task, isAnswered: true });
    return [...tasks.values()];
  });

export async function dismissAwayReminders({ db, changes }: Core): Promise<void> {
  await clearAwayReminders(db);
  changes.announce('reminders');
}
