import { ABILITIES } from '@/constants/reminders';
import type {
  AlarmDetails,
  ReminderListener,
  ReminderPermission,
  ReminderResponse,
  ReminderScheduler,
} from '@/domain/ports/reminderScheduler';
import type { RingStyle } from '@/domain/tasks/task';
import { NO_WAKES } from './wakes';

export interface HeldAlarm extends AlarmDetails {
  id: string;
  fireAt: number;
  style: RingStyle;
}

/** Holds alarms in memory and rings them when told to. Tests and the browser build drive it. */
export interface MemoryScheduler extends ReminderScheduler {
  /** The name of every call so far. */
  calls: string[];
  shown: Map<string, HeldAlarm>;
  /** Soonest first. */
  pending(): HeldAlarm[];
  /** Rings and returns the alarms due by `nowMs`. */
  ringDue(nowMs: number): HeldAlarm[];
  respond(response: ReminderResponse): void;
}

export function createMemoryScheduler(permission: ReminderPermission = 'granted'): MemoryScheduler {
  const held = new Map<string, HeldAlarm>();
  const shown = new Map<string, HeldAlarm>();
  const listeners = new Set<ReminderListener>();
  const calls: string[] = [];
  const pending = (): HeldAlarm[] => [...held.values()].sort((a, b) => a.fireAt - b.fireAt);

  async function logged<Result>(name: string, result: Result): Promise<Result> {
    calls.push(name);
    return result;
  }

  return {
    abilities: ABILITIES.web,
    calls,
    shown,
    pending,
    schedule: (id, fireAt, style, details) =>
      logged('schedule', void held.set(id, { ...details, id, fireAt, style })),
    cancel: (id) => logged('cancel', void held.delete(id)),
    cancelAll: () => logged('cancelAll', held.clear()),
    dismiss: (id) => logged('dismiss', void shown.delete(id)),
    pendingIds: () => logged('pendingIds', [...held.keys()]),
    onShow: async () => new Map([...shown].map(([id, { fireAt }]) => [id, fireAt])),
    prepare: async () => {},
    ...NO_WAKES,
    allowsExact: async () => true,
    requestExact: async () => {},
    permission: () => logged('permission', permission),
    requestPermission: () => logged('requestPermission', permission),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    ringDue(nowMs) {
      const due = pending().filter((alarm) => alarm.fireAt <= nowMs);
      for (const alarm of due) {
        held.delete(alarm.id);
        shown.set(alarm.id, alarm);
        listeners.forEach((listener) => listener.onRing(alarm.id, alarm));
      }
      return due;
    },
    respond: (response) => listeners.forEach((listener) => listener.onResponse(response)),
  };
}
