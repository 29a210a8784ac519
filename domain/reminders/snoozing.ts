import { LONG_SNOOZE_MINUTES } from '@/constants/reminders';
import { minutesInWords } from './reminderWords';

/** Those that a notification has a button for. */
export const snoozeLengths = (usualMinutes: number): number[] => [
  ...new Set([usualMinutes, LONG_SNOOZE_MINUTES]),
];

/** "Snooze 10 min", "Snooze 1 hour" */
export const snoozeInWords = (minutes: number): string => `Snooze ${minutesInWords(minutes)}`;
