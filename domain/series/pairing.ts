import { ALL_DAY_TIME } from '@/constants/reminders';
import { periodDays } from '@/domain/repeats/dates';
import type { RepeatRule } from '@/domain/repeats/rule';
import { DAY_MINUTES, daysBetween, startOfWeek } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
import { dateOf, timeOf } from './slot';
import type { Slot } from './slot';

/** The slots of one day or week, by their minutes into it. */
interface Round {
  start: LocalDate;
  slots: Map<number, Slot>;
}

function roundsOf(slots: Slot[], startOf: (date: LocalDate) => LocalDate): Round[] {
  const rounds: Round[] = [];
  for (const slot of slots) {
    const start = startOf(dateOf(slot));
    if (rounds.at(-1)?.start !== start) rounds.push({ start, slots: new Map() });
    const [hours = 0, minutes = 0] = (timeOf(slot) ?? ALL_DAY_TIME).split(':').map(Number);
    const place = daysBetween(start, dateOf(slot)) * DAY_MINUTES + hours * 60 + minutes;
    rounds.at(-1)!.slots.set(place, slot);
  }
  return rounds;
}

/** As many of `places` as there are `others`: the nearest to them, in their own order. */
function nearest(places: number[], others: number[]): number[] {
  const distance = (place: number): number =>
    Math.min(...others.map((other) => Math.abs(other - place)));
  const kept = [...places].sort((a, b) => distance(a) - distance(b)).slice(0, others.length);
  return kept.sort((a, b) => a - b);
}

function pairWithin({ slots: old }: Round, { slots: fresh }: Round, pairs: Map<Slot, Slot>): void {
  const gone = [...old.keys()].filter((place) => !fresh.has(place));
  const added = [...fresh.keys()].filter((place) => !old.has(place));
  const [leaving, arriving] = [nearest(gone, added), nearest(added, gone)];
  for (const [place, slot] of old) {
    const partner = fresh.get(place) ?? fresh.get(arriving[leaving.indexOf(place)] ?? NaN);
    if (partner) pairs.set(slot, partner);
  }
}

/** No occurrence is taken for one this many days away. */
export const reachBetween = (old: RepeatRule, fresh: RepeatRule): number =>
  Math.min(periodDays(old), periodDays(fresh));

/** Slots are paired day by day, or week by week between rules that have several weekdays. */
export function roundStart(old: RepeatRule, fresh: RepeatRule, date: LocalDate): LocalDate {
  const isByWeek =
    old.freq === 'weekly' &&
    fresh.freq === 'weekly' &&
    old.weekdays.length + fresh.weekdays.length > 2;
  return isByWeek ? startOfWeek(date, fresh.weekStart) : date;
}

/**
 * Which slot of a new rule is the same occurrence as each of an old one. A day that both have is
 * itself, and any other is its neighbour, in order. Both lists are dated and in order. `shiftDays`
 * is how far the series is known to have moved, which tells the neighbour after a gap.
 */
export function pairSlots(
  old: { slots: Slot[]; rule: RepeatRule },
  fresh: { slots: Slot[]; rule: RepeatRule },
  shiftDays?: number,
): Map<Slot, Slot> {
  const startOf = (date: LocalDate): LocalDate => roundStart(old.rule, fresh.rule, date);
  const [olds, news] = [roundsOf(old.slots, startOf), roundsOf(fresh.slots, startOf)];
  const reach = reachBetween(old.rule, fresh.rule);

  function isLeftBehind(rounds: Round[], index: number, other: Round): boolean {
    const [round, next] = [rounds[index]!, rounds[index + 1]];
    const days = daysBetween(round.start, other.start);
    if (days <= 0 || days >= reach || !next) return days >= reach;
    const nextDays = daysBetween(next.start, other.start);
    if (nextDays >= 0 || shiftDays === undefined) return nextDays >= 0;
    const expected = rounds === olds ? shiftDays : -shiftDays;
    return Math.abs(nextDays - expected) < Math.abs(days - expected);
  }

  const pairs = new Map<Slot, Slot>();
  for (let i = 0, j = 0; i < olds.length && j < news.length;) {
    if (isLeftBehind(olds, i, news[j]!)) i++;
    else if (isLeftBehind(news, j, olds[i]!)) j++;
    else pairWithin(olds[i++]!, news[j++]!, pairs);
  }
  return pairs;
}
