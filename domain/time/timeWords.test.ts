import { timeInWords } from './timeWords';

test('every minute of the day reads as Intl has it, with a space that does not break', () => {
  const options = { timeStyle: 'short', timeZone: 'UTC' } as const;
  const [british, american] = ['en-GB', 'en-US'].map((tag) => Intl.DateTimeFormat(tag, options));
  for (let epochMs = 0; epochMs < 86_400_000; epochMs += 60_000) {
    const time = british.format(epochMs);
    expect(timeInWords(time, '24-hour')).toBe(time);
    expect(timeInWords(time, '12-hour')).toBe(
      american.format(epochMs).toLowerCase().replace(/\s/, '\u00a0'),
    );
  }
});
