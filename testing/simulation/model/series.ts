// What the user expects of one task: every occurrence written out, as on a wall calendar.
import { hasComeDue, inOrder, isSame } from './days';
import type { Due, Now } from './days';
import { gives } from './rule';
import type { Rule } from './rule';

export type State = 'open' | 'missed' | 'done' | 'skipped' | 'binned';

export interface Occurrence {
  /** Where the rule put it. */
  slot: Due;
  due: Due;
  /** An answered one can also be due apart from its slot, if a change of rule left its past alone. */
  isMoved: boolean;
  /** The rule that gave it. */
  rule: Rule | null;
  /**
   * - `kept`: a change of rule left it where it was.
   * - `extra`: no rule gives it any more. It is there for its tick, skip or move.
   */
  standing: 'given' | 'kept' | 'extra';
  /** It had lapsed when the rule changed, which leaves the past as it was. */
  staysLapsed: boolean;
  /** `binned` is done and then deleted. */
  answer: 'done' | 'skipped' | 'binned' | null;
  tick: { at: number; day: number; title: string; color: string } | null;
  snoozeAt: number | null;
}

export interface Series {
  id: string;
  title: string;
  color: string;
  style: string;
  offsets: number[];
  createdAt: number;
  /** In the order of their slots. */
  occurrences: Occurrence[];
  /** The rule for the days after `writtenTo`. */
  rule: Rule | null;
  writtenTo: number;
  /** Days on which the rule must give nothing new, because that occurrence is already there. */
  taken: Set<number>;
  /** While it is in the Bin: those up to the last that had come due or was listed when it went. */
  held: Occurrence[] | null;
}

export const COLORS = ['red', 'orange', 'yellow', 'green', 'teal', 'blue', 'violet', 'pink'];

const DAYS_AHEAD = 45;
const SPARE_OCCURRENCES = 3;

export const newOccurrence = (slot: Due, rule: Rule | null): Occurrence => ({
  slot,
  due: slot,
  isMoved: false,
  rule,
  standing: 'given',
  staysLapsed: false,
  answer: null,
  tick: null,
  snoozeAt: null,
});

export const isTouched = (occurrence: Occurrence) => !!occurrence.answer || occurrence.isMoved;

export const isSingle = ({ rule, occurrences }: Series) => !rule && occurrences.length === 1;

const isSpare = (each: Occurrence, day: number) =>
  each.slot.day > day + DAYS_AHEAD && !isTouched(each);

/** Takes away the untouched ones long after `day`, which a new rule writes afresh. */
export function rubOutSpare(series: Series, day: number) {
  series.occurrences = series.occurrences.filter((each) => !isSpare(each, day));
}

/** Tries each day in turn, until well past today and past everything that the user has touched. */
export function writeAhead(series: Series, today: number) {
  const { rule, occurrences, taken } = series;

  let spare = occurrences.filter(
    (each) => isSpare(each, today) && each.slot.day <= series.writtenTo,
  ).length;
  const furthest = Math.max(...occurrences.map(({ slot }) => slot.day).filter(Number.isFinite));
  const isEnough = () => spare >= SPARE_OCCURRENCES && series.writtenTo >= furthest;
  while (rule && series.writtenTo < rule.until && !isEnough()) {
    const day = ++series.writtenTo;
    if (!gives(rule, day) || taken.has(day)) continue;
    const occurrence = newOccurrence({ day, time: rule.time }, rule);
    occurrences.push(occurrence);
    if (isSpare(occurrence, today)) spare++;
  }
  occurrences.sort((a, b) => inOrder(a.slot, b.slot));
}

/** Whether it is missed, unless it is answered or moved. */
export function hasLapsed({ occurrences }: Series, occurrence: Occurrence, now: Now) {
  const { rule, slot, standing, staysLapsed } = occurrence;

  const canLapse = (rule?.freq === 'daily' || rule?.freq === 'weekly') && standing !== 'extra';
  if (!canLapse || slot.day >= now.today) return false;
  if (staysLapsed) return true;
  const next = occurrences.find(
    (each) => each.standing !== 'extra' && inOrder(each.slot, slot) > 0,
  );
  return !!next && hasComeDue(next.slot, now);
}

export const stateOf = (series: Series, occurrence: Occurrence, now: Now): State =>
  occurrence.answer ??
  (!occurrence.isMoved && hasLapsed(series, occurrence, now) ? 'missed' : 'open');

export function answer(
  series: Series,
  occurrence: Occurrence,
  given: Occurrence['answer'],
  now: Now,
) {
  const tick =
    given === 'done'
      ? { at: now.epochMs, day: now.today, title: series.title, color: series.color }
      : null;
  Object.assign(occurrence, { answer: given, tick, snoozeAt: null });
}

export function setDue(occurrence: Occurrence, due: Due) {
  if (!isSame(occurrence.due, due)) Object.assign(occurrence, { due, snoozeAt: null });
  occurrence.isMoved = !isSame(occurrence.slot, due);
}

/** Gives a function that puts these back as they are now. */
export function remember(...records: (Series | Occurrence)[]) {
  const copies = records.map((record) =>
    'occurrences' in record ? { ...record, occurrences: [...record.occurrences] } : { ...record },
  );
  return () => records.forEach((record, index) => Object.assign(record, copies[index]));
}
