/** The system's pages that decide whether reminders get through, and what to know about them. */
export interface SystemSettings {
  openNotifications(): Promise<unknown>;
  openAlarms?: () => Promise<unknown>;
  openBattery?: () => Promise<unknown>;
  reminderAdvice: string;
  /** Present where a reminder can be delivered as an alarm clock. */
  alarmClockNote?: string;
  /** Present where the system does not let the app choose sound and vibration freely. */
  alertStyleNote?: string;
}
