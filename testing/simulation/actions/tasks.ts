// Adding a task, and the edits that leave its dates alone.
import { changeSettings, create, reorderSeries, setFields } from '../driver/doing';
import { dueText } from '../model/days';
import { listed } from '../model/listing';
import { ruleText } from '../model/rule';
import { COLORS, layOut, newOccurrence } from '../model/series';
import type { Series } from '../model/series';
import type { World } from '../World';
import { isUnanswered, perform, pickTarget } from './acting';
import { anyFollowUpGap, anyOffsets, anyStyle, RING_STYLES, withAnotherOffset } from './choices';
import { anySchedule, plainSchedule } from './newTasks';
import type { Schedule } from './newTasks';

const KEEP_REMINDING_CHANCE = 0.1;

export async function addWith(
  world: World,
  { first, rule, offsets }: Schedule,
  keepReminding: number | null,
) {
  const { random, judge, now } = world;
  const [title, color, style] = [
    `Task ${judge.series.length}`,
    random.pick(COLORS),
    anyStyle(world),
  ];
  const fields = {
    title,
    color,
    alertStyle: style,
    reminders: offsets,
    keepRemindingMin: keepReminding,
  };
  const name = first.day < now.today ? 'add with a past date' : 'add';
  world.count(
    name,
    `${title} ${dueText(first)} ${ruleText(rule)} reminders ${offsets} again ${keepReminding}`,
  );
  const { seriesId: id } = await world.change((core) => create(core, fields, first, rule));
  const series = {
    id,
    title,
    color,
    style,
    offsets,
    keepReminding,
    createdAt: now.epochMs,
    held: null,
  } as Series;
  layOut(series, newOccurrence(first, rule), now.today);
  judge.series.unshift(series);
  return series;
}

export async function add(world: World) {
  const schedule = world.life.isPlain ? plainSchedule(world) : anySchedule(world);
  const insists = world.random.chance(KEEP_REMINDING_CHANCE);
  await addWith(world, schedule, insists ? anyFollowUpGap(world) : null);
}

const pickDated = (world: World, among?: Series[]) =>
  pickTarget(world, (each) => isUnanswered(each) && each.due.day !== Infinity, among);

const edit =
  (
    name: string,
    field: string,
    inModel: keyof Series,
    choose: (world: World, series: Series) => unknown,
  ) =>
  async (world: World) => {
    const target = pickDated(world);
    if (!target) return;
    const value = choose(world, target.series);
    const expect = () => Object.assign(target.series, { [inModel]: value });
    await perform(world, { ...target, name, inApp: setFields({ [field]: value }), expect });
  };

export const rename = edit('rename', 'title', 'title', (_, { title }) => `${title}.`);
export const restyle = edit('alert style', 'alertStyle', 'style', anyStyle);
export const recolour = edit('colour', 'color', 'color', ({ random }) => random.pick(COLORS));

export async function changeReminders(world: World) {
  const target = pickDated(world);
  if (!target) return;
  const { series } = target;
  const dropped = world.random.pick(series.offsets);
  const [name, offsets] = world.random.pick<[string, number[]]>([
    ['other reminders', anyOffsets(world)],
    ['add a reminder', withAnotherOffset(world, series.offsets)],
    ['take a reminder out', series.offsets.filter((each) => each !== dropped)],
  ]);
  if (String(offsets) === String(series.offsets)) return;
  world.rings.rescheduling(series);
  await perform(world, {
    ...target,
    name,
    details: String(offsets),
    inApp: setFields({ reminders: offsets }),
    expect() {
      series.offsets = offsets;
      if (offsets.length === 0) for (const each of series.occurrences) each.snoozeAt = null;
    },
  });
}

/** As often off as on, so that the share of tasks that have it holds. */
export async function changeKeepReminding(world: World) {
  const { judge, random } = world;
  const [name, hasIt, minutes] = random.pick([
    ['keep reminding on', false, anyFollowUpGap(world)],
    ['keep reminding off', true, null],
    ['keep reminding at another pace', true, anyFollowUpGap(world)],
  ] as const);
  const among = judge.series.filter(({ keepReminding }) => !!keepReminding === hasIt);
  const target = pickDated(world, among);
  if (!target || target.series.keepReminding === minutes) return;
  world.rings.rescheduling(target.series);
  await perform(world, {
    ...target,
    name,
    details: String(minutes),
    inApp: setFields({ keepRemindingMin: minutes }),
    expect: () => (target.series.keepReminding = minutes),
  });
}

export async function reorder(world: World) {
  const { judge, random } = world;
  const running = judge.series.filter((series) => listed(series, world.now).length > 0);
  const dragged = random.pick(running);
  const others = running.filter((series) => series !== dragged);
  if (others.length === 0) return;
  const place = random.between(0, others.length);
  const [above, below] = [others[place - 1], others[place]];
  const rest = judge.series.filter((series) => series !== dragged);
  const index = above ? rest.indexOf(above) + 1 : 0;
  // Where it lands among tasks that the list does not show is open.
  if (rest[index] !== below) return;
  world.count('reorder', dragged.title);
  const neighbours = { aboveId: above?.id ?? null, belowId: below?.id ?? null };
  await reorderSeries(world.app.core, dragged.id, neighbours);
  rest.splice(index, 0, dragged);
  judge.series = rest;
}

export async function changeDefaultStyle(world: World) {
  const defaultAlert = world.random.pick(RING_STYLES);
  world.count('default alert style');
  await world.change((core) => changeSettings(core, { defaultAlert }));
  world.judge.defaultStyle = defaultAlert;
}
