import { RING_STYLE_NAMES } from '@/domain/reminders/reminderWords';
import { RING_STYLES } from '@/domain/tasks/task';

export const RING_STYLE_OPTIONS = RING_STYLES.map((value) => ({
  value,
  label: RING_STYLE_NAMES[value],
}));
