// Changes to the times of a rule.
import { setDate } from '../driver/doing';
import type { Due } from '../model/days';
import type { Rule } from '../model/rule';
import type { Suits } from './acting';
import { changeOf } from './changingRules';
import { anotherTime, anyTime, inTimeOrder } from './choices';
import { hasFixedDays, precedesAChange, repeats } from './editable';

const MOST_TIMES = 12;

const swapped = (times: Rule['times'], out: Due['time'], ...added: Rule['times']) =>
  inTimeOrder([...times.filter((each) => each !== out), ...added]);

const changeOfTime = (name: string, suits: Suits) =>
  changeOf(name, suits, (world, shown, { occurrence }) => {
    const time = shown.times.length > 1 ? anotherTime(world, shown.times) : anyTime(world);
    const due = { ...occurrence.due, time };
    return (
      time !== occurrence.due.time &&
      !shown.times.includes(time) && {
        rule: {
          ...shown,
          times: shown.times.length > 1 ? swapped(shown.times, occurrence.dose, time) : [time],
        },
        slot: { ...occurrence.slot, time },
        due: occurrence.isMoved ? due : undefined,
        inApp: setDate(due, true),
      }
    );
  });

export const changeTime = changeOfTime('time from now on', repeats);
export const changeTimeSooner = changeOfTime('time, before a planned change', precedesAChange);

/** In the Repeat sheet, where the time need not be the edited occurrence's own. */
const changeOfTimes = (name: string, { takes = false, adds = false }) =>
  changeOf(
    name,
    (each, series, now) => {
      const { times = [] } = each.rule ?? {};
      const hasRoom = takes ? times.length > 1 : times[0] !== null && times.length < MOST_TIMES;
      return hasRoom && hasFixedDays(each, series, now);
    },
    (world, shown, { occurrence: { slot } }) => {
      const out = takes ? world.random.pick(shown.times) : undefined;
      const added = adds ? [anotherTime(world, shown.times)] : [];
      // Whether one that goes further than half a day stays in its day, or crosses midnight, is open.
      if (shown.freq === 'daily' && Math.abs(added[0] - out) > 720) return false;
      const rule = { ...shown, times: swapped(shown.times, out, ...added) };
      if (out !== slot.time) return { rule };
      return { rule, slot: adds ? { ...slot, time: added[0] } : null };
    },
  );

export const addTime = changeOfTimes('add a time', { adds: true });
export const takeTimeOut = changeOfTimes('take a time out', { takes: true });
export const swapTime = changeOfTimes('one of several times', { takes: true, adds: true });
