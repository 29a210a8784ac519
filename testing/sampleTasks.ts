import { anchorRule } from '@/domain/repeats/rule';
import { newDraft } from '@/domain/tasks/draft';
import { addTask } from '@/services/tasks/editing';

export const add = (core, fields) => addTask(core, newDraft(fields));

export const repeating = (freq, dueDate, pattern = {}) => ({
  dueDate,
  repeat: anchorRule({ freq, interval: 1, weekdays: [], until: null, ...pattern }, dueDate, 1),
});

/** An ordinary person's tasks on Monday 4 January 2027. */
export async function everydayTasks(core) {
  for (const fields of [
    { title: 'Frame photo', color: 'pink' },
    { title: 'Fix the gate', color: 'blue' },
    { title: 'Renew passport', dueDate: '2027-03-12', color: 'blue' },
    { title: 'Rent', ...repeating('monthly', '2027-01-31'), color: 'orange' },
    { title: 'Dentist', dueDate: '2027-01-12', dueTime: '09:30', color: 'blue' },
    { title: 'Library books', dueDate: '2027-01-09', color: 'yellow' },
    {
      title: 'Put the bins out',
      body: 'Green bin and glass',
      ...repeating('weekly', '2027-01-05', { interval: 2 }),
      dueTime: '07:00',
      reminders: [10],
      color: 'green',
    },
    {
      title: 'Evening tablets',
      ...repeating('daily', '2027-01-04'),
      dueTime: '20:00',
      color: 'teal',
    },
    { title: 'Call the bank', dueDate: '2027-01-04', dueTime: '14:30' },
    { title: 'Send invoice', dueDate: '2027-01-02', reminders: [], color: 'red' },
  ]) {
    await add(core, fields);
  }
}
