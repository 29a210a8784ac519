import { spawnSync } from 'node:child_process';
import reminderCases from '@/domain/reminders/cases.json';
import stories from '@/testing/story/cases.json';

function inspect(kind, inputs) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['scripts/run.mjs', 'scripts/inspect.ts', kind],
    { input: inputs.map((input) => JSON.stringify(input)).join('\n'), encoding: 'utf8' },
  );
  const lines = stdout.split('\n').filter(Boolean);
  return { status, answers: lines.map((line) => JSON.parse(line)) };
}

test.each([
  ['reminders', reminderCases],
  ['story', stories.slice(0, 2)],
])('%s answers each line with a line', (kind, cases) => {
  const inputs = cases.map(({ input }) => input);
  expect(inspect(kind, inputs).answers).toEqual(cases.map(({ expected }) => expected));
});

test('a phrase comes with its first eight occurrences, its last and its reminders', () => {
  const texts = ['stamps', 'dentist tomorrow 3pm', 'water every day'];
  const inputs = texts.map((text) => ({ text, now: '2027-01-10T10:00' }));
  const eightDays = [10, 11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`);
  expect(inspect('phrase', inputs).answers).toMatchObject([
    { title: 'stamps', next: [], last: null, remind: [] },
    { title: 'dentist', next: ['2027-01-11T15:00'], last: '2027-01-11T15:00', remind: [0] },
    { title: 'water', next: eightDays, last: null, remind: [0] },
  ]);
});

test('a repeat gives its next dates', () => {
  const input = { dueDate: '2027-01-31', repeat: { freq: 'monthly' }, count: 2 };
  expect(inspect('repeat', [input]).answers).toEqual([['2027-02-28', '2027-03-31']]);
});

test('a line that is refused says why, the next is answered, and the exit code is 1', () => {
  const [{ input, expected }] = stories;
  const story = { ...input, steps: [{ tick: 'rent', due: '2027-01-05' }] };
  expect(inspect('story', [story, input])).toEqual({
    status: 1,
    answers: [{ error: expect.stringContaining('No task "rent" is due 2027-01-05.') }, expected],
  });
});
