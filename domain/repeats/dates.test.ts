import cases from './cases.json';
import { nextDates } from './dates';
import { anchorRule } from './rule';

test.each(cases)('$why', ({ input: { dueDate, repeat, weekStart, count }, expected }) => {
  expect(nextDates(anchorRule(repeat, dueDate, weekStart), dueDate, count)).toEqual(expected);
});
