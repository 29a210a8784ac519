// Changes to a rule's pace and end, and starting and stopping one.
import { setDate } from '../driver/doing';
import { isSame, NO_DATE } from '../model/days';
import { isSingle, stateOf } from '../model/series';
import { changeOf } from './changingRules';
import { anyCourse, anyDay, anyRhythm, anyRule, anyTime, anyWait } from './choices';
import { hasFixedDays, hasNoRepeat, isRunning, repeats } from './editable';

export const changeInterval = changeOf('interval', repeats, ({ random }, shown, { occurrence }) => {
  const interval = random.pick([1, 2, 3].filter((each) => each !== shown.interval));
  return !shown.cycle && { rule: { ...shown, interval, countsFrom: occurrence.slot.day } };
});

export const changeFrequency = changeOf(
  'frequency',
  hasFixedDays,
  (world, shown, { occurrence }) => {
    const rule = { ...shown, ...anyRhythm(world, occurrence.slot.day) };
    // Whether a cycle of other lengths starts afresh is open.
    return (rule.freq !== shown.freq || !rule.cycle !== !shown.cycle) && { rule };
  },
);

export const countFromCompletion = changeOf(
  'to counting from completion',
  hasFixedDays,
  (world, shown, { occurrence }) => ({
    rule: { ...shown, ...anyWait(world, occurrence.slot.time) },
  }),
);

export const fixDays = changeOf(
  'from counting from completion',
  (each, series) => series.chain.includes(each),
  (world, shown, { occurrence: { due, dose, isMoved } }) => ({
    rule: { ...shown, ...anyRhythm(world, due.day) },
    slot: { day: due.day, time: dose },
    due: isMoved ? due : undefined,
  }),
);

export const changeEnd = changeOf('end', repeats, ({ random }, shown, { occurrence }) => {
  const until =
    occurrence.slot.day + random.pick([Infinity, random.between(0, 5), random.between(0, 60)]);
  return (until !== shown.until || !!shown.course) && { rule: { ...shown, until, course: null } };
});

export const startCourse = changeOf(
  'start a course',
  (each, series) => !series.course && repeats(each, series),
  (world, shown) => ({ rule: { ...shown, until: Infinity, course: anyCourse(world, shown.freq) } }),
);

export const changeCourse = changeOf(
  'length of a course',
  (each, series) => !!series.course && repeats(each, series),
  ({ random }, shown) => {
    const count = shown.course.count + random.pick([-5, -2, -1, 1, 2, 3]);
    return count > 0 && { rule: { ...shown, course: { ...shown.course, count } } };
  },
);

export const stopRepeat = changeOf('stop a repeat', isRunning, () => ({ rule: null }));

export const takeDateOff = changeOf(
  'take the date off',
  (each, series) => isRunning(each, series) || (isSingle(series) && each.due.day !== Infinity),
  ({ now }, _, { series, occurrence }) =>
    stateOf(series, occurrence, now) === 'open' && {
      rule: null,
      slot: NO_DATE,
      due: NO_DATE,
      inApp: setDate(NO_DATE, true),
    },
);

export const startRepeat = changeOf(
  'start a repeat',
  (each, series) =>
    hasNoRepeat(each, series) &&
    each === series.occurrences.at(-1) &&
    each.due.day !== Infinity &&
    !each.isMoved,
  (world, _, { occurrence }) => ({ rule: anyRule(world, occurrence.due) }),
);

export const redate = changeOf(
  'date of a task with no repeat',
  hasNoRepeat,
  (world, _, { occurrence }) => {
    const due = { day: anyDay(world), time: anyTime(world) };
    return (
      !isSame(due, occurrence.due) && { rule: null, slot: due, due, inApp: setDate(due, true) }
    );
  },
);
