import { inspectPhrase } from '@/scripts/inspectRules';
import cases from './schedules.cases.json';

/** A Monday. */
const NOW = '2027-01-04T10:00';

const read = (text, now = NOW, more = {}): any => inspectPhrase({ text, now, ...more } as any);

/** "01-05T08:00" is in 2027. */
const slots = (text) =>
  text.split(' ').map((slot) => (/^\d\d-/.test(slot) ? `2027-${slot}` : slot));

function expectRead(text, title, next, last?, now?) {
  const phrase = read(text, now);
  const [first, final] = [slots(next), last ? slots(last)[0] : null];
  expect({
    title: phrase.title,
    next: phrase.next.slice(0, first.length),
    last: phrase.last,
  }).toEqual({
    title,
    next: first,
    last: first.length === 1 ? first[0] : final,
  });
}

test.each(cases)('$input.text', ({ input, expected }) => {
  const phrase = read(input.text, input.now);
  expect({ ...phrase, next: phrase.next.slice(0, expected.next.length || 1) }).toMatchObject(
    expected,
  );
});

describe('one-offs', () => {
  test.each([
    ['milk 2028-10-24', 'milk', '2028-10-24'],
    ['pay 15.10.27', 'pay', '10-15'],
    ['move in March 1', 'move in', '03-01'],
    ['call friday week', 'call', '01-15'],
    ['call 2 days before 5 march', 'call', '03-03'],
    ['chase in 3 working days', 'chase', '01-07'],
    ["chase in a week's time", 'chase', '01-11'],
    ['audit last friday of march', 'audit', '03-26'],
    ['audit 15th of next month', 'audit', '02-15'],
    ['mow at the weekend', 'mow', '01-09'],
    ['roast in an hour and a half', 'roast', '01-04T11:30'],
    ['call at quarter to five', 'call', '01-04T16:45'],
    ["call at 9 o'clock", 'call', '01-05T09:00'],
    ['call mum 3p', 'call mum', '01-04T15:00'],
    ['report friday midnight', 'report', '01-09T00:00'],
    ['dinner friday at 7', 'dinner', '01-08T19:00'],
    ['buy night cream tomorrow at 10', 'buy night cream', '01-05T10:00'],
    ['party tomorrow 7-9pm', 'party 7-9pm', '01-05T19:00'],
    ['holiday aug 3-10', 'holiday aug 3-10', '08-03'],
    ['trial ends friday 5pm', 'trial ends', '01-08T17:00'],
    ['remind me at 5 to call mum', 'call mum', '01-04T17:00'],
    ['remind me tomorrow to book a table for friday', 'book a table for friday', '01-05'],
    ['turn the heating on tomorrow at 6', 'turn the heating on', '01-05T18:00'],
    ['Call GP Tomorrow at 4pm', 'Call GP', '01-05T16:00'],
    ['4pm Friday Dentist', 'Dentist', '01-08T16:00'],
    ['view flat 15/1 at 3pm', 'view flat', '01-15T15:00'],
    ['wine bar friday 7pm', 'wine bar', '01-08T19:00'],
    ['sit in the sun at 3pm', 'sit in the sun', '01-04T15:00'],
    ['take omega 3 day after tomorrow', 'take omega 3', '01-06'],
    ['cancel the 3pm meeting tomorrow', 'cancel the 3pm meeting', '01-05'],
    ['read John 3:16 on sunday', 'read John 3:16', '01-10'],
    ['pay Sam 12.30 tomorrow', 'pay Sam 12.30', '01-05'],
    ["Dad's 70th March 13", "Dad's 70th", '03-13'],
    ['tomorrow at 3 pack bags', 'pack bags', '01-05T15:00'],
    ['scan 5 jan 0930', 'scan', '01-05T09:30'],
    ['watch "Friday" tomorrow', 'watch "Friday"', '01-05'],
  ])('%s', (text, title, due) => expectRead(text, title, due));

  test('"tonight at 1", typed after midnight, is within the hour', () => {
    expectRead('pill tonight at 1', 'pill', '01-05T01:00', null, '2027-01-05T00:30');
  });

  test('"the 31st" is in a month that has one', () => {
    expectRead('bill on the 31st', 'bill', '03-31', null, '2027-02-10T10:00');
  });

  test('a time that the clocks would give twice is not set', () => {
    expect(read('pill in 90 minutes', '2027-10-31T00:45', { zone: 'Europe/London' }).next).toEqual(
      [],
    );
  });
});

describe('repeats', () => {
  test.each([
    ['x the 4th of every month', 'x', '01-04 02-04'],
    ['x start of each month', 'x', '02-01 03-01'],
    ['x end of each quarter', 'x', '03-31 06-30 09-30'],
    ['x every 3rd month', 'x', '01-04 04-04'],
    ['x every july 4th', 'x', '07-04 2028-07-04'],
    ['x once a week', 'x', '01-04 01-11'],
    ['x tuesdays and thursdays', 'x', '01-05 01-07 01-12'],
    ['x mon thru wed', 'x', '01-04 01-05 01-06 01-11'],
    ['x mon thru wed 9am', 'x', '01-05T09:00 01-06T09:00 01-11T09:00'],
    ['x every second tuesday of the month', 'x', '01-12 02-09'],
    ['x 1st and 3rd friday', 'x', '01-15 02-05 02-19'],
    ['x every week starting in april', 'x', '04-01 04-08'],
    ['x daily from 5 feb to 20 feb', 'x', '02-05 02-06', '02-20'],
    ['x mondays for the next six weeks', 'x', '01-04 01-11', '02-08'],
    ['x every monday until march', 'x', '01-04 01-11', '02-22'],
    ['x every monday through march', 'x', '01-04 01-11', '03-29'],
    ['x every monday in march', 'x', '03-01 03-08', '03-29'],
    ['x every monday 3x', 'x', '01-04 01-11', '01-18'],
    ['x monthly on the 1st in 2028', 'x', '2028-01-01 2028-02-01', '2028-12-01'],
    ['x daily at 9am until 2028', 'x', '01-05T09:00 01-06T09:00', '12-31T09:00'],
    ['x every friday at midnight', 'x', '01-09T00:00 01-16T00:00'],
    ['x daily at 6, 2 and 10pm', 'x', '01-04T14:00 01-04T22:00 01-05T06:00'],
    ['x twice a day starting tonight', 'x', '01-04T20:00 01-05T08:00'],
    ['x every 4 hours from 8pm', 'x', '01-04T20:00 01-05T00:00'],
    ['x every 6 hours from midnight', 'x', '01-05T00:00 01-05T06:00'],
    ['x every 4 hours from 8am to 4pm', 'x', '01-04T12:00 01-04T16:00 01-05T08:00'],
    ['amox 500mg tds for 2 days', 'amox 500mg', '01-04T14:00 01-04T20:00', '01-06T08:00'],
    ['x morning and night', 'x', '01-04T21:00 01-05T09:00'],
    ['x for the next three fridays', 'x', '01-08 01-15', '01-22'],
    ['x every 4 weeks next due 20 Jan', 'x', '01-20 02-17'],
    ['every 2 weeks 14 day sensor', '14 day sensor', '01-04 01-18'],
    ['metformin 500 8am daily', 'metformin 500', '01-05T08:00 01-06T08:00'],
    ['ozempic 0.25 every friday', 'ozempic 0.25', '01-08 01-15'],
    ['methotrexate 15mg a week on friday', 'methotrexate 15mg', '01-08 01-15'],
    ['take 2 at night every day', 'take 2', '01-04T21:00 01-05T21:00'],
    ['1 drop in each eye twice a day', '1 drop in each eye', '01-04T20:00 01-05T08:00'],
    ['exercise 07:00 daily', 'exercise', '01-05T07:00 01-06T07:00'],
    ['Take Vitamin D Every Day at 8am', 'Take Vitamin D', '01-05T08:00 01-06T08:00'],
    ['swim every monday at the lido with Sam', 'swim at the lido with Sam', '01-04 01-11'],
    ['remind me monthly to pay rent on the 1st', 'pay rent', '02-01 03-01'],
  ])('%s', (...row: [string, string, string]) => expectRead(...row));

  test('every other weekend keeps its two days together when weeks start on Sunday', () => {
    const { next } = read('kids every other weekend', NOW, { weekStart: 0 });
    expect(next.slice(0, 4)).toEqual(slots('01-09 01-10 01-23 01-24'));
  });
});

test.each([
  ['remind me 1 day and 1 hour before', [1440, 60]],
  ['remind me 5, 15 and 60 min before', [5, 15, 60]],
  ['with a 30 min reminder', [30]],
  ['remind me the day before and on time', [1440, 0]],
  ['no reminder', []],
])('"%s" sets the reminders', (words, remind) => {
  expect(read(`dentist friday 3pm ${words}`)).toMatchObject({ title: 'dentist', remind });
});

test.each([
  ['dayFirst', '3/4', '2027-04-03'],
  ['monthFirst', '3/4', '2027-03-04'],
  ['monthFirst', '15/1', '2027-01-15'],
])('%s, %s is %s', (dateOrder, date, dueDate) => {
  expect(read(`tax ${date}`, NOW, { dateOrder })).toMatchObject({ dueDate });
});

test.each([
  ['swim every monday except in August', 'except in August'],
  ['swim every monday in term time', 'in term time'],
  ['swim most mondays', 'most'],
  ['howl every full moon 9pm', 'every full moon'],
  ['gym twice a week', 'twice a week'],
  ['drops every 5 hours', 'every 5 hours'],
  ['club every third friday', 'every third friday'],
  ['dentist 31 feb 9am', '31 feb'],
  ['rent on the 32nd of every month', '32nd of every month'],
  ['gym evry day 7am', 'evry day'],
  ['call tomorrow 3pm EST', 'EST'],
  ['call monday or tuesday', 'or tuesday'],
  ['pills 8am and 8pm', '8am and 8pm'],
  ['pill daily 3 times', '3 times'],
  ['pill daily 8am x2', 'x2'],
  ['warfarin 1/2 daily', '1/2'],
  ['pill daily, review in 2 weeks', 'review'],
  ['every day take pill, refill on the 20th', 'on the 20th'],
  ['jab every 2 weeks from 1 Jan', 'from 1 Jan'],
  ['pill daily until January', 'until January'],
  ['pill every morning until friday night', 'night'],
  ['pill daily at 8am and before bed', 'and before bed'],
  ['paracetamol up to 4 times a day', 'up to 4 times a day'],
  ['dentist friday remind me a month before', 'remind me a month before'],
])('"%s" sets nothing, and names "%s"', (text, words) => {
  expect(read(text)).toMatchObject({ title: text, next: [], unread: [words] });
});

test.each([
  'gym mon 9am and thu 5pm',
  'pills every day 8am, sundays 10am',
  'pills twice a day for 3 days then daily',
  'take 2 at 8am and 1 at 8pm daily',
  'antibiotics twice a day started monday',
  'sleeping pill 3 nights from tomorrow',
  'feed cat twice a day from saturday to tuesday',
  'every night at 10 meds',
  'warfarin 5mg daily, 3mg on sundays',
  'pill daily including weekends',
  'inhaler every day am and pm',
  'metformin daily 8am, 500',
  'pill every morning, bedtime',
  'mow every saturday Apr-Sep',
  'swimming term time every monday',
  'bath school nights at 7pm',
  'webinar tomorrow 2pm (ET)',
  'pill twice a day every other week',
  'tonight plan next week',
  'pills 8am and midnight until today',
  'pills daily 7pm (8pm on fridays)',
  'check moorings every day at high tide',
  'surgery at 7:30am, date to be confirmed',
  'bins bank holiday mondays',
  'Sunday school craft supplies',
  'Psychology Today article on sleep',
  'buy 1:24 scale kit',
  'The Day After Tomorrow on dvd',
  'vacation monday through wednesday',
  'read USA Today',
  'read Tuesdays with Morrie',
  'rent Friday the 13th Part 2',
  'book friday off',
  'mon '.repeat(200).trim(),
  '1st '.repeat(100).trim(),
])('stays as it was typed: %#', (text) => {
  expect(read(text)).toMatchObject({ title: text, next: [] });
});
