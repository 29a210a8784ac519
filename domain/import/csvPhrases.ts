// Date cells in words, which are read as quick entry reads them: "tomorrow", "every mon 8am".
import type { PhraseContext, PhraseSchedule } from '@/domain/phrases/facts';
import { wholeSchedule } from '@/domain/phrases/wholeSchedule';
import { remembered } from '@/domain/remembered';
import type { Due } from '@/domain/series/slot';
import type { WrittenTime } from './dateCell';

export interface CellPhrases {
  /** `hasTime` is false if the time cell could not be used with it. */
  read(
    cell: string,
    timeCell: string,
    time: WrittenTime | null,
  ): { schedule: PhraseSchedule; hasTime: boolean } | null;
  /** The repeat that the words after a written date give it: "2027-09-21 Monthly". */
  repeating(due: Due, words: string): PhraseSchedule | null;
}

export function cellPhrases(context: PhraseContext): CellPhrases {
  const scheduleIn = remembered((text: string): PhraseSchedule | null => {
    const schedule = wholeSchedule(text, context);
    // An imported task has no place for these, and they must not vanish unreported.
    return schedule && !schedule.reminders && !schedule.keepRemindingMin ? schedule : null;
  });
  return {
    read(cell, timeCell, time) {
      // A file's 6:30 is in the morning, which the padded form says.
      const times = time?.offsetMin === null ? `${time.time} ${time.rest}` : timeCell;
      const timed = timeCell ? scheduleIn(`${cell} ${times}`) : null;
      const schedule = timed ?? scheduleIn(cell);
      const isSame = !time?.rest && schedule?.dueTime === time?.time;
      return schedule && { schedule, hasTime: !timeCell || !!timed || isSame };
    },
    repeating({ dueDate, dueTime }, words) {
      const schedule =
        scheduleIn(words)?.repeat && scheduleIn(`${dueDate} ${dueTime ?? ''} ${words}`);
      return schedule || null;
    },
  };
}
