import { ALL_DAY_TIME } from '@/constants/reminders';
import { periodDays } from '@/domain/repeats/dates';
import { match, pairDates, pairTimes } from '@/domain/repeats/matching';
import { datesInRound, startOfRound } from '@/domain/repeats/rounds';
import { daysPerRound } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { daysBetween, minuteOfDay, toDayNumber } from '@/domain/time/localDate';
import type { LocalDate, LocalTime } from '@/domain/time/localDate';
import { pairsAcrossMidnight } from './midnight';
import { dateOf, timeOf } from './slot';
import type { Slot } from './slot';

/** The slots of one day, week, month or year, a day at a time. */
interface Round {
  start: LocalDate;
  days: Slot[][];
}

type RoundStart = (date: LocalDate) => LocalDate;

function roundsOf(slots: Slot[], startOf: RoundStart): Round[] {
  const rounds: Round[] = [];
  for (const slot of slots) {
    const start = startOf(dateOf(slot));
    if (rounds.at(-1)?.start !== start) rounds.push({ start, days: [] });
    const { days } = rounds.at(-1)!;
    if (!days.at(-1)?.[0]?.startsWith(dateOf(slot))) days.push([]);
    days.at(-1)!.push(slot);
  }
  return rounds;
}

const timeAt = (slot: Slot): LocalTime => timeOf(slot) ?? ALL_DAY_TIME;

const minuteAt = (slot: Slot): number => minuteOfDay(timeAt(slot));

const dayAt = ([slot]: Slot[]): number => toDayNumber(dateOf(slot!));

const timesIn = ({ times }: RepeatRule): LocalTime[] => (times.length > 0 ? times : [ALL_DAY_TIME]);

/** The new rule has nothing for this slot's time of day, or for its day among several. */
export function isTakenOut(slot: Slot, old: RepeatRule, fresh: RepeatRule): boolean {
  const [date, time] = [dateOf(slot), timeAt(slot)];
  if (old.times.includes(time) && !pairTimes(old.times, timesIn(fresh)).has(time)) return true;
  const had = old.freq === fresh.freq ? datesInRound(old, date) : [];
  return had.includes(date) && !pairDates(had, datesInRound(fresh, date)).has(date);
}

/**
 * Pairs two days' slots as the rules' times pair, since either day may have only some of them. A slot
 * that finds none so, as when another rule left it there, takes the nearest that is free.
 */
export function dayPairing(
  old: RepeatRule,
  fresh: RepeatRule,
): (days: [Slot[], Slot[]]) => [Slot, Slot][] {
  const partners = pairTimes(timesIn(old), timesIn(fresh));
  const takenOut = old.times.filter((time) => !partners.has(time));
  return ([was, becomes]) => {
    const free = new Map(becomes.map((slot) => [timeAt(slot), slot]));
    const pairs: [Slot, Slot][] = [];
    const unpaired: Slot[] = [];
    for (const slot of was) {
      const partner = free.get(partners.get(timeAt(slot)) ?? '');
      if (partner && free.delete(timeAt(partner))) pairs.push([slot, partner]);
      else if (!takenOut.includes(timeAt(slot))) unpaired.push(slot);
    }
    if (unpaired.length === 0) return pairs;
    return pairs.concat(match(unpaired, [...free.values()], minuteAt));
  };
}

/** A cycle's days on are neighbours, however long its rest. */
const spacingOf = (rule: RepeatRule): number => ((rule.cycle?.on ?? 1) > 1 ? 1 : periodDays(rule));

/** No occurrence is taken for one this many days away. */
export const reachBetween = (old: RepeatRule, fresh: RepeatRule): number =>
  Math.min(spacingOf(old), spacingOf(fresh));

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

/** The slots are dated and in order. */
interface RuleSlots {
  slots: Slot[];
  rule: RepeatRule;
}

/** Which slot of a new rule is the same occurrence as each of an old one. */
export function pairSlots(old: RuleSlots, fresh: RuleSlots): Map<Slot, Slot> {
  const shifted = pairsAcrossMidnight(old.slots, old.rule, fresh.rule);
  if (shifted) {
    const given = new Set(fresh.slots);
    return new Map([...shifted].filter(([, slot]) => given.has(slot)));
  }
  return pairByRounds(old, fresh, roundsBetween(old.rule, fresh.rule));
}

/** A round that both rules have is itself, and any other is its neighbour, in order. */
export function pairByRounds(
  old: RuleSlots,
  fresh: RuleSlots,
  startOf: RoundStart,
): Map<Slot, Slot> {
  const [olds, news] = [roundsOf(old.slots, startOf), roundsOf(fresh.slots, startOf)];
  const reach = reachBetween(old.rule, fresh.rule);
  const isLeftBehind = (round: Round, next: Round | undefined, other: Round): boolean =>
    daysBetween(round.start, other.start) >= reach || (!!next && next.start <= other.start);

  const days: [Slot[], Slot[]][] = [];
  for (let i = 0, j = 0; i < olds.length && j < news.length;) {
    if (isLeftBehind(olds[i]!, olds[i + 1], news[j]!)) i++;
    else if (isLeftBehind(news[j]!, news[j + 1], olds[i]!)) j++;
    else days.push(...match(olds[i++]!.days, news[j++]!.days, dayAt));
  }
  return new Map(days.flatMap(dayPairing(old.rule, fresh.rule)));
}
