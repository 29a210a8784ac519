// What is promised of each occurrence when a rule changes: no double, no drop, no tick or move
// lost, and the past as it was. Where that leaves a choice, every result that keeps it is allowed.
import { daysFrom, hasComeDue, inOrder, isAhead, isSame, weekdayOf, weekOf } from './days';
import type { Due, Now } from './days';
import { fits, gives, periodAround } from './rule';
import type { Rule } from './rule';
import { isTouched, newOccurrence, stateOf } from './series';
import type { Occurrence, Series } from './series';

export interface RuleChange {
  /** The occurrence that the editor had open. The change is to it and those after it. */
  edited: Occurrence;
  /** Null when the repeat stops. */
  rule: Rule | null;
  /** Where the new rule puts the edited one. Null if its weekday was taken away. */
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
  !!rule && !!slot && !periodAround(rule, edited.slot.day).includes(slot.day);

/** The new rule's day for the same occurrence: its own, or the one that replaced it in its period. */
function counterpartDay(
  { slot: { day }, rule: old }: Occurrence,
  { rule, edited, slot }: RuleChange,
) {
  if (fits(rule, day)) return day;
  if (old?.freq !== rule.freq || old.interval !== rule.interval) return undefined;
  const period = periodAround(rule, day).filter(
    (each) => !slot || (each !== slot.day && each !== edited.slot.day),
  );
  const added = period.filter((each) => fits(rule, each) && !fits(old, each));
  const removed = period.filter((each) => fits(old, each) && !fits(rule, each));
  return added.length === removed.length ? added[removed.indexOf(day)] : undefined;
}

function counterparts(affected: Occurrence[], change: RuleChange) {
  const { edited, rule, slot } = change;
  const found = new Map<Occurrence, Due>(slot ? [[edited, slot]] : []);
  for (const occurrence of rule ? affected.filter((each) => each !== edited) : []) {
    const day = counterpartDay(occurrence, change);
    const isOwnDay = day === occurrence.slot.day;
    const isFree = isShift(change)
      ? isOwnDay && day > slot.day
      : isOwnDay || !affected.some((each) => each.slot.day === day);
    if (day && day !== slot?.day && isFree) found.set(occurrence, { day, time: rule.time });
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

/** The new rule may start today though its time has passed, and a new weekday before the edited one. */
function optionalDays({ edited, rule, slot }: RuleChange, now: Now) {
  if (!rule || !edited.rule) return [];
  const { day } = slot ?? edited.slot;
  const isLateToday = day <= now.today && !isAhead({ day: now.today, time: rule.time }, now);
  const isNewWeekday = (each: number) =>
    rule.freq === 'weekly' &&
    edited.rule.freq === 'weekly' &&
    !edited.rule.weekdays.includes(weekdayOf(each));
  const days = isLateToday ? [now.today] : daysFrom(now.today, day - 1).filter(isNewWeekday);
  return days.filter((each) => gives(rule, each));
}

/** One with no counterpart may be taken for the one whose new time has passed, and so stay. */
function mayHavePassed({ day }: Due, { edited, rule, slot }: RuleChange, now: Now) {
  if (!rule) return false;
  const isOneAhead = (each: number) => isAhead({ day: each, time: rule.time }, now);
  const given = (days: number[]) => days.filter((each) => gives(rule, each));
  if (!given(periodAround(rule, day)).every(isOneAhead)) return true;
  return !isAhead(slot ?? edited.slot, now) && !given(daysFrom(now.today, day)).some(isOneAhead);
}

/** `spokenFor` are the days of the new rule that the prospects account for. */
export function promisesOf(series: Series, change: RuleChange, now: Now) {
  const { edited, rule } = change;
  const isEarlier = ({ slot }: Occurrence) => inOrder(slot, edited.slot) < 0;
  const isInItsWeek = ({ slot }: Occurrence) =>
    rule?.freq === 'weekly' && weekOf(slot.day) === weekOf(edited.slot.day);
  const affected = series.occurrences.filter((each) => !isEarlier(each) || isInItsWeek(each));
  const nextSlots = counterparts(affected, change);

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
      if (occurrence !== edited)
        return mayHavePassed(slot, change, now) ? { ...prospect, slots: [slot] } : prospect;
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
    rule && stateOf(series, occurrence, now) === 'missed' && isAhead(next, now) ? next.day : [],
  );
  const paired = [...nextSlots.values()].map(({ day }) => day);
  const optional = optionalDays(change, now).filter((day) => !paired.includes(day));
  const newcomers = [...optional, ...secondChances].map((day): Prospect => {
    const slot = { day, time: rule.time };
    return { occurrence: newOccurrence(slot, rule), slots: [slot], mayGo: true };
  });
  return {
    prospects: [...affected.map(prospectOf), ...newcomers],
    spokenFor: [...paired, ...optional],
  };
}
