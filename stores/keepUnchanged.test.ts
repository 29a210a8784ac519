import { completeTask } from '@/services/tasks/completion';
import { repeating } from '@/testing/sampleTasks';
import { userWith } from '@/testing/user';
import { keepUnchanged } from './keepUnchanged';

const page = (...titles) => ({ tasks: titles.map((title) => ({ id: title[0], title })) });

test('an equal answer is the one already shown', () => {
  const shown = page('apples', 'bread');
  expect(keepUnchanged(shown, page('apples', 'bread'))).toBe(shown);
});

test('a row that only changed place is kept, and one that was edited is not', () => {
  const shown = page('apples', 'bread', 'cheese');
  const kept = keepUnchanged(shown, page('cheese', 'beans'));
  expect(kept).toEqual(page('cheese', 'beans'));
  expect(kept.tasks[0]).toBe(shown.tasks[2]);
});

test("a tick leaves the rows of a course's other doses as they are", async () => {
  const pattern = { times: ['11:00', '14:00', '20:00'], course: { count: 7, unit: 'day' } };
  const user = await userWith('tablets 11:00', repeating('daily', '2027-01-04', pattern));
  const shown = await user.rows();
  await user.act(completeTask, '01-04 11:00');
  const kept = keepUnchanged(shown, await user.rows());
  expect(kept.map((row) => shown.indexOf(row))).toEqual([1, 2]);
});

test.each([
  [{ marks: new Map([['a', 1]]) }, { marks: new Map([['a', 2]]) }],
  [{ repeat: { freq: 'daily' } }, { repeat: null }],
  [{ repeat: null }, { repeat: { freq: 'daily' } }],
  [{ a: 1, b: 2 }, { a: 1 }],
  [undefined, []],
])('%p gives way to %p', (shown, fresh) => {
  expect(keepUnchanged(shown, fresh)).toStrictEqual(fresh);
});
