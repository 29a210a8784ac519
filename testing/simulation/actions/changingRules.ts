// How any change of rule is made in the editor and followed in the model.
import { setRepeat } from '../driver/doing';
import { endsTooSoon } from '../model/courseChange';
import { dueText } from '../model/days';
import { followChange } from '../model/followChange';
import { hasReachedReminder } from '../model/reminders';
import { ruleText } from '../model/rule';
import type { Rule } from '../model/rule';
import type { RuleChange } from '../model/ruleChange';
import type { Occurrence, Series } from '../model/series';
import type { World } from '../World';
import { beRefused, isUnanswered, perform, pickTarget } from './acting';
import type { Action, Suits, Target } from './acting';
import { anyTime } from './choices';
import { lookAtDay, rowsOf } from './looking';
import { isOpenCase } from './openCases';

/** Made in the Repeat sheet, and leaving the edited one where it is, unless it says otherwise. */
type Wish = Pick<RuleChange, 'rule'> & Partial<RuleChange & Pick<Action, 'inApp'>>;

const DAYS_LOOKED_AT = 4;

/**
 * A known limit: a renamed occurrence answers to its old name only if a reminder's time had come.
 * A shorter reminder or a flight west can put that time ahead again after it rang.
 */
function forgetEarlyNotifications({ rings, now }: World, series: Series) {
  for (const notification of rings.heard.values()) {
    const { occurrence } = notification;
    if (
      notification.series === series &&
      occurrence &&
      !hasReachedReminder(series, occurrence, now)
    )
      notification.occurrence = undefined;
  }
}

async function expectChange(world: World, series: Series, change: RuleChange) {
  const { now, judge } = world;
  const { edited, slot } = change;
  const from = Math.max(now.today, Math.min(edited.slot.day, slot?.day ?? Infinity));
  const nextDays = () =>
    series.occurrences
      .flatMap(({ slot: { day } }) => (day < from ? [] : day))
      .slice(0, DAYS_LOOKED_AT);
  const daysBefore = nextDays();
  if (edited.due.day === Infinity && series.offsets.length === 0) series.offsets = [0];
  forgetEarlyNotifications(world, series);
  const lost = await followChange(series, change, now, (days) => rowsOf(world, series, days));
  for (const each of lost) judge.fault('lost', `${series.title} ${dueText(each.due)}`);
  for (const day of new Set([...daysBefore, ...nextDays()])) await lookAtDay(world, day);
}

function maybeAtAnotherTime(world: World, wish: Wish, edited: Occurrence): Wish {
  const { rule, slot = edited.slot, inApp } = wish;
  const haveOneTime = [rule, edited.rule].every((each) => each?.times.length === 1);
  if (!haveOneTime || inApp || edited.isMoved || !world.random.chance(0.25)) return wish;
  const time = anyTime(world);
  const retimed = { ...rule, times: [time] };
  return { rule: retimed, slot: slot && { ...slot, time }, inApp: setRepeat(retimed, time) };
}

/** `wishFor` is given the rule as the editor   states it: the occurrence's own, with the series' end. */
export const changeOf =
  (
    name: string,
    suits: Suits,
    wishFor: (world: World, shown: Rule, target: Target) => Wish | false,
  ) =>
  async (world: World) => {
    const target = pickTarget(world, (each, ...rest) => isUnanswered(each) && suits(each, ...rest));
    if (!target) return undefined;
    const { series, occurrence: edited } = target;
    const shown =
      series.chain.length > 0
        ? series.rule
        : { ...edited.rule, until: series.rule?.until, course: series.rule?.course };
    const wish = wishFor(world, shown, target);
    if (!wish) return undefined;
    const {
      rule,
      slot = edited.slot,
      due,
      inApp = setRepeat(rule),
    } = maybeAtAnotherTime(world, wish, edited);
    const change = { edited, rule, slot, due };
    if (isOpenCase(series, change, world.now)) return undefined;
    const action = {
      ...target,
      name,
      details: `to ${slot && dueText(slot)}, ${ruleText(rule)}`,
      inApp,
    };
    if (endsTooSoon(series, change))
      return beRefused(world, { ...action, name: 'too short a course' });
    world.rings.rescheduling(series);
    return perform(world, {
      ...action,
      expect: () => expectChange(world, series, change),
      isSeriesWide: true,
    });
  };
