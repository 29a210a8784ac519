import { anchorRule } from '@/domain/repeats/rule';
import { formOf, ruleOf } from './ruleForm';

const DATE = '2027-01-04';

test.each([
  { freq: 'daily', times: ['08:00', '20:00'], course: { count: 3, unit: 'week' } },
  { freq: 'daily', cycle: { on: 5, off: 2 }, until: '2027-06-01' },
  { freq: 'weekly', interval: 2, weekdays: [0, 3] },
  { freq: 'monthly', monthDays: [{ nth: -2, of: 'workday' }] },
  { freq: 'yearly', month: 5, monthDays: [{ nth: 2, of: 0 }] },
  { freq: 'monthly', interval: 3, fromCompletion: true },
])('a form that is left alone gives back %j', (pattern) => {
  const rule = anchorRule(pattern, DATE, 1);
  expect(ruleOf(formOf(rule, DATE), DATE, 1)).toEqual(rule);
});
