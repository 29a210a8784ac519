import type { RepeatRule } from '@/domain/repeats/rule';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import type { Instant } from '@/domain/time/moment';

export const TASK_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'violet',
  'pink',
] as const;
export type TaskColor = (typeof TASK_COLORS)[number];

export const RING_STYLES = ['both', 'sound', 'vibration'] as const;
export type RingStyle = (typeof RING_STYLES)[number];
export type AlertStyle = 'default' | RingStyle;

export const TASK_SORTS = ['manual', 'due', 'color', 'created'] as const;
export type TaskSort = (typeof TASK_SORTS)[number];
export type TaskFilter = 'open' | 'done' | 'all';

export interface TaskSchedule {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  /** Where the series puts this occurrence. The due date differs after "Only this time". */
  occurrenceDate: LocalDate | null;
  /** The time that later occurrences take. */
  occurrenceTime: LocalTime | null;
  reminderOffsetMin: number | null;
  repeat: RepeatRule | null;
}

/** What the user can type or choose. */
export interface TaskFields extends TaskSchedule {
  title: string;
  body: string;
  color: TaskColor;
  alertStyle: AlertStyle;
}

export interface Task extends TaskFields {
  id: string;
  /** Shared by the occurrences of a repeat. At most one of them is open and outside the Bin. */
  seriesId: string;
  /** The occurrence that completing this one created. */
  successorId: string | null;
  /** True for an occurrence that the app created and the user has not edited. */
  pristine: boolean;
  status: 'open' | 'done';
  completedAt: Instant | null;
  /** The local day of `completedAt`, so that travel does not move it. */
  completedOn: LocalDate | null;
  snoozedUntil: Instant | null;
  manualOrder: number;
  /** Read from the attachment records; writing a task does not change them. */
  attachmentIds: string[];
  createdAt: Instant;
  updatedAt: Instant;
  deletedAt: Instant | null;
}

export interface AttachedFile {
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** A name inside the attachments folder. The occurrences of a series share one file. */
  localPath: string;
}

export interface Attachment extends AttachedFile {
  id: string;
  taskId: string;
}

export const isActive = (task: Task): boolean => task.status === 'open' && !task.deletedAt;
