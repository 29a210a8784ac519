// Ticks and skips. Counted from completion, each gives the next occurrence, and only one is open.
import { isPastCourse } from './course';
import { dayAfter } from './days';
import type { Now } from './days';
import { keepLapsed, newOccurrence } from './series';
import type { Occurrence, Series } from './series';

const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

/** It can be done or skipped, but not open again. */
export const isEarlierLink = ({ chain }: Series, occurrence: Occurrence) =>
  chain.includes(occurrence) && !!chain[chain.indexOf(occurrence) + 1]?.answer;

function addLink(series: Series, today: number) {
  const { rule, occurrences } = series;
  const isSettled = (day: number) =>
    occurrences.some(({ slot, answer }) => answer && slot.day === day);
  let day = today;
  do day = dayAfter(day, rule.interval, UNITS[rule.freq]);
  while (isSettled(day));
  const next = newOccurrence({ day, time: rule.times[0] }, rule);
  if (day > rule.until || isPastCourse(series, next.slot)) return;
  series.chain = [...series.chain, next];
  occurrences.push(next);
}

function dropLinkAfter(series: Series, occurrence: Occurrence) {
  const next = series.chain[series.chain.indexOf(occurrence) + 1];
  series.chain = series.chain.filter((each) => each !== next);
  series.occurrences = series.occurrences.filter((each) => each !== next);
}

/** Ticks, skips or, with null, unticks. Only in a chain does that touch another occurrence. */
export function answer(
  series: Series,
  occurrence: Occurrence,
  wanted: Occurrence['answer'],
  now: Now,
) {
  const given = wanted ?? (isEarlierLink(series, occurrence) ? 'skipped' : null);
  const tick =
    given === 'done'
      ? { at: now.epochMs, day: now.today, title: series.title, color: series.color }
      : null;
  Object.assign(occurrence, { answer: given, tick, snoozeAt: null });
  if (!series.chain.includes(occurrence)) return;
  keepLapsed(series, now);
  if (!given) dropLinkAfter(series, occurrence);
  else if (occurrence === series.chain.at(-1)) addLink(series, now.today);
}
