import { momentOf } from '@/domain/time/moment';
import type { Now } from '@/domain/time/moment';
import { asText, parsePhrase } from './parsePhrase';
import { otherReadingInWords, previewOf } from './preview';

// A Monday.
const NOW: Now = { ...momentOf('2027-01-04T10:00', 'Europe/London'), timeStyle: '24-hour' };

const parse = (text: string, dateOrder?: 'monthFirst') =>
  parsePhrase(text, { now: NOW, weekStart: 1, dateOrder });
const preview = (text: string, now = NOW) => previewOf(parse(text), now);

test.each([
  ['gym tomorrow 7pm', 'gym · Tue 19:00'],
  ['gym today 7pm', 'gym · Today 19:00'],
  ['rent 11 jan', 'rent · Mon 11 Jan'],
  ['passport 3 march 2028', 'passport · Fri 3 Mar 2028'],
  ['gym every wed 7pm', 'gym · Every week on Wed at 19:00 · starts on Wed 6 Jan'],
  ['rent every month on the 1st', 'rent · Every month on the 1st · starts on Mon 1 Feb'],
  [
    'pills every day at 8am and 8pm until 11 jan',
    'pills · Every day at 08:00 and 20:00 until 11 Jan · starts today at 20:00',
  ],
  [
    'pills twice a day for 7 days',
    'pills · Every day at 08:00 and 20:00 for 7 days · starts today at 20:00 · last on Mon 11 Jan 08:00',
  ],
  [
    'physio every tue 9am 3 times',
    'physio · Every week on Tue at 09:00, 3 times · starts tomorrow · last on Tue 19 Jan 09:00',
  ],
  [
    'ferns tomorrow 18:00 every 5 days after completion',
    'ferns · Repeats 5 days after completion, at 18:00 · starts tomorrow',
  ],
  ['pill 21 days on 7 off at 9pm', 'pill · Repeats 21 days on, 7 off, at 21:00 · starts today'],
  [
    'dentist friday 3pm remind me 30 min before and 1 day before',
    'dentist · Fri 15:00 · reminds 1 day before and 30 min before',
  ],
  [
    'pills daily 8pm keep reminding every 10 min',
    'pills · Every day at 20:00 · starts today · keeps reminding every 10 min',
  ],
  [
    'dentist today 3pm remind me 1 day before and 30 min before',
    'dentist · Today 15:00 · reminds 30 min before · too late to remind 1 day before',
  ],
  [
    'stand-up every day 10:30 remind me 1 hour before',
    'stand-up · Every day at 10:30 · starts today · reminds 1 hour before · first rings tomorrow at 09:30',
  ],
  ['stretch every day', 'stretch · Every day · starts today · first rings tomorrow at 09:00'],
])('%s will ring', (text, words) => {
  expect(preview(text)).toEqual({ words, hasPassed: false, willRing: true });
});

test.each([
  ['dentist friday 3pm no reminder', 'dentist · Fri 15:00 · no reminder'],
  ['bins today', 'bins · Today · add a time to be reminded'],
  ['call today 10:00', 'call · Today 10:00 · too late to remind at due time'],
  [
    'call today 10:15 remind me 30 min before',
    'call · Today 10:15 · too late to remind 30 min before',
  ],
  ['remind me to buy milk', 'buy milk · no date'],
])('%s will not ring', (text, words) => {
  expect(preview(text)).toEqual({ words, hasPassed: false, willRing: false });
});

test.each([
  ['call today 9am', '09:00 · already passed', false],
  ['call today 9am remind me 30 min before', '09:00 · already passed', false],
  ['call today 7am keep reminding every 5 min', '07:00 · already passed', false],
  [
    'call today 9:55 keep reminding every 10 min',
    '09:55 · already passed · keeps reminding every 10 min',
    true,
  ],
])('%s has passed', (text, rest, willRing) => {
  expect(preview(text)).toEqual({ words: `call · Today ${rest}`, hasPassed: true, willRing });
});

test('keep-reminding is not promised where there is no reminder to follow', () => {
  const phrase = parse('pills tomorrow 8am');
  const task = { ...phrase.task, reminders: [], keepRemindingMin: 10 };
  expect(previewOf({ ...phrase, task }, NOW).words).toBe('pills · Tue 08:00 · no reminder');
});

test("every time follows the phone's style", () => {
  const { words } = preview('pills twice a day for 7 days', { ...NOW, timeStyle: '12-hour' });
  expect(words.replaceAll('\u00a0', '_')).toBe(
    'pills · Every day at 8:00_am and 8:00_pm for 7 days · starts today at 8:00_pm · last on Mon 11 Jan 8:00_am',
  );
});

test('a long title is shortened between characters, and the schedule is whole', () => {
  expect(preview(`${'🌱'.repeat(60)} tomorrow 7pm`).words).toBe(`${'🌱'.repeat(35)}… · Tue 19:00`);
});

test('all the words that could not be read are named', () => {
  const phrase = asText('bins tue except in August or when away', ['except in August', 'or']);
  expect(previewOf(phrase, NOW).words).toBe(
    "No date set: can't read “except in August” and “or”. Enter saves it as text.",
  );
});

test.each([
  ['rent 3/4', '4 Mar instead'],
  ['rent every month from 3/4', 'From 4 Mar instead'],
  ['pills every day until 3/4', 'Until 4 Mar instead'],
  ['rent 15/4', undefined],
  // Month first, it would end on 4 March, before it starts.
  ['pills every day from 20 March 2027 until 3/4/2027', undefined],
])('the other reading of %s is %s', (text, words) => {
  expect(otherReadingInWords(parse(text), parse(text, 'monthFirst'), NOW.date)).toBe(words);
});
