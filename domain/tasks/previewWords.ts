// What the editor says of a schedule as it would be saved.
import { fallAlike } from '@/domain/repeats/rule';
import type { RepeatRule } from '@/domain/repeats/rule';
import { skip } from '@/domain/series/actions';
import { headOf, openLink } from '@/domain/series/chain';
import { openAfter } from '@/domain/series/listing';
import { findOccurrence } from '@/domain/series/occurrences';
import type { Located, Occurrence } from '@/domain/series/occurrences';
import { endOf, ruleAhead, slotBefore } from '@/domain/series/phases';
import { positionOf } from '@/domain/series/position';
import type { Timeline } from '@/domain/series/series';
import { dateOf, endOfDay, hasPassed, later, slotOf, UNDATED } from '@/domain/series/slot';
import type { Due, OccurrenceName } from '@/domain/series/slot';
import { dayAndMonth, shortDate } from '@/domain/time/dateWords';
import type { Now } from '@/domain/time/moment';
import { timeInWords } from '@/domain/time/timeWords';
import { dueInWords, isOneOfSeveral } from './taskWords';

const SHOWN_AHEAD = 3;

/** A chain from its open link on, if each is settled on its day, or today if that has passed. */
function linksIfOnTime(timeline: Timeline, count: number, now: Now): Occurrence[] {
  const link = count > 0 && openLink(timeline, now);
  if (!link) return [];
  const settled = skip(timeline, link, { ...now, date: later(link.dueDate!, now.date) });
  return [link, ...linksIfOnTime(settled, count - 1, now)];
}

/** A line breaks between the dates, and never inside one. */
function datesInWords(occurrences: Occurrence[], now: Now): string {
  const dated = occurrences.filter(({ dueDate }) => dueDate);
  const timeOf = (each: Occurrence): string =>
    isOneOfSeveral(each) ? ` ${timeInWords(each.dueTime!, now.timeStyle)}` : '';
  return dated
    .map((each) => (dayAndMonth(each.dueDate!, now.date) + timeOf(each)).replace(/ /g, '\u00a0'))
    .join(', ');
}

function nextLinksInWords({ timeline, occurrence }: Located, now: Now): string {
  const links = linksIfOnTime(timeline, SHOWN_AHEAD + 1, now);
  const others = links.filter(({ slot }) => slot !== occurrence.slot).slice(0, SHOWN_AHEAD);
  const isLate = links[0]!.dueDate! < now.date;
  if (others.length === 0) return `None follows, if done ${isLate ? 'today' : 'on time'}`;
  const condition = isLate ? 'if done today and then on time' : 'if each is done on time';
  return `Then ${datesInWords(others, now)}, ${condition}`;
}

/** "Then 19 Jan, 2 Feb, 16 Feb" */
export function nextDatesInWords(located: Located, now: Now): string {
  const { timeline, occurrence } = located;
  const isLast = positionOf(timeline.series.phases, occurrence)?.isLast;
  if (!isLast && openLink(timeline, now)) return nextLinksInWords(located, now);
  const dates = datesInWords(openAfter(timeline, occurrence, SHOWN_AHEAD, now), now);
  if (dates) return `Then ${dates}`;
  return isLast ? 'This is the last one' : 'None is due after this one';
}

/** "Last on Mon 11 Jan 08:00". Nothing if it is this one, or if the ticks decide it. */
export function lastInWords({ timeline, occurrence }: Located, now: Now): string | undefined {
  const { phases } = timeline.series;
  const phase = phases.at(-1);
  const slot = phase && !headOf(phases) && endOf(phase) && slotBefore(phases, UNDATED);
  const last = slot && slot !== occurrence.slot && findOccurrence(timeline, slot, now);
  return last ? `Last on ${dueInWords(last, now)}` : undefined;
}

/** Says so if the new rule takes the place of another that was set for a later date. */
export function replacementInWords(saved: Located, preview: Located, now: Now): string | undefined {
  const { phases } = saved.timeline.series;
  const { slot } = saved.occurrence;
  const left = preview.timeline.series.phases.map(({ repeat }) => repeat);
  const isKnown = (rule: RepeatRule): boolean =>
    [ruleAhead(phases, slot, now), ...left].some((other) => other && fallAlike(other, rule));
  const lost = phases.find(
    ({ from, repeat }) =>
      from > endOfDay(later(dateOf(slot), now.date)) && repeat && !isKnown(repeat),
  );
  return (
    lost && `This replaces the change that was set from ${shortDate(dateOf(lost.from), now.date)}.`
  );
}

/** Why saving would not put the occurrence, which is now at `was`, where the editor shows it. */
export function placementInWords(
  was: Due & OccurrenceName,
  shown: Due,
  { timeline, occurrence }: Located,
  now: Now,
): string | undefined {
  const inWords = (due: Due): string => dueInWords(due, now);
  if (!findOccurrence(timeline, was.slot, now))
    return `${inWords(was)} is taken out of the repeat.`;
  if (slotOf(occurrence) === slotOf(shown)) return undefined;
  const outcome = `${slotOf(occurrence) === slotOf(was) ? 'stays on' : 'goes to'} ${inWords(occurrence)}.`;
  if (occurrence.status !== 'open') return `This one is ${occurrence.status}, so it ${outcome}`;
  if (hasPassed(slotOf(shown), now)) return `${inWords(shown)} has passed, so this one ${outcome}`;
  return `This one ${hasPassed(slotOf(occurrence), now) ? 'is already due, so it ' : ''}${outcome}`;
}
