import { DENTIST, openPhone } from '@/testing/phone/openPhone';
import { isNotice } from '@/testing/phone/ringText';
import { add } from '@/testing/sampleTasks';

async function shownAfter(platform, count) {
  const { phone, app, until, cameDue } = await openPhone(platform);
  await app.finish(Promise.all(Array.from({ length: count }, () => add(app.core, DENTIST))));
  app.kill();
  await until('2027-01-05T10:00');
  const shown = [...phone.shown.values()];
  await app.open();
  expect(await cameDue()).toHaveLength(count);
  return shown;
}

test('of 150 reminders in a minute on iOS, the notice comes last and so lies on top', async () => {
  const shown = await shownAfter('ios', 150);
  const [notice] = shown.filter(isNotice);
  expect(shown.filter(({ at }) => at < notice.at)).toHaveLength(59);
  expect(notice.at).toBeLessThan(Date.UTC(2027, 0, 5, 8, 1));
});

test('of 250 on Android, the notice comes first, outranks the rest and stays on show', async () => {
  const [notice, ...others] = await shownAfter('android', 250);
  expect([isNotice(notice), notice.priority]).toEqual([true, 'max']);
  expect(new Set(others.map(({ priority }) => priority))).toEqual(new Set(['high']));
});

test('Android takes old notifications away just in time for 40 at once', async () => {
  const { phone, app, until } = await openPhone('android');
  const tasks = ['2027-01-05', '2027-01-06'].flatMap((dueDate) =>
    Array(40).fill({ ...DENTIST, dueDate }),
  );
  await app.finish(Promise.all(tasks.map((task) => add(app.core, task))));
  app.kill();
  await until('2027-01-06T07:00');
  expect(phone.shown.size).toBe(36);
  expect(await until('2027-01-07T00:00')).toHaveLength(40);
});
