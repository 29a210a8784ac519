// Actions for `twoPhones`. Each takes a core and an occurrence's id.
import { withDate, withTime } from '@/domain/tasks/scheduleEdits';
import { respondToReminder } from '@/services/reminders/responses';
import { edit, withRuleParts } from './phones';

export const snooze = (core, alarmId) =>
  respondToReminder(core, { alarmId, action: 'snooze', deliveredAt: core.clock.epochMs });
export const editing = (change) => (core, id) => edit(core, id, change);
export const onwardAt = (time) => editing((draft) => withTime(draft, time));
export const onwardFrom = (date) => editing((draft) => withDate(draft, date));
export const movingTo = (date) => editing((draft) => withDate(draft, date, 'once'));
export const changingRule = (parts) => (core, id) => edit(core, id, withRuleParts(core, parts));
