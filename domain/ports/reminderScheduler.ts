import type { RingStyle } from '@/domain/tasks/task';
import type { LocalDateTime } from '@/domain/time/localDate';

/** What a platform can do. */
export interface Abilities {
  /** How many alarms may be armed at once. */
  limit: number;
  /** How many of those places one task's single alarms may take while no other task needs them. */
  mostPerTask: number;
  mostOnShow: number;
  canRepeat: boolean;
  /** An armed alarm keeps its local time in a new zone, and not its instant. */
  followsClock: boolean;
  /** It can start the app with no screen: when asked to, on a restart, and in a new zone. */
  canWake: boolean;
}

export const PERIODS = ['daily', 'weekly', 'monthly'] as const;
export type Period = (typeof PERIODS)[number];

/** Android never holds back an alarm clock. An exact alarm can be minutes late, an inexact one an hour. */
export type Delivery = 'alarmClock' | 'exact' | 'inexact';

export interface AlarmDetails {
  title: string;
  body: string;
  /** The local time to follow where the system can, or null to hold to the instant. */
  wallClock: LocalDateTime | null;
  /** Makes it a standing alarm, which the phone repeats at the time and day of `wallClock`. */
  period: Period | null;
  delivery: Delivery;
  /** Stands in for the first reminder that was left out, and asks the user to open the app. */
  isNotice: boolean;
  /** It is one of many that ring at once, the notice among them. */
  isInCrowd: boolean;
}

/**
 * - `muted`: allowed, but set to arrive silently or not at all.
 * - `undetermined`: not allowed, and the system would still show its question.
 */
export type ReminderPermission = 'granted' | 'muted' | 'denied' | 'undetermined';

export interface ReminderResponse {
  alarmId: string;
  action: 'open' | 'done' | 'snooze';
  /** The length of a snooze, if its button said one. */
  minutes?: number;
  /** Tells one ring of an alarm from another, and a repeated delivery from a new one. */
  deliveredAt: number;
}

export interface ReminderListener {
  /** An alarm rang while the app was in front. */
  onRing(alarmId: string, details: Pick<AlarmDetails, 'title' | 'body'>): void;
  onResponse(response: ReminderResponse): void;
}

/** When each of some notifications was delivered, by its alarm's id. */
export type Deliveries = Map<string, number>;

export interface ReminderScheduler {
  readonly abilities: Abilities;
  /** Replaces any alarm with the same id. `fireAt` is in epoch milliseconds. */
  schedule(id: string, fireAt: number, style: RingStyle, details: AlarmDetails): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes the notification on show. */
  dismiss(id: string): Promise<void>;
  /** Alarms not yet delivered. After a force-stop, Android lists ones it no longer holds. */
  pendingIds(): Promise<string[]>;
  onShow(): Promise<Deliveries>;
  /** Sets up the sounds and buttons, which the phone looks up when an alarm rings. */
  prepare(snoozeMinutes: number): Promise<void>;
  /** Has the phone start a sync, in silence, if it can. Each call replaces the last; null is never. */
  wakeAt(epochMs: number | null): Promise<void>;
  /** The same each night, with no help from the app, in case a start dies before it sets the next. */
  wakeNightly(isWanted: boolean): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  allowsExact(): Promise<boolean>;
  /** Opens the system's setting, and resolves when the user is back. */
  requestExact(): Promise<void>;
  /** Also delivers the response that launched the app. Returns a function that stops listening. */
  listen(listener: ReminderListener): () => void;
}
