// What is promised of each occurrence when a rule changes: no double, no drop, no tick or move
// lost, and the past as it was. Where that leaves a choice, every result that keeps it is allowed.
import { daysFrom, dueText, hasComeDue, inOrder, isAhead, isSame } from './days';
import type { Due, Now } from './days';
import { earlySlots } from './earlySlots';
import {
  fits,
  haveOnePace,
  haveOneRhythm,
  inPlaceOf,
  periodAround,
  shareAPeriod,
  slotsOn,
} from './rule';
import type { Rule } from './rule';
import { isTouched, newOccurrence, stateOf } from './series';
import type { Occurrence, Series } from './series';

export interface RuleChange {
  /** The occurrence that the editor had open. The change is to it and those after it. */
  edited: Occurrence;
  /** Null when the repeat stops. */
  rule: Rule | null;
  /** Where the new rule puts the edited one. Null if its day or time was taken away. */
  slot: Due | null;
  /** When it is to be due, if the user said so apart from the rule. */
  due?: Due;
}

/** What may become of one occurrence. */
export interface Prospect {
  occurrence: Occurrence;
  slots: Due[];
  mayGo?: boolean;
  /** It may be carried to any slot of the new rule. */
  mayRoam?: boolean;
}

/** The edited one left its week or month, so nothing says which of the later ones is which. */
export const isShift = ({ edited, rule, slot }: RuleChange) =>
  !!rule && !!slot && !shareAPeriod(rule, edited.slot.day, slot.day);

export const movesDays = (old: Rule, { edited, rule, slot }: RuleChange) =>
  (!!slot && slot.day !== edited.slot.day) || !haveOneRhythm(old, rule);

/** The new rule's day for the same occurrence: its own, or the one that replaced it in its period. */
function counterpartDay(
  { slot: { day }, rule: old }: Occurrence,
  { rule, edited, slot }: RuleChange,
) {
  if (slot && day === edited.slot.day) return slot.day;
  if (fits(rule, day)) return day;
  if (!old || !haveOnePace(old, rule)) return undefined;
  const period = periodAround(rule, day).filter(
    (each) => !slot || (each !== slot.day && each !== edited.slot.day),
  );
  const [before, after] = [old, rule].map((one) => period.filter((each) => fits(one, each)));
  return inPlaceOf(day, before, after);
}

function counterparts(affected: Occurrence[], change: RuleChange, now: Now) {
  const { edited, rule, slot } = change;
  const found = new Map<Occurrence, Due>(slot ? [[edited, slot]] : []);
  const used = new Set([...found.values()].map(dueText));
  for (const occurrence of rule ? affected.filter((each) => each !== edited) : []) {
    const next = { day: counterpartDay(occurrence, change), time: occurrence.dose };
    if (!next.day || !rule.times.includes(next.time) || used.has(dueText(next))) continue;
    const { day } = occurrence.slot;
    const goesAlong =
      day === edited.slot.day && (isTouched(occurrence) || !isAhead(occurrence.slot, now));
    const isFree = isShift(change)
      ? (next.day === day || goesAlong) && inOrder(next, slot) > 0
      : next.day === day ||
        !affected.some((each) => each.slot.day === next.day && each.dose === next.time);
    if (!isFree) continue;
    found.set(occurrence, next);
    used.add(dueText(next));
  }
  return found;
}

function withCounterpart(series: Series, occurrence: Occurrence, next: Due, now: Now): Prospect {
  const { slot } = occurrence;
  const isPlainlyOpen = !isTouched(occurrence) && stateOf(series, occurrence, now) === 'open';
  const isOver = slot.day < now.today && next.day < now.today;
  if (isSame(slot, next) || (isOver && !occurrence.isMoved)) return { occurrence, slots: [slot] };
  if (isPlainlyOpen) return { occurrence, slots: [isAhead(next, now) ? next : slot] };
  // Across the present, "keeps its tick" and "the past as it was" both fit.
  return { occurrence, slots: isAhead(slot, now) && isAhead(next, now) ? [next] : [slot, next] };
}

function withNoCounterpart(occurrence: Occurrence, now: Now): Prospect {
  const { slot } = occurrence;
  if (!isAhead(slot, now)) return { occurrence, slots: [slot] };
  const prospect = noLongerGiven(occurrence);
  return hasComeDue(slot, now) ? { ...prospect, slots: [slot] } : prospect;
}

/** A tick or a move stays, somewhere. */
const noLongerGiven = (occurrence: Occurrence): Prospect =>
  isTouched(occurrence)
    ? {
        occurrence,
        slots: [occurrence.slot],
        mayRoam: true,
        mayGo: occurrence.answer === 'skipped',
      }
    : { occurrence, slots: [], mayGo: true };

/** One with no counterpart may be taken for the one whose new time has passed, and so stay. */
function mayHavePassed({ slot: { day }, dose }: Occurrence, change: RuleChange, now: Now) {
  const { edited, rule, slot } = change;
  if (!rule || dose === undefined) return false;
  const isOneAhead = (each: Due) => isAhead(each, now);
  const given = (days: number[]) =>
    days.flatMap((each) => slotsOn(rule, each)).filter(({ time }) => time === dose);
  if (!given(periodAround(rule, day)).every(isOneAhead)) return true;
  return !isAhead(slot ?? edited.slot, now) && !given(daysFrom(now.today, day)).some(isOneAhead);
}

/** `spokenFor` are the slots of the new rule that give nothing beyond the prospects. */
export function promisesOf(series: Series, change: RuleChange, now: Now) {
  const { edited, rule } = change;
  const isEarlier = ({ slot }: Occurrence) => inOrder(slot, edited.slot) < 0;
  const isInItsPeriod = ({ slot, rule: old }: Occurrence) =>
    !!rule &&
    shareAPeriod(rule, slot.day, edited.slot.day) &&
    (rule.freq === 'weekly' || slot.day === edited.slot.day || old?.freq === rule.freq);
  const affected = series.occurrences.filter((each) => !isEarlier(each) || isInItsPeriod(each));
  const nextSlots = counterparts(affected, change, now);

  function prospectOf(occurrence: Occurrence): Prospect {
    const { slot } = occurrence;
    const next = nextSlots.get(occurrence);
    if (isEarlier(occurrence))
      return { occurrence, slots: next && isAhead(next, now) ? [slot, next] : [slot] };
    if (occurrence === edited && change.due) return { occurrence, slots: [slot, next] };
    // Even in the past, since the user says that it ended then.
    if (slot.day > rule?.until) return noLongerGiven(occurrence);
    if (!next) {
      const prospect = withNoCounterpart(occurrence, now);

      // An overdue one may follow the new rule to its next slot.
      const isOverdue = !isAhead(slot, now) && stateOf(series, occurrence, now) === 'open';
      if (rule && isOverdue && !occurrence.isMoved) return { ...prospect, mayGo: true };
      // At another pace, a tick since the edited one may be taken for the next.
      if (rule && occurrence.answer && !haveOnePace(rule, edited.rule ?? rule))
        return { ...prospect, mayRoam: true };
      if (occurrence !== edited)
        return mayHavePassed(occurrence, change, now) ? { ...prospect, slots: [slot] } : prospect;
      return { ...prospect, mayRoam: edited.isMoved, mayGo: !edited.isMoved };
    }
    if (next.day > rule?.until)
      return { ...withNoCounterpart(occurrence, now), slots: [slot, next] };
    // A later one whose counterpart lies before the edited one may wait a week.
    if (occurrence !== edited && next.day < Math.min(slot.day, edited.slot.day))
      return {
        occurrence,
        slots: isAhead(next, now) || isTouched(occurrence) ? [slot, next] : [slot],
      };
    const mayRoam = isShift(change) && isTouched(occurrence) && occurrence !== edited;
    return { ...withCounterpart(series, occurrence, next, now), mayRoam };
  }

  // A missed one may stay missed while its counterpart falls due.
  const secondChances = [...nextSlots].flatMap(([occurrence, next]) =>
    rule && stateOf(series, occurrence, now) === 'missed' && isAhead(next, now) ? next : [],
  );
  const paired = new Set([...nextSlots.values()].map(dueText));
  const early = earlySlots(series, change, now).filter(({ slot }) => !paired.has(dueText(slot)));
  const optional = early.flatMap(({ slot, isOptional }) => (isOptional ? slot : []));
  const newcomers = [...optional, ...secondChances].map((slot): Prospect => ({
    occurrence: newOccurrence(slot, rule),
    slots: [slot],
    mayGo: true,
  }));
  return {
    prospects: [...affected.map(prospectOf), ...newcomers],
    spokenFor: [...paired, ...early.map(({ slot }) => dueText(slot))],
  };
}
