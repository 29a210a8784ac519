// Random schedules, each worded in one of the many ways that people do. Shares nothing with the app.
import * as fc from 'fast-check';

const DAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NTHS = ['first', 'second', 'third', 'fourth'];
const UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' };
const TITLES = [
  'water ferns',
  'metformin 500mg',
  'pay the rent',
  'Call Dr Okafor',
  'buy 2 apples',
  'yoga',
];
const DAY_MS = 86_400_000;

const two = (number) => String(number).padStart(2, '0');
const figure = (nth) =>
  nth + ((Math.floor(nth / 10) !== 1 && ['th', 'st', 'nd', 'rd'][nth % 10]) || 'th');
export const daysAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

class Speaker {
  constructor(private readonly draw: fc.GeneratorValue) {}

  int = (min, max) => this.draw(fc.integer, { min, max });
  oneOf = (...choices) => choices[this.int(0, choices.length - 1)];
  some = (values, most) =>
    this.draw(fc.subarray, values, { minLength: 1, maxLength: most }) as any[];
  shuffled = (values) => this.draw(fc.shuffledSubarray, values, { minLength: values.length });

  count = (count) => this.oneOf(count, NUMBERS[count - 1] ?? count);
  every = () => this.oneOf('every', 'each');
  length = (count, unit) =>
    count === 1
      ? `${this.oneOf(unit === 'hour' ? 'an' : 'a', 1, 'one')} ${unit}`
      : `${this.count(count)} ${unit}s`;
  name = (word) => this.oneOf(word, word.slice(0, 3));

  list(items) {
    const [comma, last] = this.oneOf(
      [', ', ' and '],
      [', ', ', '],
      [' and ', ' and '],
      [', ', ' & '],
    );
    return items.length === 1 ? items[0] : items.slice(0, -1).join(comma) + last + items.at(-1);
  }

  date(date) {
    const [year, month, day] = date.split('-').map(Number);
    const name = this.name(MONTHS[month - 1]);
    return this.oneOf(
      `${day} ${name}`,
      `${name} ${figure(day)}`,
      `the ${figure(day)} of ${name}`,
      `${day}/${month}`,
      `${name} ${day}, ${year}`,
      date,
    );
  }

  time(time) {
    const [hour, minute] = time.split(':').map(Number);
    const clock = `${hour % 12 || 12}${minute ? this.oneOf(':', '.') + two(minute) : this.oneOf('', ':00')}`;
    const half = hour < 12 ? 'a' : 'p';
    return this.oneOf(time, `${clock}${half}m`, `${clock} ${half}m`, `${clock} ${half}.m.`);
  }

  pace(freq, interval, days = 1) {
    const unit = UNITS[freq];
    if (interval === 1)
      return this.oneOf(
        `${this.every()} ${unit}`,
        `${['once', 'twice'][days - 1] ?? `${days} times`} a ${unit}`,
        `repeat ${freq}`,
      );
    const others =
      interval === 2
        ? [`every other ${unit}`, ...(freq === 'weekly' ? ['every fortnight'] : [])]
        : [];
    return this.oneOf(
      `every ${this.count(interval)} ${unit}s`,
      `every ${figure(interval)} ${unit}`,
      ...others,
    );
  }

  monthDay({ nth, of }) {
    if (of === 'day')
      return nth === 31 ? this.oneOf('the last day', 'the 31st') : `the ${figure(nth)}`;
    const place =
      nth === -1
        ? 'last'
        : this.oneOf(NTHS[Math.abs(nth) - 1], figure(Math.abs(nth))) + (nth < 0 ? ' last' : '');
    return `the ${place} ${of === 'workday' ? this.oneOf('working day', 'business day') : this.name(DAYS[of])}`;
  }
}

const upTo = (count, from = 0) => Array.from({ length: count }, (_, index) => index + from);

function weekly(say, interval) {
  const weekdays = say.some(upTo(7), 4);
  const days = say.list(weekdays.map((day) => say.name(DAYS[day])));
  const plural = say.list(weekdays.map((day) => `${DAYS[day]}s`));
  const alone =
    interval === 1
      ? [[`${say.every()} ${days}`], [`on ${plural}`]]
      : interval === 2
        ? [[`every other ${days}`]]
        : [];
  const parts = say.oneOf([say.pace('weekly', interval, weekdays.length), `on ${days}`], ...alone);
  return { rule: { freq: 'weekly', interval, weekdays }, parts };
}

function monthDaysOf(say) {
  const nth = say.oneOf(1, 2, 3, 4, -1);
  return say.oneOf(
    say.some(upTo(31, 1), 3).map((date) => ({ nth: date, of: 'day' })),
    [{ nth, of: say.int(0, 6) }],
    [{ nth: say.oneOf(nth, -2, -3), of: 'workday' }],
  );
}

function monthly(say, interval) {
  const monthDays = monthDaysOf(say);
  const days = say.list(monthDays.map((day) => say.monthDay(day)));
  const joined =
    interval === 1
      ? [[`on ${days} of ${say.every()} month`], [`${days} of the month`]]
      : [[`on ${days} of every ${interval} months`]];
  const parts = say.oneOf(
    [say.pace('monthly', interval, monthDays.length), `on ${days}`],
    ...joined,
  );
  return { rule: { freq: 'monthly', interval, monthDays }, parts };
}

function yearly(say, interval) {
  const month = say.int(1, 12);
  const name = say.name(MONTHS[month - 1]);
  const day = say.oneOf(
    { nth: say.int(1, 28), of: 'day' },
    { nth: say.oneOf(1, 2, 3, 4, -1), of: say.int(0, 6) },
  );
  const dates = day.of === 'day' ? [`${day.nth} ${name}`, `${name} ${figure(day.nth)}`] : [];
  const days = say.oneOf(`${say.monthDay(day)} ${say.oneOf('of', 'in')} ${name}`, ...dates);
  const alone = interval === 1 ? [[`every ${days.replace('the ', '')}`]] : [];
  const parts = say.oneOf([say.pace('yearly', interval), `on ${days}`], ...alone);
  return { rule: { freq: 'yearly', interval, monthDays: [day], month }, parts };
}

function cycle(say) {
  const [on, off] = [say.int(2, 28), say.int(2, 9)];
  const words = say.oneOf(
    `${on} days on ${off} days off`,
    `${on} days on, ${off} off`,
    `${on} days on then ${off} days off`,
  );
  return {
    rule: { freq: 'daily', cycle: { on, off } },
    parts: say.oneOf([words], [words, 'every day']),
  };
}

function fromCompletion(say, interval) {
  const freq = say.oneOf(...Object.keys(UNITS));
  const since = say.oneOf(
    'after completion',
    'from completion',
    'after I last did it',
    'after last done',
  );
  const pace = say.oneOf(say.pace(freq, interval), say.length(interval, UNITS[freq]));
  return { rule: { freq, interval, fromCompletion: true }, parts: [`${pace} ${since}`] };
}

const daily = (say, interval) => ({
  rule: { freq: 'daily', interval },
  parts: [say.pace('daily', interval)],
});

function timesOf(say, rule, parts) {
  const isSingle = rule.fromCompletion || parts[0].startsWith('once a day');
  const times = say
    .some(upTo(48), isSingle ? 1 : 3)
    .map((half) => `${two(half >> 1)}:${half % 2 ? 30 : '00'}`);
  const several = [
    { times: ['08:00', '20:00'], parts: [say.oneOf('twice a day', 'twice daily', '2x a day')] },
    {
      times: ['08:00', '14:00', '20:00'],
      parts: [say.oneOf('three times a day', '3 times per day', '3x daily')],
    },
  ];
  return say.oneOf(
    { times: [], parts: [] },
    { times, parts: [say.oneOf('at ', '@ ', '') + say.list(times.map((time) => say.time(time)))] },
    { times: ['19:00'], parts: ['in the evening'] },
    ...(isSingle ? [] : several),
  );
}

/** Long enough for a second occurrence. */
function endOf(say, { freq, interval = 1, fromCompletion }, start) {
  const count = say.int(2, 30);
  const unit = UNITS[freq];
  const span = interval * say.int(2, 4);
  const until = daysAfter(start, say.int(200, 280));
  const isShort = !fromCompletion && (freq === 'daily' || freq === 'weekly');
  return say.oneOf(
    { rule: { until: null, course: null }, parts: [] },
    {
      rule: { course: { count, unit: 'time' } },
      parts: [
        say.oneOf(
          `for ${say.count(count)} times`,
          `${count} times in all`,
          `for ${count} sessions`,
        ),
      ],
    },
    {
      rule: { course: { count: span, unit } },
      parts: [`${say.oneOf('for', 'for the next')} ${say.count(span)} ${unit}s`],
    },
    ...(isShort
      ? [
          {
            rule: { until },
            parts: [`${say.oneOf('until', 'till', 'through', 'ending')} ${say.date(until)}`],
          },
        ]
      : []),
  );
}

function remindersOf(say) {
  const [count, unit, minutes] = say.oneOf(
    [say.int(5, 55), 'minute', 1],
    [say.int(1, 6), 'hour', 60],
    [say.int(1, 3), 'day', 1440],
  );
  const words = `${say.oneOf('remind me', 'reminder', 'alert me')} ${say.length(count, unit)} ${say.oneOf('before', 'earlier', 'in advance')}`;
  return say.oneOf({ parts: [] }, { parts: [] }, { reminders: [count * minutes], parts: [words] });
}

/** `parts` is the wording in order, with the title among them. `earliest` is a start that it names. */
export const wordedSchedules = fc.gen().map((draw) => {
  const say = new Speaker(draw);
  const now = `${daysAfter('2027-01-01', say.int(0, 730))}T${two(say.int(0, 23))}:10`;
  const base = say.oneOf(
    daily,
    weekly,
    monthly,
    yearly,
    cycle,
    fromCompletion,
  )(say, say.oneOf(1, 1, 2, say.int(3, 6)));
  const times = timesOf(say, base.rule, base.parts);
  const earliest = say.oneOf(undefined, daysAfter(now.slice(0, 10), say.int(1, 60)));
  const start = earliest
    ? [`${say.oneOf('starting', 'from', 'starting on', 'beginning')} ${say.date(earliest)}`]
    : [];
  const end = endOf(say, base.rule, earliest ?? now.slice(0, 10));
  const { reminders, parts: reminding } = remindersOf(say);
  const recase = say.oneOf(
    (text) => text,
    (text) => text,
    (text) => text.toUpperCase(),
  );
  const title = recase(say.oneOf(...TITLES));
  const parts = say.shuffled(
    [title, ...base.parts, ...times.parts, ...start, ...end.parts, ...reminding].map(recase),
  );
  const rule = { ...base.rule, ...end.rule, times: times.times };
  return { now, title, parts, separator: say.oneOf(' ', ' ', ', '), rule, earliest, reminders };
});
