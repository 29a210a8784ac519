/** When a task with a date but no time is reminded. */
export const ALL_DAY_TIME = '09:00';
export const ARMED_AHEAD_PER_TASK = 30;
export const SNOOZE_MINUTES = 10;

/** iOS silently drops all but 64 pending notifications, and Android throws at 500 alarms. */
export const ALARM_LIMITS = { ios: 60, android: 200, web: 200 } as const;
