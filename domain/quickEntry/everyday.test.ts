// The cases are model-labelled, and were written without sight of the grammar. One with no `next` sets nothing.
import { inspectPhrase } from '@/scripts/inspectRules';
import cases from '@/testing/phrases/everyday.cases.json';

const inOrder = (offsets) => offsets && [...offsets].sort((a, b) => a - b);

const results = (cases as any[]).map(({ text, now, weekStart, ...right }) => ({
  text,
  right,
  got: inspectPhrase({ text, now, weekStart } as any) as any,
}));

test('whatever is set is the whole schedule, with the whole title', () => {
  for (const { text, right, got } of results.filter(({ got }) => got.dueDate)) {
    const next = got.next.slice(0, right.next?.length || 1);
    expect({ ...got, text, next, remind: inOrder(got.remind) }).toMatchObject({
      text,
      next: [],
      ...right,
      ...(right.remind && { remind: inOrder(right.remind) }),
    });
  }
});

test('a phrase that sets nothing keeps all its words', () => {
  for (const { text, got } of results.filter(({ got }) => !got.dueDate))
    expect([text, text.replace(/^remind me to /i, '')]).toContain(got.title);
});

test('nine in ten of the schedules that the editor could set are read', () => {
  const settable = results.filter(({ right }) => right.next);
  expect(settable.filter(({ got }) => got.dueDate).length).toBeGreaterThan(settable.length * 0.9);
});
