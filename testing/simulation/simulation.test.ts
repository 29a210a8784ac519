import { newTally } from './judge/tally';
import { simulate } from './simulate';

/** With few tasks the changes to each pile up, and with many the places run out. */
const LIVES = [
  { platform: 'ios', seed: 1, days: 25, taskCount: 70 },
  { platform: 'android', seed: 5, days: 12, taskCount: 70 },
  ...[6, 7].map((seed) => ({ platform: 'ios', seed, days: 60, taskCount: 8 })),
  ...[8, 9].map((seed) => ({ platform: 'android', seed, days: 60, taskCount: 8 })),
];

const EVENTS = [
  ...['flight', 'reboot', 'force-stop', 'kill in mid-sync', 'response delivered twice', 'undo'],
  ...['tick', 'untick', 'skip', 'move'].flatMap((verb) => [
    `${verb} a past one`,
    `${verb} a future one`,
  ]),
  ...[
    'over a day old',
    'that is answered or deleted',
    'from before a move',
    'from before a change of rule',
  ].map((age) => `press on a notification ${age}`),
  ...['time from now on', 'date from now on', 'weekdays', 'day of the month', 'interval'],
  ...['frequency', 'end', 'stop a repeat', 'start a repeat', 'add with a past date'],
  ...['delete one', 'delete a series', 'restore one', 'restore a series'],
  ...[
    'add a time',
    'take a time out',
    'one of several times',
    'start a course',
    'length of a course',
  ],
  ...['to counting from completion', 'from counting from completion', 'untick an earlier link'],
  ...['tick', 'untick', 'skip', 'move'].map((verb) => `${verb} the latest link`),
  ...[
    'add a reminder',
    'take a reminder out',
    'tick all',
    'skip all',
    'undo all',
    'exact alarms denied',
  ],
  ...['on', 'off', 'at another pace'].map((how) => `keep reminding ${how}`),
  ...['snooze to any time', 'end a snooze', 'snooze length', 'flight with the app in front'],
  ...['kill in mid-sync, left to the wake', 'sync with no screen', 'kill in a sync with no screen'],
];

const FORMS = [
  ...['no repeat', 'daily', 'weekly', 'monthly', 'yearly', 'cycle', 'several days of a month'],
  ...['weekday', 'working day'].flatMap((day) => [`${day} from the start`, `${day} from the end`]),
  ...['times', 'days', 'weeks', 'months'].map((units) => `for N ${units}`),
  ...['several times a day', 'twelve times a day', 'from completion', 'again while overdue'],
  ...['several reminders', 'five reminders', 'standing alarm'],
  ...['snooze', 'follow-up', 'follow-up of a snooze'],
];

test('on both platforms every ring and every screen is what the user expects', async () => {
  const tally = newTally();
  for (const life of LIVES) await simulate(life, tally);
  expect(tally.examples).toEqual([]);
  expect(tally.reminders.onTime).toBeGreaterThan(1000);
  expect(tally.reminders.afterFlight).toBeGreaterThan(0);
  expect(tally.beyondAnyApp).toBeLessThanOrEqual(
    tally.reminders.pastNotice + tally.reminders.placeLent,
  );
  expect(tally.screensChecked).toBeGreaterThan(2000);
  expect(EVENTS.filter((event) => !tally.events[event])).toEqual([]);
  expect(FORMS.filter((form) => !tally.rings[form])).toEqual([]);
}, 300_000);

test('a seed always gives the same life', async () => {
  const [first, second] = [[], []];
  for (const lines of [first, second])
    await simulate(
      { platform: 'ios', seed: 1, days: 20, trace: (line) => lines.push(line) },
      newTally(),
    );
  expect(first.length).toBeGreaterThan(20);
  expect(second).toEqual(first);
});
