import type { Moment } from '@/domain/time/moment';

export interface Clock {
  now(): Moment;
}
