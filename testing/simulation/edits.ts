// Each edit is made twice: through the app's services, as the editor does, and to what is expected.
import { anchorRule } from '@/domain/repeats/rule';
import {
  changesBetween,
  fieldsOf,
  newDraft,
  withDate,
  withDateOnce,
  withTime,
} from '@/domain/tasks/draft';
import type { TaskDraft } from '@/domain/tasks/draft';
import { changeSettings } from '@/services/settings';
import { addTask, editTask } from '@/services/tasks/editing';
import { MINUTE } from '@/testing/phone/zoneRules';
import { calendarDate, endsMonth, weekdayOf } from './series';
import type { Rule, Series } from './series';
import type { World } from './World';

const RING_STYLES = ['both', 'sound', 'vibration'] as const;
const OFFSETS = [0, 0, 0, 0, 0, 5, 10, 30, 60, 180, 1440, 1500, 2880, 10_080, null];
const FREQUENCIES = [
  'daily',
  'daily',
  'daily',
  'daily',
  'weekly',
  'weekly',
  'monthly',
  'yearly',
] as const;
const MONDAY = 1;

export const dateText = (day: number | null) =>
  day === null ? null : calendarDate(day).toISOString().slice(0, 10);
const timeText = (time: number | null) =>
  time === null ? null : new Date(time * MINUTE).toISOString().slice(11, 16);

/** Often in the small hours, where the clocks change, and often shared with another task. */
const anyTime = ({ random }: World) =>
  random.pick([
    null,
    480,
    480,
    random.between(0, 6) * 30,
    random.between(0, 1439),
    random.between(0, 1439),
  ]);

const anyStyle = ({ random }: World) =>
  random.pick(['default', 'default', ...RING_STYLES] as const);

function anyDay({ random, today }: World) {
  let day = today + random.between(-2, random.pick([1, 6, 40]));
  if (random.chance(0.1)) while (!endsMonth(day)) day++;
  return day;
}

function anyRule({ random }: World, start: number): Rule {
  const otherDays = [0, 1, 2, 3, 4, 5, 6].filter(
    (day) => day !== weekdayOf(start) && random.chance(0.3),
  );
  return {
    freq: random.pick(FREQUENCIES),
    interval: random.pick([1, 1, 1, 1, 2, 3]),
    weekdays: [weekdayOf(start), ...otherDays],
    start,
    monthDay: calendarDate(start).getUTCDate(),
    until: random.chance(0.15) ? start + random.between(0, 60) : null,
  };
}

export async function add(world: World) {
  const { random, judge } = world;
  const [day, time] = [anyDay(world), anyTime(world)];
  const rule = random.chance(0.8) ? anyRule(world, day) : null;
  const [title, style, offset] = [
    `Task ${judge.series.size}`,
    anyStyle(world),
    random.pick(OFFSETS),
  ];
  const draft = newDraft({
    title,
    alertStyle: style,
    dueDate: dateText(day),
    dueTime: timeText(time),
    reminderOffsetMin: offset,
    repeat: rule && anchorRule({ ...rule, until: dateText(rule.until) }, dateText(day), MONDAY),
  });
  let id: string;
  await world.change(async (core) => (id = (await addTask(core, draft)).seriesId));
  const own = { slot: day, day, time };
  judge.series.set(id, {
    id,
    title,
    style,
    offset,
    rule,
    own,
    laterTime: time,
    state: 'open',
    snoozeAt: null,
  });
}

async function edit(
  world: World,
  series: Series,
  change: (draft: TaskDraft) => TaskDraft,
  expected: Partial<Series>,
) {
  const task = await world.openTask(series);
  const draft = { ...fieldsOf(task), attachments: [] };
  await world.change((core) => editTask(core, task.id, changesBetween(draft, change(draft))));
  const { own = series.own, offset = series.offset } = expected;
  const keepsSnooze = own.day === series.own.day && own.time === series.own.time && offset !== null;
  Object.assign(series, expected, keepsSnooze ? {} : { snoozeAt: null });
}

export function rename(world: World, series: Series) {
  const title = `${series.title}.`;
  return edit(world, series, (draft) => ({ ...draft, title }), { title });
}

export function restyle(world: World, series: Series) {
  const style = anyStyle(world);
  return edit(world, series, (draft) => ({ ...draft, alertStyle: style }), { style });
}

export function changeOffset(world: World, series: Series) {
  const offset = world.random.pick(OFFSETS);
  world.judge.rescheduled(series);
  return edit(world, series, (draft) => ({ ...draft, reminderOffsetMin: offset }), { offset });
}

export function changeTime(world: World, series: Series) {
  const time = anyTime(world);
  const { own } = series;
  world.judge.rescheduled(series);
  return edit(world, series, (draft) => withTime(draft, timeText(time)), {
    own: { ...own, time },
    laterTime: own.day === own.slot ? time : series.laterTime,
  });
}

export async function moveOnce(world: World, series: Series) {
  if (!series.rule) return;
  const day = world.today + world.random.between(-1, 4);
  world.judge.rescheduled(series);
  await edit(world, series, (draft) => withDateOnce(draft, dateText(day), draft), {
    own: { ...series.own, day },
  });
}

export async function moveFromNowOn(world: World, series: Series) {
  const day = anyDay(world);
  const { rule, own } = series;
  if (day > (rule?.until ?? Infinity)) return;
  world.judge.rescheduled(series);
  await edit(world, series, (draft) => withDate(draft, dateText(day)), {
    own: { slot: day, day, time: own.time },
    laterTime: own.time,
    rule: rule && {
      ...rule,
      start: day,
      weekdays: rule.weekdays.length > 1 ? rule.weekdays : [weekdayOf(day)],
      monthDay: rule.monthDay === 31 && endsMonth(day) ? 31 : calendarDate(day).getUTCDate(),
    },
  });
}

export async function changeDefaultStyle(world: World) {
  const defaultAlert = world.random.pick(RING_STYLES);
  await world.change((core) => changeSettings(core, { defaultAlert }));
  world.judge.defaultStyle = defaultAlert;
}
