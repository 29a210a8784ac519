import { completeTask, skipTask } from '@/services/tasks/completion';
import { add, repeating } from '@/testing/sampleTasks';

/** Tablets at 08:00 from 30 December to 4 January: three taken, one skipped and two forgotten. */
export async function dosesTaken(core) {
  core.clock.set('2026-12-30T07:00');
  const daily = { ...repeating('daily', '2026-12-30'), dueTime: '08:00' };
  const { seriesId } = await add(core, { title: 'tablets', ...daily });
  for (const [at, act, day] of [
    ['2026-12-30T08:05', completeTask, '2026-12-30'],
    ['2027-01-01T07:00', skipTask, '2027-01-01'],
    ['2027-01-03T00:40', completeTask, '2027-01-02'],
    ['2027-01-04T08:12', completeTask, '2027-01-04'],
  ]) {
    core.clock.set(at);
    await act(core, `${seriesId}_${day}T08:00`);
  }
}
