import type { DateOrder } from '@/domain/time/dateOrder';
import type { Weekday } from '@/domain/time/localDate';
import type { Now } from '@/domain/time/moment';

/** The time, and the phone's settings for dates and times. Any of them can change while the app runs. */
export interface Clock {
  now(): Now;
  weekStart(): Weekday;
  dateOrder(): DateOrder;
}
