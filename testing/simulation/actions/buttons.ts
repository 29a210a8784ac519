import type { Ring } from '@/testing/phone/FakePhone';
import type { Button } from '@/testing/phone/InstalledApp';
import { dueWords, dueWordsOn } from '@/testing/phone/ringText';
import { DAY } from '@/testing/phone/zoneRules';
import type { Notification } from '../judge/notifications';
import { answer } from '../model/answer';
import { dueText, isSame } from '../model/days';
import { remindersOf, SNOOZE } from '../model/reminders';
import { writeAhead } from '../model/series';
import type { Occurrence, Series } from '../model/series';
import type { World } from '../World';
import { lookAtHistory } from './looking';

const RECENT = 400;

/** A second press would be the same response again. */
const pressed = new WeakSet<Ring>();

/** Which one it means is open if a change of rule has put another on its day, or in its stead. */
function isPressable({ ring, series: { occurrences }, occurrence, slot }: Notification) {
  if (!occurrence || pressed.has(ring) || occurrence.due.day === Infinity) return false;
  const isRival = (each: Occurrence) =>
    each !== occurrence && (each.dose === occurrence.dose || each.slot.time === slot.time);
  return occurrences.includes(occurrence)
    ? isSame(slot, occurrence.slot) ||
        !occurrences.some((each) => each.slot.day === slot.day && isRival(each))
    : !occurrences.some((each) => each.slot.day >= slot.day && isRival(each));
}

function ageOf({ ring, series, occurrence, slot }: Notification, { now }: World) {
  if (!series.occurrences.includes(occurrence) || !isSame(slot, occurrence.slot))
    return 'from before a change of rule';
  if (series.held || occurrence.answer) return 'that is answered or deleted';
  if (dueWordsOn(ring) !== dueWords(dueText(occurrence.due))) return 'from before a move';
  return now.epochMs - ring.at > DAY ? 'over a day old' : 'of the last day';
}

/** A known limit: the next link's reminders that have passed already can be listed as having come due. */
function allowEarlyReminders({ away, now }: World, series: Series) {
  for (const reminder of remindersOf(series, series.chain.at(-1), now.zone, now.epochMs))
    if (reminder.at <= now.epochMs) away.allow(reminder);
}

/** The system sometimes delivers the press a second time. */
async function press(world: World, notification: Notification, button: Button) {
  const { app, phone, random, now } = world;
  const { ring, series, occurrence } = notification;
  const wasInFront = app.isInFront;
  pressed.add(ring);
  world.count(
    `press on a notification ${ageOf(notification, world)}`,
    `${ring.title}, ${ring.body}: ${button}`,
  );
  await world.change(() => app.press(ring, button));
  if (!series.held && !occurrence.answer) {
    if (button === 'done') answer(series, occurrence, 'done', now);
    if (button === 'snooze') occurrence.snoozeAt = now.epochMs + SNOOZE;
    writeAhead(series, now.today);
    if (button === 'done' && series.chain.includes(occurrence)) allowEarlyReminders(world, series);
  }
  if (random.chance(0.15)) {
    world.count('response delivered twice');
    if (!app.isInFront && random.chance(0.5)) app.kill();
    await world.change(() => app.press(ring, button));
  }
  if (phone.shown.get(ring.id) === ring) phone.shown.delete(ring.id);
  if (app.isInFront && !wasInFront) await world.readAwayList();
  await lookAtHistory(world, series);
}

export const pressShown = (button: Button) => async (world: World) => {
  const shown = [...world.phone.shown.values()].map((ring) => world.rings.heard.get(ring));
  const notification = world.random.pick(shown.filter(isPressable));
  if (notification) await press(world, notification, button);
};

/** The phone may no longer show it, as when a press races the sync or comes from a watch. */
export async function pressOld(world: World) {
  const { random, rings } = world;
  const recent = [...rings.heard.values()].slice(-RECENT).filter(isPressable);
  const ages = recent.map((each) => ageOf(each, world));
  const age = random.pick([...new Set(ages)]);
  const notification = random.pick(recent.filter((_, index) => ages[index] === age));
  if (notification) await press(world, notification, random.pick(['done', 'snooze'] as const));
}
