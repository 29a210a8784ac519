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

/** A list runs through the day, which settles what habit would put out of order: "at 6, 2 and 10". */
function throughTheDay(clocks: Clock[], dayPart?: DayPart, hint?: DayPart): number[] {
  const is24Hour = clocks.some(({ style }) => style === '24-hour');
  const isOpen = (clock: Clock): boolean => !(clock.style ?? clock.dayPart ?? dayPart) && !is24Hour;
  const minutes: number[] = [];
  for (const clock of clocks) {
    const own = clock.dayPart ?? dayPart;
    const usual = own ? within(own, clock) : isOpen(clock) ? byHabit(clock, hint) : written(clock);
    const [first, second] = clocks;
    // "6, 12 and 6" starts in the morning, and "6 and 9" in the evening.
    const isEarly =
      clock === second &&
      isOpen(first!) &&
      minutes[0]! >= usual &&
      (usual >= HALF_DAY || !isOpen(clock));
    if (isEarly) minutes[0] = written(first!);
    const isBehind = isOpen(clock) && usual === written(clock) && usual <= (minutes.at(-1) ?? -1); // "At 2 and 8" and "at 10pm and 6" can be read two ways.
    const isOfTwo =
      clocks.length === 2 && clock === second && isOpen(clock) && clock.hour !== first!.hour;
    if (
      isOfTwo &&
      usual <= minutes[0]! &&
      (isOpen(first!) ? first!.hour < FIRST_MORNING_HOUR : !isBehind)
    )
      throw new Misfit('clocks');
    minutes.push(isBehind ? usual + HALF_DAY : usual);
  }
  return minutes;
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
  return throughTheDay(clocks, dayParts[0], hint);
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
