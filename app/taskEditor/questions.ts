import { ask, confirmLoss } from '@/components/common/dialogs';
import { repeatInBrief } from '@/domain/repeats/repeatWords';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Scope } from '@/domain/tasks/scheduleEdits';
import type { LocalTime } from '@/domain/time/localDate';
import { timesInWords } from '@/domain/time/timeWords';
import type { TimeStyle } from '@/domain/time/timeWords';
import { listed } from '@/domain/words';

export const askForScope = (): Promise<Scope | undefined> =>
  ask<Scope>({
    title: 'Move the task',
    message: 'This task repeats.',
    answers: [
      { value: 'once', label: 'Only this time' },
      { value: 'onward', label: 'From now on' },
    ],
  });

export const confirmAllDay = (times: LocalTime[], style: TimeStyle): Promise<boolean> =>
  confirmLoss(
    'Remove the times?',
    `This task repeats at ${listed(timesInWords(times, style))}. All day, it comes due only once a day. To take out one time, use Repeat.`,
    'Make it once a day',
  );

const WHAT_STAYS = {
  date: 'This one stays, with no date or reminder.',
  repeat: 'This one stays as it is.',
};

/** Says what will stop when the date or the repeat is taken off. */
export const confirmStop = (rule: RepeatRule, takenOff: 'date' | 'repeat'): Promise<boolean> =>
  confirmLoss(
    'Stop the repeat?',
    `This task repeats ${repeatInBrief(rule)}. The repeat will stop: none after this one will come due or ring, unless you moved it. ${WHAT_STAYS[takenOff]}`,
    'Stop repeating',
  );
