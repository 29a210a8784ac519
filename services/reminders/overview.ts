import { readAlarms } from '@/data/alarms';
import { readSettings } from '@/data/preferences';
import { clearAwayReminders } from '@/data/reminderHistory';
import { Refusal } from '@/domain/errors';
import { TEST_ALARM_ID } from '@/domain/reminders/alarm';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import type { Core } from '@/services/core';

/** Long enough to lock the phone and hear it as a real reminder would sound. */
export const TEST_DELAY_SECONDS = 5;

export interface ReminderOverview {
  next: AlarmRecord | undefined;
  furthest: AlarmRecord | undefined;
  notice: AlarmRecord | undefined;
  count: number;
}

export async function reminderOverview({ db, clock }: Core): Promise<ReminderOverview> {
  const { epochMs } = clock.now();
  const armed = (await readAlarms(db)).filter(
    ({ state, fireAt }) => state === 'armed' && fireAt > epochMs,
  );
  return {
    next: armed[0],
    furthest: armed.at(-1),
    notice: armed.find((alarm) => alarm.isNotice),
    count: armed.length,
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

export async function dismissAwayReminders({ db, changes }: Core): Promise<void> {
  await clearAwayReminders(db);
  changes.announce('reminders');
}
