import { repeatInBrief, repeatInWords } from './repeatWords';
import { anchorRule } from './rule';

const on = (of, ...nths) => nths.map((nth) => ({ nth, of }));
const monthly = (...days) => ({ freq: 'monthly', monthDays: days.flat() });
const yearly = (month, monthDays) => ({ freq: 'yearly', month, monthDays });
const at = (times) => ({ times: times.split(' ') });
const WORDING = { date: '2027-01-04', timeStyle: '24-hour' };
const ruleOf = (pattern, start = '2027-01-05') =>
  anchorRule({ freq: 'daily', ...pattern }, start, 1);

test.each([
  ['2027-01-05', { freq: 'weekly', interval: 2 }, 'Every 2 weeks on Tue'],
  ['2027-01-05', { freq: 'weekly', weekdays: [0, 1, 3] }, 'Every week on Mon, Wed and Sun'],
  ['2027-01-05', { freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Every week on weekdays'],
  ['2027-01-31', { freq: 'monthly' }, 'Every month on the last day'],
  ['2027-01-22', { freq: 'monthly', interval: 3 }, 'Every 3 months on the 22nd'],
  ['2027-01-12', { freq: 'monthly' }, 'Every month on the 12th'],
  ['2028-02-29', { freq: 'yearly' }, 'Every year on 29 February'],
  ['2027-12-31', { freq: 'yearly' }, 'Every year on 31 December'],
  ['2027-01-05', { freq: 'daily', until: '2028-06-01' }, 'Every day until 1 Jun 2028'],
])('from %s, %j reads "%s"', (start, pattern, words) => {
  expect(repeatInWords(ruleOf(pattern, start), WORDING)).toBe(words);
});

test.each([
  ['Every day', at('08:00')],
  ['Every day at 08:00, 14:00 and 20:00', at('20:00 08:00 14:00')],
  ['Every day, every 4 hours from 02:30', at('02:30 06:30 10:30 14:30 18:30 22:30')],
  ['Every day at 07:00, 10:00, 13:00, 16:00 and 19:00', at('07:00 10:00 13:00 16:00 19:00')],
  [
    'Every day at 08:00 and 20:00 for 1 week',
    { ...at('08:00 20:00'), course: { count: 1, unit: 'week' } },
  ],
  ['Every week on Tue, 10 times', { freq: 'weekly', course: { count: 10, unit: 'time' } }],
  [
    'Every day at 08:00 and 20:00, 10 times in all',
    { ...at('08:00 20:00'), course: { count: 10, unit: 'time' } },
  ],
  ['21 days on, 7 off', { cycle: { on: 21, off: 7 } }],
  [
    '1 day on, 2 off, for 3 months',
    { cycle: { on: 1, off: 2 }, course: { count: 3, unit: 'month' } },
  ],
  ['21 days on, 7 off, at 08:00 and 20:00', { cycle: { on: 21, off: 7 }, ...at('08:00 20:00') }],
  ['Every month on the 10th and 25th', monthly(on('day', 25, 10))],
  ['Every month on the 1st, 11th, 23rd and last day', monthly(on('day', 1, 11, 23, 31))],
  ['Every month on the first and third Friday', monthly(on(5, 3, 1))],
  ['Every month on the last Friday', monthly(on(5, -1))],
  ['Every month on the second last working day', monthly(on('workday', -2))],
  ['Every month on the 5th working day', monthly(on('workday', 5))],
  ['Every month on the 15th and the last working day', monthly(on('workday', -1), on('day', 15))],
  ['Every year on the second Sunday in May', yearly(5, on(0, 2))],
  ['Every year on 1 and 15 June', yearly(6, on('day', 1, 15))],
  ['Every year on the last day in February', yearly(2, on('day', 31))],
  ['5 days after completion', { interval: 5, fromCompletion: true }],
  [
    '1 month after completion, until 1 Jun',
    { freq: 'monthly', fromCompletion: true, until: '2027-06-01' },
  ],
])('%s', (words, pattern) => {
  expect(repeatInWords(ruleOf(pattern), WORDING)).toBe(words);
});

test.each([
  ['daily', at('08:00')],
  ['twice a day', at('08:00 20:00')],
  ['3 times a day', at('08:00 14:00 20:00')],
  ['every 2 days', { interval: 2, ...at('08:00 20:00') }],
  ['weekly', { freq: 'weekly', ...at('08:00 20:00') }],
  ['21 days on, 7 off', { cycle: { on: 21, off: 7 } }],
  ['1 year after completion', { freq: 'yearly', fromCompletion: true }],
])('in brief, %s', (words, pattern) => {
  expect(repeatInBrief(ruleOf(pattern))).toBe(words);
});
