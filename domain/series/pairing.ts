import { ALL_DAY_TIME } from '@/constants/reminders';
import { periodDays } from '@/domain/repeats/dates';
import type { RepeatRule } from '@/domain/repeats/rule';
import { daysBetween, startOfMonth, startOfWeek, toDayNumber } from '@/domain/time/localDate';
import type { LocalDate } from '@/domain/time/localDate';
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

function byMinute(slots: Slot[]): Map<number, Slot> {
  const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return new Map(slots.map((slot) => [minuteOf(timeOf(slot) ?? ALL_DAY_TIME), slot]));
}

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

/** No occurrence is taken for one this many days away. */
export const reachBetween = (old: RepeatRule, fresh: RepeatRule): number =>
  Math.min(periodDays(old), periodDays(fresh));

/**
 * Rounds are weeks or months where a known `move` stays inside one, weeks between rules with several
 * weekdays, and otherwise days.
 */
export function roundsBetween(
  old: RepeatRule,
  fresh: RepeatRule,
  move?: [LocalDate, LocalDate],
): RoundStart {
  const week: RoundStart = (date) => startOfWeek(date, fresh.weekStart);
  const period = fresh.freq === 'weekly' ? week : fresh.freq === 'monthly' && startOfMonth;
  const hasSeveral = old.weekdays.length + fresh.weekdays.length > 2;
  const isByPeriod =
    period &&
    old.freq === fresh.freq &&
    (hasSeveral || (move && period(move[0]) === period(move[1])));
  return isByPeriod ? period : (date) => date;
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
