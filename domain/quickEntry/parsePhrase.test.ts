import * as fc from 'fast-check';
import { onDates } from '@/domain/repeats/monthDays';
import { momentOf } from '@/domain/time/moment';
import cases from './cases.json';
import { parsePhrase } from './parsePhrase';

const parse = (text, now = '2027-01-04T10:00', weekStart = 1) =>
  parsePhrase(text, { now: momentOf(now, 'Europe/London'), weekStart }).task;

test.each(cases)('$input.text', ({ input, expected }) => {
  expect(parse(input.text, input.now)).toMatchObject(expected);
});

test.each([
  ['party Oct 24', 'party', '2027-10-24', null],
  ['party on the 24th of October 2029 at 8', 'party', '2029-10-24', '08:00'],
  ['party Oct 24, 2028 7 pm', 'party', '2028-10-24', '19:00'],
  ['May 5 dentist', 'dentist', '2027-05-05', null],
  ['dentist Tue 12 Jan 9:30', 'dentist', '2027-01-12', '09:30'],
  ['report due by 15/1', 'report', '2027-01-15', null],
  ['on 15/1 send report', 'send report', '2027-01-15', null],
  ['visa 3/4/28', 'visa', '2028-04-03', null],
  ['leap 29/2', 'leap', '2028-02-29', null],
  ['party today 4 jan', 'party', '2027-01-04', null],
  ['swim sat at 8', 'swim', '2027-01-09', '08:00'],
  ['at 5 tomorrow call Sam', 'call Sam', '2027-01-05', '17:00'],
  ['lunch at 12', 'lunch', '2027-01-04', '12:00'],
  ['tea at 3:30', 'tea', '2027-01-04', '15:30'],
  ['wake at 06:30', 'wake', '2027-01-05', '06:30'],
  ['feed 12am', 'feed', '2027-01-05', '00:00'],
  ['standup 10:00', 'standup', '2027-01-05', '10:00'],
  ['roast in 15 hours', 'roast', '2027-01-05', '01:00'],
  ['call in an hour', 'call', '2027-01-04', '11:00'],
  ['check in 2 weeks at 9am', 'check', '2027-01-18', '09:00'],
  ['call Sam, tomorrow, about rent', 'call Sam about rent', '2027-01-05', null],
  ['gym (tomorrow 7pm)', 'gym', '2027-01-05', '19:00'],
  ['gym - friday.', 'gym', '2027-01-08', null],
  ['İstanbul flight TOMORROW', 'İstanbul flight', '2027-01-05', null],
  ['bake the day after tomorrow', 'bake', '2027-01-06', null],
  ['buy 1/2 kg flour tomorrow', 'buy 1/2 kg flour', '2027-01-05', null],
  ['dinner tonight at 8', 'dinner', '2027-01-04', '20:00'],
  ['film at 8 tonight', 'film', '2027-01-04', '20:00'],
  ['evening class 7:30', 'evening class', '2027-01-04', '19:30'],
  ['flight tomorrow at 6 in the morning', 'flight', '2027-01-05', '06:00'],
  ['morning pages at 3', 'morning pages', '2027-01-04', '15:00'],
  ['meeting tomorrow 2pm to 3pm', 'meeting 2pm to 3pm', '2027-01-05', '14:00'],
  ['holiday 3 aug - 10 aug', 'holiday 3 aug - 10 aug', '2027-08-03', null],
  ['dentist thursday next week', 'dentist', '2027-01-14', null],
  ['dentist friday 15th', 'dentist', '2027-01-15', null],
  ['buy sun cream friday', 'buy sun cream', '2027-01-08', null],
  ['move monday meeting to friday', 'move monday meeting to', '2027-01-08', null],
])('%s', (text, title, dueDate, dueTime) => {
  expect(parse(text)).toMatchObject({ title, dueDate, dueTime, repeat: null });
});

test.each([
  ['tablets every weekday 8am', '2027-01-05', { freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }],
  ['bins every second Tuesday', '2027-01-05', { interval: 2, weekdays: [2] }],
  ['swim every sat, sun', '2027-01-09', { weekdays: [0, 6] }],
  ['swim every 2 weeks on wed and fri', '2027-01-06', { interval: 2, weekdays: [3, 5] }],
  ['pills every day 8am until 20 jan', '2027-01-05', { freq: 'daily', until: '2027-01-20' }],
  ['pills every day till sat', '2027-01-04', { freq: 'daily', until: '2027-01-09' }],
  ['gym every day except sunday', '2027-01-04', { weekdays: [1, 2, 3, 4, 5, 6] }],
  ['ferns every 5 days after completion', '2027-01-04', { interval: 5, fromCompletion: true }],
  ['filter every other month from completion', '2027-01-04', { interval: 2, fromCompletion: true }],
  ['drops every 8 hours', '2027-01-04', { freq: 'daily', times: ['03:00', '11:00', '19:00'] }],
  ['drops every 12 hours at 6.30am', '2027-01-04', { times: ['06:30', '18:30'] }],
  ['gym every fri to mon', '2027-01-04', { weekdays: [0, 1, 5, 6] }],
  ['rent on the 1st of every month', '2027-02-01', { freq: 'monthly', monthDays: onDates(1) }],
  [
    'rent on the last day of every month',
    '2027-01-31',
    { freq: 'monthly', monthDays: onDates(31) },
  ],
  ['MOT every year 3 March', '2027-03-03', { freq: 'yearly', monthDays: onDates(3) }],
  ['rent every month on the 1st', '2027-02-01', { freq: 'monthly', monthDays: onDates(1) }],
  ['rent every month on the last day', '2027-01-31', { freq: 'monthly', monthDays: onDates(31) }],
])('%s', (text, dueDate, repeat) => {
  expect(parse(text)).toMatchObject({ title: text.split(' ')[0], dueDate, repeat });
});

test.each([
  'read https://example.com/today/3/4',
  'email tomorrow@example.com',
  'mend the sundial',
  'finish the 3/4',
  'notes from last friday',
  'black friday list',
  'plan for October',
  'call April 3 times',
  'party 29 Feb 2027',
  'party 30 February',
  'score 4/13',
  'meet 25:00',
  'meet 13pm',
  'pay 7.30',
  'sat at 3 tables',
  'stretch every 100 days',
  'drops every 5 hours',
  'dentist friday 16th',
  "monday's notes",
])('leaves "%s" alone', (text) => {
  expect(parse(text)).toEqual({
    title: text,
    dueDate: null,
    dueTime: null,
    repeat: null,
  });
});

test.each([
  ['pills every day at 8am, 2pm and 8pm', '2027-01-04 14:00', ['08:00', '14:00', '20:00']],
  ['pills every day at 6:00, 14:00 and 22:00', '2027-01-04 14:00', ['06:00', '14:00', '22:00']],
  ['pills every day at 9:00 and 5:30', '2027-01-04 17:30', ['09:00', '17:30']],
  ['pills 9am & 7am every day', '2027-01-05 07:00', ['07:00', '09:00']],
  ['pills every friday 08:00 and 20:00', '2027-01-08 08:00', ['08:00', '20:00']],
])('"%s" starts at its first time still ahead', (text, first, times) => {
  const [dueDate, dueTime] = first.split(' ');
  expect(parse(text)).toMatchObject({ title: 'pills', dueDate, dueTime, repeat: { times } });
});

test('a range is no list of times', () => {
  expect(parse('bins every tuesday between 7am and 9am').repeat.times).toHaveLength(1);
});

test('"next" follows the week start', () => {
  expect(parse('x next friday', '2027-01-10T10:00', 1).dueDate).toBe('2027-01-15');
  expect(parse('x next friday', '2027-01-10T10:00', 0).dueDate).toBe('2027-01-22');
});

test('parts give the same task in any order and letter case', () => {
  const pieces = ['water ferns', 'on 24 Oct', 'at 7.15pm', 'every 3 weeks'];
  const orders = fc.shuffledSubarray(pieces, { minLength: pieces.length });
  fc.assert(
    fc.property(orders, fc.boolean(), (order, shouts) => {
      const recase = (text) => (shouts ? text.toUpperCase() : text);
      expect(parse(recase(order.join(' ')))).toMatchObject({
        title: recase('water ferns'),
        dueDate: '2027-10-24',
        dueTime: '19:15',
        repeat: { freq: 'weekly', interval: 3 },
      });
    }),
    { seed: 1 },
  );
});
