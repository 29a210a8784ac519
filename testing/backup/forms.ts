import { onDates } from '@/domain/repeats/monthDays';
import { newDraft } from '@/domain/tasks/draft';
import { addTask } from '@/services/tasks/editing';
import { repeatingBy } from './phones';

/** One example of each form of rule. */
export const FORMS = {
  doses: { freq: 'daily', times: ['08:00', '14:00', '20:00'] },
  cycle: { freq: 'daily', cycle: { on: 21, off: 7 } },
  dates: { freq: 'monthly', monthDays: onDates(10, 25) },
  weekdays: { freq: 'monthly', monthDays: [1, 3].map((nth) => ({ nth, of: 5 })) },
  workday: { freq: 'monthly', monthDays: [{ nth: -2, of: 'workday' }] },
  yearly: { freq: 'yearly', month: 5, monthDays: [{ nth: 2, of: 0 }] },
  times: { freq: 'weekly', course: { count: 2, unit: 'time' } },
  days: { freq: 'daily', course: { count: 2, unit: 'day' } },
  chain: { freq: 'daily', interval: 5, fromCompletion: true },
};

const FIELDS = {
  title: 'Task',
  dueDate: '2027-01-05',
  dueTime: '08:00',
  reminders: [0, 30, 60, 1440, 10_080],
};

/** From 5 January 2027 at 08:00, with five reminders. */
export const addRepeating = (core, pattern) =>
  addTask(core, repeatingBy(core, pattern)(newDraft(FIELDS)));
