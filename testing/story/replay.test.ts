import cases from './cases.json';
import { replayStory } from './replay';

const TABLETS = { type: 'tablets every day 08:00' };

const replay = (...steps) =>
  replayStory({ platform: 'android', zone: 'Europe/London', now: '2027-01-04T10:00', steps });

describe.each(['android', 'ios'])('on %s', (platform) => {
  test.each(cases)('$why', async ({ input, expected }) => {
    expect(await replayStory({ ...input, platform })).toMatchObject(expected);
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

test('a closed app is started by Android, and not by iOS', async () => {
  const steps = [
    { type: 'tablets every 2 days 08:00' },
    { close: true },
    { at: '2027-05-23T09:00' },
  ];
  const ringsOn = async (platform) =>
    (await replayStory({ platform, zone: 'Europe/London', now: '2027-01-04T10:00', steps })).rings;
  expect([(await ringsOn('android')).length, (await ringsOn('ios')).length]).toEqual([70, 60]);
});

test.each([
  [{ ...TABLETS, insist: 0 }, 'a whole number of minutes, from 1 to 240'],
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
