// The names of days, months and units, with their usual short forms.
import { tableOf } from '@/domain/phrases/cursor';
import type { DayPart } from '@/domain/phrases/facts';
import type { DateUnit } from '@/domain/time/localDate';

export type Unit = DateUnit | 'hour' | 'minute';

export interface Length {
  count: number;
  unit: Unit;
}

export const WEEKDAY = tableOf({
  'sun|sunday': 0,
  'mon|monday': 1,
  'tue|tues|tuesday': 2,
  'wed|weds|wednesday': 3,
  'thu|thur|thurs|thursday': 4,
  'fri|friday': 5,
  'sat|saturday': 6,
});

export const WEEKDAYS = tableOf({
  sundays: 0,
  'mondays|mons': 1,
  tuesdays: 2,
  wednesdays: 3,
  thursdays: 4,
  'fridays|fris': 5,
  saturdays: 6,
});

export const MONTH = tableOf({
  'jan|january': 1,
  'feb|february': 2,
  'mar|march': 3,
  'apr|april': 4,
  may: 5,
  'jun|june': 6,
  'jul|july': 7,
  'aug|august': 8,
  'sep|sept|september': 9,
  'oct|october': 10,
  'nov|november': 11,
  'dec|december': 12,
});

/** Months that are also people's names or verbs. */
export const EVERYDAY_MONTHS = /\b(?:jan|mar|march|april|may|june|august)\b/;

export const UNIT = tableOf<Length>({
  'minute|minutes|min|mins': { count: 1, unit: 'minute' },
  "hour|hours|hr|hrs|hour's time": { count: 1, unit: 'hour' },
  'day|days': { count: 1, unit: 'day' },
  "week|weeks|wk|wks|week's time": { count: 1, unit: 'week' },
  'fortnight|fortnights': { count: 2, unit: 'week' },
  "month|months|mth|mths|mo|mos|mnth|mnths|month's time|calendar month": {
    count: 1,
    unit: 'month',
  },
  'quarter|quarters|qtr': { count: 3, unit: 'month' },
  "year|years|yr|yrs|year's time": { count: 1, unit: 'year' },
});

export const DAY_PART = tableOf<DayPart>({
  'morning|morn': 'morning',
  'afternoon|arvo': 'afternoon',
  'evening|eve': 'evening',
  'night|nite': 'night',
});

export const DAY_PARTS = tableOf<DayPart>({
  mornings: 'morning',
  afternoons: 'afternoon',
  evenings: 'evening',
  nights: 'night',
});

export const TODAY = 'today|tdy|tod';
export const TOMORROW =
  'tomorrow|tmrw|tmr|tmw|tmrrw|tmoro|tomoro|tomorro|tomorow|tommorow|tommorrow|tomoz|2 moro|2 morrow|2 mrw';
export const TONIGHT = 'tonight|tonite|2 nite';
export const EVERY = 'every|each|every single|each and every';
export const AND = ',|and|, and|&|, &|+|/';
export const THROUGH = '-|to|through|thru';
export const WORKING_DAY = 'weekday|week day|workday|work day|working day|business day';
export const WORKING_DAYS = 'weekdays|week days|workdays|work days|working days|business days';
/** A number before one of these is no day. */
export const AFTER_HOUR = "am|pm|a . m|p . m|o'clock|oclock";
