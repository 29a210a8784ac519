import { ask, confirmLoss } from '@/components/common/dialogs';
import { repeatInBrief } from '@/domain/repeats/repeatWords';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Scope } from '@/domain/tasks/draft';

export const askForScope = (): Promise<Scope | undefined> =>
  ask<Scope>({
    title: 'Move the task',
    message: 'This task repeats.',
    answers: [
      { value: 'once', label: 'Only this time' },
      { value: 'onward', label: 'From now on' },
    ],
  });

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
