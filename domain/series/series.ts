import type { RepeatRule } from '@/domain/repeats/rule';
import type { AlertStyle, Content } from '@/domain/tasks/task';
import type { LocalDate } from '@/domain/time/localDate';
import type { Instant } from '@/domain/time/moment';
import { dueAt } from './slot';
import type { Due, OccurrenceName, Slot } from './slot';

/** The stamp of what has never happened. Any other is later. */
export const NEVER: Instant = '1970-01-01T00:00:00.000Z';

/** Where a phase stands in its series' course. */
export interface Tally {
  /** The course's first slot, shifted by as much as the course had been put off by then. */
  start: Slot;
  /** A slot of the phase's rule, and its number. What the rule gives after it counts, run or not. */
  slot: Slot;
  number: number;
}

/** A stretch of a series under one rule. */
export interface Phase {
  /** Its first slot, whether or not the rule falls on it. */
  from: Slot;
  /** Its last slot, if it ends before its rule's dates do. */
  through: Slot | null;
  /** Null if `from` is all that it has. */
  repeat: RepeatRule | null;
  /** Every phase has one while the series has a course. */
  tally?: Tally;
  /** Counted from completion: the slot of the latest tick or skip. */
  follows?: Slot;
}

/** A task with no repeat is a series of one occurrence. */
export interface Series extends Content {
  id: string;
  /**
   * In order, with no overlap. A change of rule or a stay in the Bin starts a new one. A series that
   * was deleted forever has none, and no text: it only holds its done occurrences together.
   */
  phases: Phase[];
  /** Those that it had when it was deleted forever, by which a merge places its done occurrences. */
  formerPhases: Phase[] | null;
  /** What was missed at the last change of rule lies before this, and stays missed. */
  missedBefore: Slot | null;
  /** Minutes before each occurrence is due. */
  reminders: number[];
  /** Minutes between the rings that follow the due time, or null for none. */
  keepRemindingMin: number | null;
  alertStyle: AlertStyle;
  manualOrder: number;
  createdAt: Instant;
  deletedAt: Instant | null;
  /** In the Bin, the last slot that the list had reached. Null stands for its first. */
  heldThrough: Slot | null;
  /** Any change but a reordering, its occurrences' included. No other stamp of theirs is later. */
  updatedAt: Instant;
  /** The last change of title or body. */
  editedAt: Instant;
  /** The last change of colour, alert style or reminders. */
  styledAt: Instant;
  /** The last change of phases. */
  scheduledAt: Instant;
}

export interface OwnContent extends Content {
  /** `NEVER` while it is only a copy of what the series said. */
  editedAt: Instant;
}

/**
 * - `erased`: done, and then deleted forever. It keeps its slot from coming due again.
 * - `dropped`: the rule stopped giving it. It counts as not stored, and keeps its stamps for a merge.
 */
export const STORED_STATUSES = ['open', 'done', 'skipped', 'erased', 'dropped'] as const;

/** What the rule cannot say about one occurrence. */
export interface StoredOccurrence extends OccurrenceName, Due {
  status: (typeof STORED_STATUSES)[number];
  /** The user put it somewhere other than its slot. */
  isMoved: boolean;
  /** Its slots under earlier rules, oldest first, by which a notification or a backup may name it. */
  formerSlots: Slot[];
  /** Counted from completion: the slot whose tick or skip made it due. */
  follows: Slot | null;
  /** Null where it shows the series' content. */
  own: OwnContent | null;
  completedAt: Instant | null;
  /** The local day of `completedAt`, so that travel does not move it. */
  completedOn: LocalDate | null;
  snoozedUntil: Instant | null;
  /** Only a done one goes to the Bin by itself. */
  deletedAt: Instant | null;
  updatedAt: Instant;
  /** The last tick or untick. */
  tickedAt: Instant;
  /** The last move. */
  movedAt: Instant;
}

/** What says when a series falls and rings. */
export type Timing = Pick<Series, 'id' | 'phases' | 'missedBefore' | 'reminders' | 'deletedAt'>;

/** A series with as many of its stored occurrences as the work in hand needs. */
export interface Timeline<Fields extends Timing = Series> {
  series: Fields;
  /** Every open or renamed one, and every one whose slot is on or after `from`. */
  stored: StoredOccurrence[];
  /** Only a stored occurrence can be open before this day. */
  from: LocalDate;
}

/** It has one occurrence, and has never had another. */
export const isSingle = ({ phases }: Pick<Series, 'phases'>): boolean =>
  phases.length === 1 && !phases[0]?.repeat && !phases[0]?.through;

export const takesSlot = ({ status }: StoredOccurrence): boolean => status !== 'dropped';

/** Ticked or skipped. With no record, it is neither. */
export const isSettled = (record: StoredOccurrence | undefined): boolean =>
  !!record && takesSlot(record) && record.status !== 'open';

/** A record that says no more than the rule does. */
export const untouched = ({ seriesId, slot }: OccurrenceName): StoredOccurrence => ({
  seriesId,
  slot,
  ...dueAt(slot),
  status: 'open',
  isMoved: false,
  formerSlots: [],
  follows: null,
  own: null,
  completedAt: null,
  completedOn: null,
  snoozedUntil: null,
  deletedAt: null,
  updatedAt: NEVER,
  tickedAt: NEVER,
  movedAt: NEVER,
});
