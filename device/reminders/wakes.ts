// For an alarm whose id starts with "wake", the patch of expo-notifications runs the background task.
import type { ReminderScheduler } from '@/domain/ports/reminderScheduler';
import type { NotificationsLibrary } from './channels';
import type { Trigger } from './triggers';

type Wakes = Pick<ReminderScheduler, 'wakeAt' | 'wakeNightly'>;

const ONCE = 'wake';
const NIGHTLY = 'wake-nightly';
/** Clear of clock changes, and of the round times at which reminders ring. */
const NIGHT = { hour: 4, minute: 17 };

export const isWake = (id: string): boolean => id.startsWith(ONCE);

export const NO_WAKES: Wakes = { wakeAt: async () => {}, wakeNightly: async () => {} };

/** With no title or text, the library shows nothing for them. */
export function androidWakes(library: NotificationsLibrary): Wakes {
  const { DAILY, DATE } = library.SchedulableTriggerInputTypes;
  let isNightlySet: boolean | undefined;

  async function set(identifier: string, trigger: Trigger | null): Promise<void> {
    if (trigger) await library.scheduleNotificationAsync({ identifier, content: {}, trigger });
    else await library.cancelScheduledNotificationAsync(identifier);
  }

  return {
    wakeAt: (date) => set(ONCE, date === null ? null : { type: DATE, date }),
    async wakeNightly(isWanted) {
      if (isWanted === isNightlySet) return;
      await set(NIGHTLY, isWanted ? { type: DAILY, ...NIGHT } : null);
      isNightlySet = isWanted;
    },
  };
}
