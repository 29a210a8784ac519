import type { RepeatRule } from '@/domain/repeats/rule';
import type { Position } from '@/domain/series/position';
import { byDue } from '@/domain/series/slot';
import type { Due, OccurrenceName } from '@/domain/series/slot';
import type { LocalDate } from '@/domain/time/localDate';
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

export type TaskStatus = 'open' | 'done' | 'skipped' | 'missed';

/** What a task says. A series has it, and each of its done occurrences keeps a copy. */
export interface Content {
  title: string;
  body: string;
  color: TaskColor;
  attachmentIds: string[];
}

/** An occurrence as the screens show it. It is worked out, and never stored. */
export interface Task extends OccurrenceName, Content, Due {
  /** Its name as one string. */
  id: string;
  status: TaskStatus;
  /** The rule that gave it. */
  repeat: RepeatRule | null;
  position: Position | null;
  reminders: number[];
  completedAt: Instant | null;
  completedOn: LocalDate | null;
  snoozedUntil: Instant | null;
  manualOrder: number;
  /** An edit to its content changes it alone. */
  hasOwnContent: boolean;
  /** Its series has or had other occurrences. */
  hasHistory: boolean;
  /** Counted from completion, and not the latest: it can be done or skipped, but not open again. */
  isEarlierLink: boolean;
  /** Only a done occurrence is shown while its series is in the Bin. */
  isSeriesBinned: boolean;
  /** How many of its series are missed. Lists give it to the series' first open row. */
  missedCount: number;
}

export interface AttachedFile {
  fileName: string;
  mime: string;
  sizeBytes: number;
  /** A name inside the attachments folder. Records may share one file. */
  localPath: string;
}

/** Kept while any series or occurrence lists it. */
export interface Attachment extends AttachedFile {
  id: string;
  /** The series that it was attached to. */
  taskId: string;
}

export const contentOf = ({ title, body, color, attachmentIds }: Content): Content => ({
  title,
  body,
  color,
  attachmentIds,
});

/** Neither done nor skipped. */
export const isUnsettled = ({ status }: { status: TaskStatus }): boolean =>
  status === 'open' || status === 'missed';

export const soonestFirst = (a: Task, b: Task): number =>
  byDue(a, b) || a.manualOrder - b.manualOrder;
