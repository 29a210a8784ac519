/** When a task with a date but no time is reminded. */
export const ALL_DAY_TIME = '09:00';
export const ARMED_AHEAD_PER_TASK = 30;
export const LONG_SNOOZE_MINUTES = 60;
/** How many more times "keep reminding" rings. */
export const FOLLOW_UPS = 6;

/** Android deletes, and iOS refuses, an alarm whose time passes before it is handed over. */
export const HANDOVER_MS = 2000;

/**
 * iOS silently drops all but 64 pending notifications. Android throws at 500 alarms, and shows nothing
 * new once 50 notifications are on show.
 */
export const ABILITIES = {
  ios: {
    limit: 60,
    mostPerTask: 60,
    mostOnShow: Infinity,
    canRepeat: true,
    followsClock: true,
    canWake: false,
  },
  android: {
    limit: 200,
    mostPerTask: ARMED_AHEAD_PER_TASK,
    mostOnShow: 48,
    canRepeat: true,
    followsClock: false,
    canWake: true,
  },
  web: {
    limit: 200,
    mostPerTask: ARMED_AHEAD_PER_TASK,
    mostOnShow: Infinity,
    canRepeat: false,
    followsClock: false,
    canWake: false,
  },
};
