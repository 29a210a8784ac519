import type { RingStyle } from '@/domain/tasks/task';
import type { LocalDateTime } from '@/domain/time/localDate';

export interface AlarmDetails {
  title: string;
  body: string;
  /** The local time to follow where the system can, or null to hold to the instant. */
  wallClock: LocalDateTime | null;
}

/**
 * - `muted`: allowed, but set to arrive silently or not at all.
 * - `undetermined`: not allowed, and the system would still show its question.
 */
export type ReminderPermission = 'granted' | 'muted' | 'denied' | 'undetermined';

export interface ReminderResponse {
  alarmId: string;
  action: 'open' | 'done' | 'snooze';
  /** Tells one ring of an alarm from another, and a repeated delivery from a new one. */
  deliveredAt: number;
}

export interface ReminderListener {
  /** An alarm rang while the app was in front. */
  onRing(alarmId: string, details: Pick<AlarmDetails, 'title' | 'body'>): void;
  onResponse(response: ReminderResponse): void;
}

export interface ReminderScheduler {
  /** How many alarms may be armed at once. */
  readonly limit: number;
  /** Replaces any alarm with the same id. `fireAt` is in epoch milliseconds. */
  schedule(id: string, fireAt: number, style: RingStyle, details: AlarmDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes the notification on show. */
  dismiss(id: string): Promise<void>;
  /** Alarms not yet delivered. After a force-stop, Android lists ones it no longer holds. */
  pendingIds(): Promise<string[]>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Also delivers the response that launched the app. Returns a function that stops listening. */
  listen(listener: ReminderListener): () => void;
}
