import type { Reminder } from '../model/reminders';
import type { Fate } from './Fates';

const PLACES = { ios: 60, android: 200 };
const PLACES_PER_TASK = 30;

/** What has used up a place among the armed alarms since the app last ran. */
export class Places {
  isNoticeAccountedFor = false;
  private used = new Map<Fate, Reminder>();

  constructor(private platform: keyof typeof PLACES) {}

  /** One that a flight left owed holds its place from then, however late it rings. */
  use(fate: Fate, reminder: Reminder) {
    if (!(this.used.get(fate)?.at < reminder.at)) this.used.set(fate, reminder);
  }

  hasRunOutBy({ series, at }: Reminder) {
    const soFar = [...this.used.values()].filter((place) => place.at <= at);
    const ofSeries = soFar.filter((place) => place.series === series);
    return soFar.length >= PLACES[this.platform] || ofSeries.length > PLACES_PER_TASK;
  }

  /** A notice excuses only what could not have been armed. */
  isPastNotice = (reminder: Reminder) => this.isNoticeAccountedFor && this.hasRunOutBy(reminder);
}
