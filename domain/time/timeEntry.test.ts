import { entryError, entryOf, timeOf, withHalf, withHour, withMinute, withText } from './timeEntry';

const STEPS = {
  type: withText,
  tap: withHalf,
  hour: withHour,
  minute: withMinute,
};

/** The picker opens on 08:15. Gives what Set would then answer, or its error. */
function outcome(style, steps: string) {
  let entry = entryOf('08:15', style);
  for (const [, step, value] of steps.matchAll(/(type|tap|hour|minute) "(.*?)"/g))
    entry = STEPS[step](entry, value, style);
  return timeOf(entry, style) ?? entryError(entry, style).replaceAll('\u00a0', ' ');
}

test.each([
  ['7', '07:00'],
  ['730', '07:30'],
  ['0730', '07:30'],
  ['7.30', '07:30'],
  ['19:05', '19:05'],
  ['12', '12:00'],
  ['7pm', '19:00'],
])('in 24-hour style, %s is %s', (text, time) => {
  expect(outcome('24-hour', `type "${text}"`)).toBe(time);
});

test.each(['24', '760', '', '7:3', '19 pm', '0am', 'pm'])('"%s" is no time', (text) => {
  expect(outcome('24-hour', `type "${text}"`)).toBe('Enter a time from 00:00 to 23:59.');
  expect(outcome('12-hour', `type "${text}"`)).toBe('Enter a time from 12:00 am to 11:59 pm.');
});

test.each([
  ['', '08:15'],
  ['type "7"', 'Choose am or pm.'],
  ['type "8"', 'Choose am or pm.'],
  ['type "0730"', 'Choose am or pm.'],
  ['type "7" minute "30"', 'Choose am or pm.'],
  ['hour "19" type "6"', 'Choose am or pm.'],
  ['type "1930" type "7"', 'Choose am or pm.'],
  ['type "7" tap "pm"', '19:00'],
  ['tap "pm" type "7"', '19:00'],
  ['type "7" minute "30" tap "pm"', '19:30'],
  ['tap "pm"', '20:15'],
  ['type "12" tap "am"', '00:00'],
  ['type "1230" tap "pm"', '12:30'],
  ['type "1930"', '19:30'],
  ['type "1930" minute "45"', '19:45'],
  ['type "1930" tap "am"', '07:30'],
  ['type "0:10"', '00:10'],
  ['tap "am" type "7:30 PM"', '19:30'],
  ['type "12am"', '00:00'],
  ['hour "19"', '19:15'],
  ['tap "am" hour "12" minute "05"', '12:05'],
  ['type "730" hour "00"', '00:30'],
])('in 12-hour style, %s gives %s', (steps, expected) => {
  expect(outcome('12-hour', steps)).toBe(expected);
});
