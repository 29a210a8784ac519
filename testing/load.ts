import { newId } from '@/domain/ids';
import { documentFromText } from '@/domain/notes/document';
import { TYPEFACES } from '@/domain/notes/note';
import { anchorRule, FREQUENCIES } from '@/domain/repeats/rule';
import { untouched } from '@/domain/series/series';
import { newTimeline } from '@/domain/tasks/applyEdit';
import { newDraft } from '@/domain/tasks/draft';
import { TASK_COLORS } from '@/domain/tasks/task';
import { addDays, DAY_MS, twoDigits } from '@/domain/time/localDate';
import { momentAt, toInstant } from '@/domain/time/moment';
import type { Core } from '@/services/core';
import { putRecords } from '@/services/putRecords';
import { seededRandom } from './seededRandom';

export const STANDARD_LOAD = 10_000;

const WORDS = `call pay book send renew collect water clean fix order check plan review invoice rent
  dentist tablets garden passport café insurance library parcel boiler birthday train report
  school shopping window letter meeting recipe holiday budget bicycle kitchen neighbour`.split(
  /\s+/,
);

/**
 * `taskCount` tasks over five years, a tenth of them open and a tenth of those repeating, and a
 * fifth as many notes of 2 KB. With ten tasks or fewer, all are open.
 */
export async function fillWithLoad(core: Core, taskCount: number, seed = 1) {
  const random = seededRandom(seed);
  const now = core.clock.now();
  const sentence = (words: number) =>
    Array.from({ length: words }, () => random.pick(WORDS)).join(' ');
  const openCount = Math.max(Math.min(taskCount, 10), taskCount / 10);

  const timelines = Array.from({ length: taskCount }, (_, index) => {
    const isOpen = index < openCount;
    const repeats = isOpen && index % 10 === 0;
    const daysAhead = isOpen ? random.between(-10, repeats ? 20 : 365) : -random.between(0, 1460);
    const day = addDays(now.date, daysAhead);
    const dueDate = repeats || random.chance(0.9) ? day : null;
    const dueTime =
      dueDate && random.chance(0.7)
        ? `${twoDigits(random.between(6, 22))}:${random.pick(['00', '15', '30', '45'])}`
        : null;
    const pattern = {
      freq: random.pick(FREQUENCIES),
      interval: random.pick([1, 1, 2]),
      weekdays: [],
      until: null,
    };
    const draft = newDraft({
      title: sentence(random.between(2, 5)),
      body: random.chance(0.3) ? sentence(20) : '',
      color: random.pick(TASK_COLORS),
      dueDate,
      dueTime,
      repeat: repeats ? anchorRule(pattern, day, 1) : null,
    });
    const createdMs = now.epochMs + (Math.min(daysAhead, 0) - random.fraction() * 30) * DAY_MS;
    const identity = { id: newId(), attachmentIds: [], manualOrder: index };
    const timeline = newTimeline(draft, identity, momentAt(createdMs, now.zone));
    if (isOpen) return timeline;
    const at = `${day}T08:00:00.000Z`;
    const tick = {
      status: 'done' as const,
      completedOn: day,
      completedAt: at,
      updatedAt: at,
      tickedAt: at,
    };
    return {
      ...timeline,
      stored: [{ ...untouched({ seriesId: identity.id, slot: draft.slot }), ...tick }],
    };
  });

  const notes = Array.from({ length: Math.round(taskCount / 5) }, () => {
    const stamp = toInstant(now.epochMs - random.fraction() * 1825 * DAY_MS);
    const text = Array.from({ length: 10 }, () => sentence(29)).join('\n');
    return {
      id: newId(),
      title: sentence(3),
      contentJson: JSON.stringify(documentFromText(text)),
      text,
      typeface: random.pick(TYPEFACES),
      pinned: random.chance(0.005),
      createdAt: stamp,
      updatedAt: stamp,
      editedAt: stamp,
      styledAt: stamp,
      deletedAt: null,
    };
  });

  await core.db.transaction((tx) =>
    putRecords(tx, { timelines, notes, attachments: [] }, () => {}),
  );
}
