import { reminderEpochMs } from '@/domain/reminders/ringTime';
import { periodDays } from '@/domain/repeats/dates';
import { canBeMissed } from '@/domain/series/occurrences';
import { slotsIn } from '@/domain/series/phases';
import { untouched } from '@/domain/series/series';
import type { Timeline } from '@/domain/series/series';
import type { Due } from '@/domain/series/slot';
import { addDays } from '@/domain/time/localDate';
import { momentAt } from '@/domain/time/moment';

/**
 * Version 1 kept a snooze on the open row, even when that was days behind and a later day had rung.
 * This gives it to the occurrence that rang last.
 */
export function upgradeSnooze(timeline: Timeline, zone: string): Timeline {
  const { series, stored } = timeline;
  const rule = series.phases[0]?.repeat ?? null;
  const held = stored.find(({ snoozedUntil }) => snoozedUntil);
  if (!held?.snoozedUntil || !canBeMissed(rule)) return timeline;

  const { snoozedUntil, updatedAt } = held;
  const { date, epochMs } = momentAt(Date.parse(snoozedUntil), zone);
  const ringOf = (due: Due): number => reminderEpochMs(due, series.reminders[0] ?? 0, zone);
  const later = slotsIn(series.phases, addDays(date, -periodDays(rule)), date)
    .filter((slot) => slot > held.slot)
    .map((slot) => untouched({ seriesId: series.id, slot }));
  const [rang = held] = [held, ...later]
    .filter((record) => record.dueDate && ringOf(record) <= epochMs)
    .sort((a, b) => ringOf(b) - ringOf(a));
  if (rang === held) return timeline;
  const others = stored.map((record) =>
    record === held ? { ...held, snoozedUntil: null } : record,
  );
  return { ...timeline, stored: [...others, { ...rang, snoozedUntil, updatedAt }] };
}
