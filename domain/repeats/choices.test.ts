import { repeatChoices, severalTimesChoices } from './choices';
import { nextFullHour } from './times';

test.each([
  ['2027-01-04', ['4th', 'first Monday']],
  ['2027-01-31', ['last day', 'last Sunday']],
  ['2027-01-28', ['28th', 'fourth Thursday', 'last Thursday']],
  ['2031-02-28', ['28th', 'last day', 'fourth Friday', 'last Friday', 'last working day']],
])('%s can repeat monthly on the %j', (date, days) => {
  const monthly = repeatChoices(date).filter(({ value }) => value.freq === 'monthly');
  expect(monthly.map(({ label }) => label)).toEqual(days.map((day) => `Monthly on the ${day}`));
});

test('a count a day has the usual times, and hours count from the time given', () => {
  const choices = severalTimesChoices('22:15').map(({ label, value }) => [label, value.join(' ')]);
  expect(Object.fromEntries(choices)).toMatchObject({
    'Twice a day': '08:00 20:00',
    '3 times a day': '08:00 14:00 20:00',
    '4 times a day': '08:00 12:00 16:00 20:00',
    'Every 8 hours': '06:15 14:15 22:15',
  });
});

test('the next full hour is never this one, and passes midnight', () => {
  expect(['10:00', '10:59', '23:01'].map(nextFullHour)).toEqual(['11:00', '11:00', '00:00']);
});
