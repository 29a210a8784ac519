// What the user expects of one task: every occurrence written out, as on a wall calendar.
import { catchUp, endCourseBy, isPastCourse, newCourse } from './course';
import type { Course } from './course';
import { dueText, hasComeDue, inOrder, isSame } from './days';
import type { Due, Now } from './days';
import { slotsOn } from './rule';
import type { Rule } from './rule';

export type State = 'open' | 'missed' | 'done' | 'skipped' | 'binned';

export interface Occurrence {
  /** Where the rule put it. */
  slot: Due;
  due: Due;
  /** An answered one can also be due apart from its slot, if a change of rule left its past alone. */
  isMoved: boolean;
  /** Which of the latest rule's times it stands for. Undefined once that was taken out. */
  dose: Due['time'] | undefined;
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
  /** The minutes between follow-ups. */
  keepReminding: number | null;
  createdAt: number;
  /** In the order of their slots. */
  occurrences: Occurrence[];
  /** The rule for the days after `writtenTo`. */
  rule: Rule | null;
  writtenTo: number;
  /** Slots that the rule must not give: that occurrence is already there, or the rule began later. */
  taken: Set<string>;
  course: Course | null;
  /** While it counts from completion: those that it gave, in the order in which it gave them. */
  chain: Occurrence[];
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
  dose: slot.time,
  rule,
  standing: 'given',
  staysLapsed: false,
  answer: null,
  tick: null,
  snoozeAt: null,
});

export const isTouched = (occurrence: Occurrence) => !!occurrence.answer || occurrence.isMoved;

export const isSingle = ({ rule, occurrences }: Series) => !rule && occurrences.length === 1;

const bySlot = (a: Occurrence, b: Occurrence) => inOrder(a.slot, b.slot);

const isSpare = (each: Occurrence, day: number) =>
  each.slot.day > day + DAYS_AHEAD && !isTouched(each) && !each.snoozeAt;

/** Takes away the untouched ones long after `day`, which a new rule writes afresh. */
export function rubOutSpare(series: Series, day: number) {
  series.occurrences = series.occurrences.filter((each) => !isSpare(each, day));
}

/** Tries each day in turn: to the end, or else well past today and all that the user has touched. */
export function writeAhead(series: Series, today: number) {
  const { rule, occurrences, taken } = series;
  occurrences.sort(bySlot);
  if (!rule || rule.fromCompletion) series.writtenTo = Infinity;
  if (!rule || series.writtenTo >= rule.until) return;

  let spare = occurrences.filter(
    (each) => isSpare(each, today) && each.slot.day <= series.writtenTo,
  ).length;
  const furthest = occurrences.findLast(({ slot }) => slot.day < Infinity)?.slot.day ?? today;
  const isEndless = !rule.course && rule.until === Infinity;
  const isEnough = () => isEndless && spare >= SPARE_OCCURRENCES && series.writtenTo >= furthest;
  while (series.writtenTo < rule.until && !isEnough()) {
    for (const slot of slotsOn(rule, ++series.writtenTo)) {
      if (taken.has(dueText(slot))) continue;
      if (isPastCourse(series, slot)) {
        series.writtenTo = Infinity;
        occurrences.sort(bySlot);
        return endCourseBy(series, slot);
      }
      const occurrence = newOccurrence(slot, rule);
      occurrences.push(occurrence);
      if (isSpare(occurrence, today)) spare++;
    }
  }
  occurrences.sort(bySlot);
}

/** A rule gives nothing before its first occurrence, nor between a first one in the past and today. */
export function beginAt(series: Series, first: Due, today: number) {
  for (const slot of slotsOn(series.rule, first.day))
    if (inOrder(slot, first) <= 0) series.taken.add(dueText(slot));
  series.writtenTo = Math.max(first.day, today) - 1;
}

/** Writes a series out afresh from its first occurrence. */
export function layOut(series: Series, first: Occurrence, today: number) {
  const { rule, slot } = first;
  Object.assign(series, {
    rule,
    occurrences: [first],
    taken: new Set(),
    course: rule?.course ? newCourse(first) : null,
    chain: rule?.fromCompletion ? [first] : [],
  });
  beginAt(series, slot, today);
  if (series.course) catchUp(series, slot, today);
  writeAhead(series, today);
}

export function nextAfter({ occurrences }: Series, occurrence: Occurrence) {
  let index = occurrences.indexOf(occurrence) + 1;
  while (occurrences[index]?.standing === 'extra') index++;
  return occurrences[index];
}

/** Whether it is missed, unless it is answered or moved. */
export function hasLapsed(series: Series, occurrence: Occurrence, now: Now) {
  const { rule, slot, standing, staysLapsed } = occurrence;

  const canLapse = (rule?.freq === 'daily' || rule?.freq === 'weekly') && !rule.fromCompletion;
  if (!canLapse || standing === 'extra' || slot.day >= now.today) return false;
  if (staysLapsed) return true;
  const next = nextAfter(series, occurrence);
  return !!next && hasComeDue((series.chain.includes(next) ? series.chain.at(-1) : next).slot, now);
}

/** Call before a change to what comes next, which leaves the past as it was. */
export function keepLapsed(series: Series, now: Now) {
  for (const each of series.occurrences) each.staysLapsed = hasLapsed(series, each, now);
}

export const stateOf = (series: Series, occurrence: Occurrence, now: Now): State =>
  occurrence.answer ??
  (!occurrence.isMoved && hasLapsed(series, occurrence, now) ? 'missed' : 'open');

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
