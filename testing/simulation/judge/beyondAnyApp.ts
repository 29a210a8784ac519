// A floor for any app that gives each reminder its own notification, and repeats no unwanted firing.
import { IOS_PENDING_LIMIT } from '@/testing/phone/FakePhone';
import { weekdayOf } from '../model/days';
import type { Reminder } from '../model/reminders';

/** Names the repeating trigger that could ring it with no stray firing. In doubt, there is one. */
function triggerOf({ series: { id, rule }, occurrence: { due }, offset }: Reminder) {
  if (!rule || offset === null) return undefined;
  const name = `${id} ${due.time} ${Math.max(offset, 0)}`;
  const { freq, interval, cycle, course, until, fromCompletion } = rule;
  if (fromCompletion) return name;
  if (interval > 1 || course || until < Infinity || (cycle && cycle.on + cycle.off !== 7))
    return undefined;
  return (freq === 'weekly' && rule.weekdays.length < 7) || cycle
    ? `${name} ${weekdayOf(due.day)}`
    : name;
}

/** How many of the reminders between two runs an iPhone must lose, with its places best spent. */
export function beyondAnyApp(reminders: Reminder[]) {
  const rings = new Map<unknown, number>();
  for (const reminder of reminders) {
    const place = triggerOf(reminder) ?? reminder;
    rings.set(place, (rings.get(place) ?? 0) + 1);
  }
  return [...rings.values()]
    .sort((a, b) => b - a)
    .slice(IOS_PENDING_LIMIT)
    .reduce((sum, count) => sum + count, 0);
}
