import { backupOf, everythingIn, restore } from '@/testing/backups';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles } from '@/testing/records';
import { createTestClock, createTestCore } from '@/testing/testCore';
import { tasksOn } from './phones';

/** Two phones with one task and one note in common, on Monday 4 January 2027 at 10:00. */
export async function twoPhones(fields, files = {}) {
  const clock = createTestClock();
  const [A, B] = [0, 1].map(() => {
    const core = createTestCore({ clock });
    /** Each action takes a core and an id, and is a minute after the one before. */
    async function act(id, ...actions) {
      for (const action of actions) {
        clock.epochMs += 60_000;
        await action(core, id);
      }
    }
    /** Acts on the first occurrence of a day of 2027, such as "01-05". */
    const on = async (day, ...actions) =>
      act((await tasksOn(core, `2027-${day}`))[0].id, ...actions);
    return { core, act, on };
  });
  const { seriesId } = await addTaskWithFiles(A.core, fields, files);
  const { id: noteId } = await storeNote(A.core, 'Paint the gate', { title: 'Ideas' });
  await restore(B.core, await backupOf(A.core), 'replace');

  /** That phone once it has merged the other's backup, which a second merge must leave as it is. */
  async function merged(into: 'A' | 'B') {
    const [{ core }, other] = into === 'A' ? [A, B] : [B, A];
    const backup = await backupOf(other.core);
    await restore(core, backup, 'merge');
    const once = await everythingIn(core);
    await restore(core, backup, 'merge');
    expect(await everythingIn(core)).toEqual({ ...once, strayFiles: 0 });
    return core;
  }
  return { A, B, clock, seriesId, noteId, merged };
}
