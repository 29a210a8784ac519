// Sets what each screen shows against the model.
import { dateText, dueText } from '../model/days';
import type { Now } from '../model/days';
import { isOnShow, listed } from '../model/listing';
import { positionOf } from '../model/position';
import type { Row } from '../model/row';
import { COLORS, stateOf } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { Judge } from './Judge';
import type { Fault } from './tally';

export const SORTS = ['due', 'manual', 'color', 'created'] as const;
export type Sort = (typeof SORTS)[number];

/** The most days ahead that each place of the Orbit holds. */
const ORBIT = { today: 0, soon: 3, week: 7, later: Number.MAX_VALUE, tray: Infinity };

type Line = Pick<Row, 'title' | 'due' | 'state' | 'tickedAt' | 'snoozeAt'>;

function lineOf({ title, due, state, tickedAt, snoozeAt }: Line, now: Now) {
  const ticked = tickedAt ? ` at ${new Date(tickedAt).toISOString()}` : '';
  const snoozed = snoozeAt > now.epochMs ? ` until ${new Date(snoozeAt).toISOString()}` : '';
  return `${title} ${dueText(due)} ${state}${ticked}${snoozed}`;
}

function expectedLine(series: Series, occurrence: Occurrence, now: Now) {
  const { due, tick, snoozeAt } = occurrence;
  const { title } = tick ?? series;
  const state = stateOf(series, occurrence, now);
  return lineOf({ title, due, state, tickedAt: tick?.at, snoozeAt }, now);
}

function checkPositions(judge: Judge, series: Series, occurrences: Occurrence[], rows: Row[]) {
  const own = rows.filter(({ seriesId }) => seriesId === series.id);
  const shown = new Map(own.map(({ slot, position }) => [dueText(slot), position]));
  for (const occurrence of occurrences) {
    const [slot, position] = [dueText(occurrence.slot), positionOf(series, occurrence)];
    if (position !== undefined && position !== shown.get(slot))
      judge.fault(
        'wrongPosition',
        `${series.title} ${slot} is "${shown.get(slot)}", not "${position}"`,
      );
  }
}

function checkRows(
  judge: Judge,
  kind: Fault,
  where: string,
  rows: Row[],
  shownOf: (series: Series) => Occurrence[],
) {
  const { now } = judge;
  const all = judge.series
    .map((series) => [series, shownOf(series)] as const)
    .filter(([, occurrences]) => occurrences.length > 0);
  const expected = all.flatMap(([series, occurrences]) =>
    occurrences.map((each) => expectedLine(series, each, now)),
  );
  const shown = rows.map((row) => lineOf(row, now));
  judge.tally.screensChecked++;
  judge.compare(kind, where, expected, shown);
  for (const [series, occurrences] of all) checkPositions(judge, series, occurrences, rows);
}

const countLines = (counts: object) => Object.entries(counts).map((entry) => entry.join(' '));

/** They stay when their series goes to the Bin. */
const doneOf = (series: Series) => series.occurrences.filter(({ answer }) => answer === 'done');

/** Numbers that must not fall down the list. Where a task with no time goes in its day is open. */
function ranksOf({ series }: Judge, sort: Sort, rows: Row[]): number[][] {
  const owners = rows.map((row) => series.find(({ id }) => id === row.seriesId));
  if (sort === 'manual') return [owners.map((owner) => series.indexOf(owner))];
  if (sort === 'color') return [owners.map(({ color }) => COLORS.indexOf(color))];
  if (sort === 'created') return [owners.map(({ createdAt }) => -createdAt)];
  const dues = rows.map(({ due }) => due);
  const minutes = dues.flatMap(({ day, time }) => (time === null ? [] : day * 1440 + time));
  return [dues.map(({ day }) => day), minutes];
}

/** `page` is the same list, asked for with a `limit`. */
export function checkList(judge: Judge, sort: Sort, rows: Row[], page: Row[], limit: number) {
  const { now } = judge;
  const where = `by ${sort}`;
  checkRows(judge, 'wrongList', where, rows, (series) => listed(series, now));
  for (const ranks of ranksOf(judge, sort, rows)) {
    if (ranks.some((rank, index) => rank < ranks[index - 1]))
      judge.fault('wrongList', `${where} is out of order`);
  }
  const numbered = (some: Row[]) => some.map((row, index) => `${index} ${lineOf(row, now)}`);
  judge.compare('wrongList', `a page ${where}`, numbered(rows.slice(0, limit)), numbered(page));
  for (const series of judge.series) {
    const row = rows.find(({ seriesId }) => seriesId === series.id);
    const missed = series.occurrences.filter((each) => stateOf(series, each, now) === 'missed');
    if (row && row.missedCount !== missed.length)
      judge.fault('wrongList', `${row.title} says ${row.missedCount} missed, not ${missed.length}`);
  }
}

export const checkDoneList = (judge: Judge, rows: Row[]) =>
  checkRows(judge, 'wrongList', 'Done', rows, doneOf);

export function checkOrbit(judge: Judge, counts: Record<string, number>) {
  const { now } = judge;
  const done = judge.series.flatMap(doneOf).filter(({ tick }) => tick.day === now.today).length;
  const expected = { today: 0, soon: 0, week: 0, later: 0, tray: 0, done };
  for (const { due } of judge.series.flatMap((series) => listed(series, now)))
    expected[Object.keys(ORBIT).find((place) => due.day - now.today <= ORBIT[place])]++;
  judge.tally.screensChecked++;
  judge.compare('wrongOrbit', 'the Orbit', countLines(expected), countLines(counts));
}

/** Leaves out the series that the model has not written out so far ahead. */
export function checkCalendarDay(judge: Judge, day: number, rows: Row[]) {
  const known = judge.series.filter(
    ({ rule, writtenTo }) => !rule || day <= writtenTo || day === Infinity || day > rule.until,
  );
  const ofKnown = rows.filter((row) => known.some(({ id }) => id === row.seriesId));
  checkRows(judge, 'wrongCalendar', dateText(day) ?? 'No date', ofKnown, (series) =>
    (series.held ? doneOf(series) : series.occurrences).filter(
      (each) => each.due.day === day && isOnShow(each) && known.includes(series),
    ),
  );
}

export function checkHistory(
  judge: Judge,
  series: Series,
  { rows, counts }: { rows: Row[]; counts: object },
) {
  const { now } = judge;
  const where = `of ${series.title}`;
  const past = series.occurrences.filter(
    (each) => !['open', 'binned'].includes(stateOf(series, each, now)),
  );
  checkRows(judge, 'wrongHistory', where, rows, (each) => (each === series ? past : []));
  const expected = { done: 0, skipped: 0, missed: 0 };
  for (const occurrence of past) expected[stateOf(series, occurrence, now)]++;
  judge.compare('wrongHistory', where, countLines(expected), countLines(counts));
  if (rows.some(({ due }, index) => due.day > rows[index - 1]?.due.day))
    judge.fault('wrongHistory', `${where} is not newest first`);
}
