import { TAP } from '@/testing/phone/fakeNotifications';
import type { Ring } from '@/testing/phone/FakePhone';
import type { Button } from '@/testing/phone/InstalledApp';
import { DAY, MINUTE, wallOf } from '@/testing/phone/zoneRules';
import { wordsFor } from '../judge/notifications';
import type { Notification } from '../judge/notifications';
import { answer } from '../model/answer';
import { isSame } from '../model/days';
import { writeAhead } from '../model/series';
import type { Occurrence } from '../model/series';
import type { World } from '../World';
import { lookAtHistory } from './looking';
import { dealWithAwayList } from './returning';

const RECENT = 400;
const AN_HOUR = 60;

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

/** Known limit: once its record is gone, a daily ring given on landing is mistaken half a day further west. */
const isOutOfPlace = ({ ring, zone }: Notification, { phone }: World) =>
  phone.platform === 'ios' &&
  phone.shown.get(ring.id) !== ring &&
  ring.body.startsWith('Due daily') &&
  ring.at % MINUTE > 0 &&
  wallOf(ring.at, zone) - wallOf(ring.at, phone.zone) > DAY / 2;

const pressableOf = (notifications: Notification[], world: World) =>
  notifications.filter((each) => isPressable(each) && !isOutOfPlace(each, world));

function ageOf({ ring, series, words, occurrence, slot }: Notification, { now }: World) {
  if (!series.occurrences.includes(occurrence) || !isSame(slot, occurrence.slot))
    return 'from before a change of rule';
  if (series.held || occurrence.answer) return 'that is answered or deleted';
  if (words !== wordsFor(occurrence.due)) return 'from before a move';
  return now.epochMs - ring.at > DAY ? 'over a day old' : 'of the last day';
}

/** The system sometimes delivers the press a second time. */
async function press(world: World, notification: Notification, wanted: Button) {
  const { app, phone, judge, random, now } = world;
  const isForAnHour = wanted === 'snooze' && judge.snoozeMinutes !== AN_HOUR && random.chance(0.3);
  const button = isForAnHour ? 'snoozeAnHour' : wanted;
  const { ring, series, occurrence } = notification;
  const wasInFront = app.isInFront;
  pressed.add(ring);
  if (button === TAP) world.away.opened();
  world.count(
    `press on a notification ${ageOf(notification, world)}`,
    `${ring.title}, ${ring.body}: ${button}`,
  );
  await world.change(() => app.press(ring, button));
  if (!series.held && !occurrence.answer) {
    if (button === 'done') answer(series, occurrence, 'done', now);
    if (wanted === 'snooze') {
      occurrence.snoozeAt = now.epochMs + (isForAnHour ? AN_HOUR : judge.snoozeMinutes) * MINUTE;
      world.away.snoozed(occurrence);
    }
    writeAhead(series, now.today);
  }
  if (random.chance(0.15)) {
    world.count('response delivered twice');
    if (!app.isInFront && random.chance(0.5)) app.kill();
    await world.change(() => app.press(ring, button));
  }
  if (phone.shown.get(ring.id) === ring) phone.shown.delete(ring.id);
  if (app.isInFront && !wasInFront) await dealWithAwayList(world);
  await lookAtHistory(world, series);
}

export const pressShown = (button: Button) => async (world: World) => {
  await world.pickUpPhone();
  const shown = [...world.phone.shown.values()].flatMap(
    (ring) => world.rings.heard.get(ring) ?? [],
  );
  const notification = world.random.pick(pressableOf(shown, world));
  if (notification) await press(world, notification, button);
};

/** The phone may no longer show it, as when a press races the sync or comes from a watch. */
export async function pressOld(world: World) {
  const { random, rings } = world;
  await world.pickUpPhone();
  const recent = pressableOf([...rings.heard.values()].slice(-RECENT), world);
  const ages = recent.map((each) => ageOf(each, world));
  const age = random.pick([...new Set(ages)]);
  const notification = random.pick(recent.filter((_, index) => ages[index] === age));
  if (notification) await press(world, notification, random.pick(['done', 'snooze'] as const));
}
