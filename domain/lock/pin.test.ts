import { waitWords, wasAwayTooLong } from './pin';

test.each([
  [0, false],
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %i ms away, locking is %s', (awayMs, expected) => {
  expect(wasAwayTooLong(1_000_000, 1_000_000 + awayMs)).toBe(expected);
});

test.each([
  [1, '1 second'],
  [60, '60 seconds'],
  [120, '2 minutes'],
  [121, '3 minutes'],
  [7680, '3 hours'],
])('a wait of %i s reads "%s"', (seconds, words) => {
  expect(waitWords(seconds)).toBe(words);
});
