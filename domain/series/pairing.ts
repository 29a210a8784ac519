import { ALL_DAY_TIME } from '@/constants/reminders';
import { periodDays } from '@/domain/repeats/dates';
import { startOfRound } from '@/domain/repeats/rounds';
import { daysPerRound } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { daysBetween, minuteOfDay, toDayNumber } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { dateOf, timeOf } from './slot';
import type { Slot } from './slot';

/** The slots of one day, week or month, by their day numbers. */
interface Round {
  start: LocalDate;
  days: Map<number, Slot[]>;
}

type RoundStart = (date: LocalDate) => LocalDate;

function roundsOf(slots: Slot[], startOf: RoundStart): Round[] {
  const rounds: Round[] = [];
  for (const slot of slots) {
    const [start, day] = [startOf(dateOf(slot)), toDayNumber(dateOf(slot))];
    if (rounds.at(-1)?.start !== start) rounds.push({ start, days: new Map() });
    const { days } = rounds.at(-1)!;
    days.set(day, [...(days.get(day) ?? []), slot]);
  }
  return rounds;
}

const byMinute = (slots: Slot[]): Map<number, Slot> =>
  new Map(slots.map((slot) => [minuteOfDay(timeOf(slot) ?? ALL_DAY_TIME), slot]));

/** As many of `places` as there are `others`: the nearest to them, in their own order. */
function nearest(places: number[], others: number[]): number[] {
  const distance = (place: number): number =>
    Math.min(...others.map((other) => Math.abs(other - place)));
  const kept = [...places].sort((a, b) => distance(a) - distance(b)).slice(0, others.length);
  return kept.sort((a, b) => a - b);
}

/** What is in the same place on both sides, and then the rest in order. */
function match<Item>(old: Map<number, Item>, fresh: Map<number, Item>): [Item, Item][] {
  const gone = [...old.keys()].filter((place) => !fresh.has(place));
  const added = [...fresh.keys()].filter((place) => !old.has(place));
  const [leaving, arriving] =
    gone.length === added.length ? [gone, added] : [nearest(gone, added), nearest(added, gone)];
  return [...old].flatMap(([place, item]): [Item, Item][] => {
    const partner = fresh.get(place) ?? fresh.get(arriving[leaving.indexOf(place)] ?? NaN);
    return partner ? [[item, partner]] : [];
  });
}

/** Which of a day's new times each old one becomes. One that was only taken out has none. */
export function pairTimes(old: LocalTime[], fresh: LocalTime[]): Map<LocalTime, LocalTime> {
  const placed = (times: LocalTime[]): Map<number, LocalTime> =>
    new Map(times.map((time) => [minuteOfDay(time), time]));
  return new Map(match(placed(old), placed(fresh)));
}

/** No occurrence is taken for one this many days away. */
export const reachBetween = (old: RepeatRule, fresh: RepeatRule): number =>
  Math.min(periodDays(old), periodDays(fresh));

/**
 * Rounds are the rules' own where they name several days in each, or a known `move` stays inside one.
 * Otherwise they are days.
 */
export function roundsBetween(
  old: RepeatRule,
  fresh: RepeatRule,
  move?: [LocalDate, LocalDate],
): RoundStart {
  const round: RoundStart = (date) => startOfRound(fresh, date);
  const hasSeveral = daysPerRound(old) + daysPerRound(fresh) > 2;
  const isByRound =
    old.freq === fresh.freq && (hasSeveral || (move && round(move[0]) === round(move[1])));
  return isByRound ? round : (date) => date;
}

/**
 * Which slot of a new rule is the same occurrence as each of an old one. A round that both have is
 * itself, and any other is its neighbour, in order. Both lists are dated and in order.
 */
export function pairSlots(
  old: { slots: Slot[]; rule: RepeatRule },
  fresh: { slots: Slot[]; rule: RepeatRule },
  startOf: RoundStart = roundsBetween(old.rule, fresh.rule),
): Map<Slot, Slot> {
  const [olds, news] = [roundsOf(old.slots, startOf), roundsOf(fresh.slots, startOf)];
  const reach = reachBetween(old.rule, fresh.rule);
  const isLeftBehind = (round: Round, next: Round | undefined, other: Round): boolean =>
    daysBetween(round.start, other.start) >= reach || (!!next && next.start <= other.start);

  const days: [Slot[], Slot[]][] = [];
  for (let i = 0, j = 0; i < olds.length && j < news.length;) {
    if (isLeftBehind(olds[i]!, olds[i + 1], news[j]!)) i++;
    else if (isLeftBehind(news[j]!, news[j + 1], olds[i]!)) j++;
    else days.push(...match(olds[i++]!.days, news[j++]!.days));
  }
  return new Map(days.flatMap(([was, becomes]) => match(byMinute(was), byMinute(becomes))));
}
