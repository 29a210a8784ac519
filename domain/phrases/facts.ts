// What the words of a phrase say, before they are put together as a schedule.
import type { MonthDay } from '@/domain/repeats/monthDays';
import type { Course, Cycle, Frequency } from '@/domain/repeats/rule';
import type { TaskDraft } from '@/domain/tasks/draft';
import type { DateOrder } from '@/domain/time/dateOrder';
import type { LocalDate, Weekday } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';

export interface PhraseContext {
  now: Moment;
  weekStart: Weekday;
  /** Day first unless it is given. */
  dateOrder?: DateOrder;
}

export type PhraseSchedule = Pick<TaskDraft, 'dueDate' | 'dueTime' | 'repeat'> &
  Partial<Pick<TaskDraft, 'reminders' | 'keepRemindingMin'>>;

export interface Period {
  first: LocalDate;
  last: LocalDate;
}

/** Each field narrows the days down: "the last Friday" "of March" "2028". */
export interface Days {
  date?: LocalDate;
  weekdays?: Weekday[];
  /** The last day is -1 here, because "the 31st" of a one-off is not in every month. */
  monthDays?: MonthDay[];
  /** The start or end of the month, year or period. */
  edge?: 'first' | 'last';
  month?: number;
  year?: number;
  period?: Period;
}

export type DayPart = 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

export interface Clock {
  /** 24 is the midnight that ends the day. */
  hour: number;
  minute: number;
  /** How the words say which half of the day it is in, if they do. */
  style?: '12-hour' | '24-hour';
  dayPart?: DayPart;
}

export interface TimesOfDay {
  clocks?: Clock[];
  /** Where a range that starts at the one clock ends. */
  lastClock?: Clock;
  dayParts?: DayPart[];
}

export interface Until {
  days: Days;
  /** "Through March" does, and "until March" does not. */
  includesPeriod: boolean;
}

export interface Facts extends TimesOfDay {
  /** A date; or beside a pace, the days of the rule. */
  days?: Days;
  /** Days that repeat by themselves: "on Mondays", "every 4 July". */
  eachDays?: Days;
  /** What joins "Mon to Wed" or "Mon-Wed", which is a range or a repeat. */
  run?: 'to' | 'through';
  /** 3/4 */
  hasTwoOrders?: true;
  without?: Weekday[];

  pace?: { freq: Frequency; interval: number };
  /** It repeats, and the other facts say how often. */
  recurs?: true;
  /** Its days are in the first or last month of the calendar's quarters. */
  isInQuarters?: true;
  timesADay?: number;
  /** "Twice a week", for which the days must be named. */
  daysARound?: number;
  everyMinutes?: number;
  cycle?: Cycle;
  fromCompletion?: true;

  start?: Days;
  startTime?: TimesOfDay;
  isFromNow?: true;
  until?: Until;
  course?: Course;
  /** The course's "3 times" may be meant of each day or week. */
  mayBeEach?: true;

  reminders?: number[];
  keepRemindingMin?: number;

  /** It has a schedule's shape, but does not exist or could mean two things: 31/2, "bimonthly". */
  isUnclear?: true;
}

/** Where words count as part of a schedule. Elsewhere they are ordinary words. */
export type Standing =
  /** Anywhere: "tomorrow", "7pm". */
  | 'firm'
  /** Unless they describe the next word: "friday", "noon". */
  | 'noun'
  /** The same, but opening the phrase is not enough: "daily". */
  | 'adverb'
  /** At the end, or beside another part: "sat", "3/4", "at 3". */
  | 'doubtful'
  /** Beside another part: "first monday", "9.30". */
  | 'dependent'
  /** After another part: "morning". */
  | 'follower'
  /** If the phrase has a schedule: "for 7 days", "in March". */
  | 'bound';

export interface Reading {
  facts: Facts;
  standing: Standing;
}

export const firm = (facts: Facts): Reading => ({ facts, standing: 'firm' });

export const bound = (facts: Facts): Reading => ({ facts, standing: 'bound' });

export const unclear = (standing: Standing): Reading => ({ facts: { isUnclear: true }, standing });

export const saysRepeat = (facts: Facts): boolean =>
  !!(
    facts.pace ??
    facts.recurs ??
    facts.eachDays ??
    facts.timesADay ??
    facts.everyMinutes ??
    facts.cycle
  );

/** "The 3rd", "the last Friday" */
export const isOrdinal = ({ days }: Facts): boolean =>
  !!days?.monthDays && Object.keys(days).length === 1;

export const saysDay = (facts: Facts): boolean => !!(facts.days ?? facts.eachDays ?? facts.start);

export const saysTime = (facts: Facts): boolean =>
  !!(facts.clocks ?? facts.dayParts ?? facts.startTime ?? facts.everyMinutes) ||
  (facts.timesADay ?? 0) > 1;

/** Thrown when a fact fits no schedule with the others. */
export class Misfit extends Error {
  readonly facts: (keyof Facts)[];

  constructor(...facts: (keyof Facts)[]) {
    super(facts.join());
    this.facts = facts;
  }
}
