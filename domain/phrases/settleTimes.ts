// From clocks and parts of the day to minutes after midnight. Those of the night can pass 24:00.
import { DAY_MINUTES } from '@/domain/time/localDate';
import { Misfit } from './facts';
import type { Clock, DayPart, TimesOfDay } from './facts';

const HALF_DAY = DAY_MINUTES / 2;
const FIRST_MORNING_HOUR = 7;

/** In hours: when each is taken to be, and from when to when a time can be in it. */
const DAY_PARTS: Record<DayPart, Record<'usual' | 'from' | 'to', number>> = {
  morning: { usual: 9, from: 0, to: 12 },
  noon: { usual: 12, from: 11, to: 14 },
  afternoon: { usual: 14, from: 12, to: 19 },
  evening: { usual: 19, from: 16, to: 25 },
  night: { usual: 21, from: 17, to: 29 },
};

export function isIn(dayPart: DayPart, minutes: number): boolean {
  const { from, to } = DAY_PARTS[dayPart];
  return minutes >= from * 60 && minutes < to * 60;
}

const written = ({ hour, minute }: Clock): number => hour * 60 + minute;

/** What it could be, through the day and the night after. */
function readingsOf(clock: Clock): number[] {
  const minutes = written(clock);
  if (clock.style) return [minutes, minutes + DAY_MINUTES];
  return [0, 1, 2].map((halves) => (minutes % HALF_DAY) + halves * HALF_DAY);
}

function within(dayPart: DayPart, clock: Clock): number {
  const minutes = readingsOf(clock).find((each) => isIn(dayPart, each));
  if (minutes === undefined) throw new Misfit('clocks', 'dayParts', 'startTime');
  return minutes;
}

/** A part of the day in the title is weaker than one in the schedule: "morning pages at 3". */
function byHabit(clock: Clock, hint: DayPart | undefined): number {
  const { hour } = clock;
  const isEarly = hint === 'morning' && hour >= 4;
  const isLate = hint && hint !== 'morning' && hour < 12 && isIn(hint, written(clock) + HALF_DAY);
  return written(clock) + (isLate || (hour < FIRST_MORNING_HOUR && !isEarly) ? HALF_DAY : 0);
}

/**
 * A list runs through the day, which settles what habit would put out of order: "at 6, 2 and 10".
 * `usual` is what each would be by itself, and `isOpen` says which could be in either half of the day.
 */
function throughTheDay(clocks: Clock[], usual: number[], isOpen: boolean[]): number[] {
  const minutes = [...usual];
  const [first, second] = clocks as [Clock, Clock];
  if (clocks.length > 1 && usual[1]! <= usual[0]!) {
    const staysPut = usual[1]! >= HALF_DAY || !isOpen[1];
    // "At 2 and 8" and "at 10pm and 6" can be read two ways.
    const isTwoWays = isOpen[0]
      ? first.hour < FIRST_MORNING_HOUR && !staysPut
      : second.hour < FIRST_MORNING_HOUR;
    if (clocks.length === 2 && isOpen[1] && isTwoWays) throw new Misfit('clocks');
    if (isOpen[0] && staysPut) minutes[0] = written(first);
  }
  for (let index = 1; index < clocks.length; index++) {
    const isBehind =
      minutes[index] === written(clocks[index]!) && minutes[index]! <= minutes[index - 1]!;
    if (isOpen[index] && isBehind) minutes[index]! += HALF_DAY;
  }
  return minutes;
}

function settleList(clocks: Clock[], dayPart?: DayPart, hint?: DayPart): number[] {
  const is24Hour = clocks.some(({ style }) => style === '24-hour');
  const isOpen = clocks.map((clock) => !(clock.style ?? clock.dayPart ?? dayPart) && !is24Hour);
  const usual = clocks.map((clock, index) => {
    const own = clock.dayPart ?? dayPart;
    return own ? within(own, clock) : isOpen[index] ? byHabit(clock, hint) : written(clock);
  });
  return throughTheDay(clocks, usual, isOpen);
}

/** In the order of the words. */
export function settleTimes({ clocks, dayParts = [] }: TimesOfDay, hint?: DayPart): number[] {
  const usual = dayParts.map((dayPart) => DAY_PARTS[dayPart].usual * 60);
  if (!clocks) return usual;
  if (clocks.every(({ dayPart }) => dayPart)) {
    const own = clocks.map((clock) => within(clock.dayPart!, clock));
    return [
      ...own,
      ...usual.filter((_, index) => !own.some((each) => isIn(dayParts[index]!, each))),
    ];
  }
  if (dayParts.length > 1) {
    if (clocks.length > 1 && clocks.length !== dayParts.length) throw new Misfit('clocks');
    return dayParts.map((dayPart, index) => within(dayPart, clocks[index] ?? clocks[0]!));
  }
  return settleList(clocks, dayParts[0], hint);
}

/** The start and end of a range, whose one "pm" can serve both: "7-9pm". */
export function settleRange(times: TimesOfDay, hint?: DayPart): [number, number] {
  const [first, last] = [times.clocks![0]!, times.lastClock!];
  const isOpen = !first.style && !first.dayPart && !times.dayParts && last.style;
  const end = last.dayPart ? within(last.dayPart, last) : written(last) || DAY_MINUTES;
  const before = readingsOf(first).filter((each) => each < end);
  const start =
    (isOpen ? (last.style === '24-hour' ? written(first) : before.at(-1)) : undefined) ??
    settleTimes(times, hint)[0]!;
  return [start, readingsOf(last).find((each) => each > start) ?? end + DAY_MINUTES];
}
