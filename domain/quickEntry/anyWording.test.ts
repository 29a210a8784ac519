import * as fc from 'fast-check';
import { momentOf } from '@/domain/time/moment';
import { daysAfter, wordedSchedules } from '@/testing/phrases/wordings';
import { parsePhrase } from './parsePhrase';

const RUNS = {
  seed: Number(process.env.FIRST_SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 500),
  endOnFailure: true,
};

const parse = (text, now) => parsePhrase(text, { now: momentOf(now, 'UTC'), weekStart: 1 }).task;

const weekdayOf = (date) => new Date(date).getUTCDay();

function isMonthDay(date, { nth, of }) {
  const month = Array.from({ length: 31 }, (_, day) => daysAfter(`${date.slice(0, 8)}01`, day));
  const isOfKind = (each) =>
    of === 'day' || (of === 'workday' ? weekdayOf(each) % 6 > 0 : weekdayOf(each) === of);
  const days = month.filter((each) => each.startsWith(date.slice(0, 8)) && isOfKind(each));
  return date === days.at(nth < 0 ? nth : Math.min(nth, days.length) - 1);
}

/** Day by day. */
function firstOccurrence({ now, earliest, rule: { weekdays, monthDays, month, times } }) {
  for (let date = earliest ?? now.slice(0, 10); ; date = daysAfter(date, 1)) {
    const time = times.find((each) => `${date}T${each}` > now);
    const fits =
      (!month || Number(date.slice(5, 7)) === month) &&
      (!weekdays || weekdays.includes(weekdayOf(date))) &&
      (!monthDays || monthDays.some((day) => isMonthDay(date, day)));
    if (fits && (time || times.length === 0)) return { dueDate: date, dueTime: time ?? null };
  }
}

function expectWhole(task, schedule, text) {
  const { rule, reminders } = schedule;
  expect({ text, ...task }).toMatchObject({ text, ...firstOccurrence(schedule), repeat: rule });
  expect({ text, reminders: task.reminders }).toEqual({ text, reminders });
}

test('a rule reads back exactly, in any wording, order and letter case', () => {
  const property = fc.property(wordedSchedules, (schedule) => {
    const text = schedule.parts.join(schedule.separator);
    const task = parse(text, schedule.now);
    expectWhole(task, schedule, text);
    expect(task.title).toBe(schedule.title);
  });
  fc.assert(property, RUNS);
});

const QUALIFIERS = [
  'except in August',
  'in term time',
  'during Lent',
  'unless it rains',
  'weather permitting',
  'if needed',
  'as required',
  'but not at Christmas',
  'on school days',
  'in the dry season',
  'every full moon',
  'or so',
  'while on antibiotics',
  'until the bottle is empty',
  'after the operation',
  'in leap years',
  'odd weeks only',
  'starting after Easter',
  'for a few weeks',
  'then half as often',
  'when Sam is away',
  'over the summer',
  'bank holidays excluded',
  'apart from payday',
  'with a gap in summer',
  'from half term',
];
/** No list in the app has any of their words but the small ones. */
const UNHEARD_OF = [
  'in Michaelmas',
  'on saints feasts',
  'tides allowing',
  'for the duration',
  'subject to rota',
  'by arrangement',
  'zorply',
];

const isText = (task, text) => task.title === text && task.dueDate === null && task.repeat === null;

test('with a qualifier that has no rule, nothing is set', () => {
  const property = fc.property(
    wordedSchedules,
    fc.constantFrom(...QUALIFIERS, ...UNHEARD_OF),
    fc.nat(),
    (schedule, qualifier, place) => {
      const { title, parts, separator, now } = schedule;
      // Words that are wholly unknown can be told from a title only once it has been given.
      const isKnown = QUALIFIERS.includes(qualifier);
      const words = isKnown ? [...parts] : [title, ...parts.filter((part) => part !== title)];
      const first = isKnown ? 0 : 2;
      words.splice(first + (place % (words.length + 1 - first)), 0, qualifier);
      const text = words.join(separator);
      expect(parse(text, now)).toEqual({ title: text, dueDate: null, dueTime: null, repeat: null });
    },
  );
  fc.assert(property, RUNS);
});

const SLIPS = [
  (word, at) => word.slice(0, at) + word.slice(at + 1),
  (word, at) => word.slice(0, at) + word[at] + word.slice(at),
  (word, at) => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1),
  (word, at) => `${word.slice(0, at)}k${word.slice(at + 1)}`,
];

test('with a slip in one word, the schedule is whole or absent', () => {
  const property = fc.property(
    wordedSchedules,
    fc.constantFrom(...SLIPS),
    fc.nat(),
    fc.nat(),
    (schedule, slip, which, where) => {
      const { title, parts, separator, now } = schedule;
      const phrase = [title, ...parts.filter((part) => part !== title)].join(separator);
      const words = [...phrase.matchAll(/[a-z]{3,}/gi)].filter(({ index }) => index > title.length);
      const { 0: word, index } = words[which % words.length];
      const text =
        phrase.slice(0, index) +
        slip(word, 1 + (where % (word.length - 1))) +
        phrase.slice(index + word.length);
      const task = parse(text, now);
      if (!isText(task, text)) expectWhole(task, schedule, text);
    },
  );
  fc.assert(property, RUNS);
});
