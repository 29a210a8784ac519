import cases from './cases.json';
import { replayStory } from './replay';

const TABLETS = { type: 'tablets every day 08:00' };

const replay = (...steps) =>
  replayStory({ platform: 'android', zone: 'Europe/London', now: '2027-01-04T10:00', steps });

describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each(cases)('$why', async ({ input, expected }) => {
    expect(await replayStory({ ...input, platform })).toEqual(expected);
  });
});

test('the history is in due order across tasks, single and undated ones included', async () => {
  const { open, history } = await replay(
    { type: 'stamps' },
    { type: 'string' },
    TABLETS,
    { type: 'dentist tomorrow 14:00' },
    { tick: 'stamps' },
    { move: 'dentist', due: '2027-01-05T14:00', to: '2027-01-05T15:00' },
    { at: '2027-01-07T09:00' },
    { tick: 'dentist', due: '2027-01-05T15:00' },
  );
  expect(open).toEqual(['2027-01-07T08:00 tablets', 'string']);
  expect(history).toEqual([
    '2027-01-05T08:00 tablets missed',
    '2027-01-05T15:00 dentist done 2027-01-07T09:00',
    '2027-01-06T08:00 tablets missed',
    'stamps done 2027-01-04T10:00',
  ]);
});

test('an open app follows a flight, and each ring has the local time that it rang at', async () => {
  const { rings } = await replay(
    TABLETS,
    { at: '2027-01-05T20:00' },
    { fly: 'America/New_York' },
    { at: '2027-01-06T09:00' },
  );
  expect(rings).toEqual(['2027-01-05T08:00 tablets', '2027-01-06T08:00 tablets']);
});

test('a closed app arms nothing more, and an open one does', async () => {
  const alternateDays = { type: 'tablets every 2 days 08:00' };
  const fortieth = { at: '2027-03-24T09:00' };
  expect((await replay(alternateDays, { close: true }, fortieth)).rings).toHaveLength(31);
  expect((await replay(alternateDays, fortieth)).rings).toHaveLength(40);
});

test.each([
  [{ ...TABLETS, insist: 10 }, 'The app has no "keep reminding" yet'],
  [{ type: 'stamps', remind: [10] }, 'A task with no date has no reminder'],
  [{ at: '2027-01-04T09:00' }, 'It is already 2027-01-04T10:00'],
  [{ at: '2027-02-30T09:00' }, 'Expected a real YYYY-MM-DDTHH:mm'],
  [{ fly: 'Europe/Atlantis' }, 'No such time zone'],
  [{ tick: 'tablets', due: '2027-01-05T09:00' }, 'No task "tablets" is due 2027-01-05T09:00'],
  [{ untick: 'tablets', due: '2027-01-05T08:00' }, 'That changed nothing: "tablets" is open'],
  [{ press: 'done', on: 'tablets', due: '2027-01-05T08:00' }, 'No notification has said'],
  [{ move: 'tablets', due: '2027-01-05T08:00', to: '2027-01-06', onwards: true }, 'onwards'],
  [{ shake: true }, 'A step is one of'],
])('%j is refused', async (step, reason) => {
  const refusal = replay(TABLETS, step);
  await expect(refusal).rejects.toThrow(/^Step 2, /);
  await expect(refusal).rejects.toThrow(new RegExp(`}: .*${reason}`));
});
