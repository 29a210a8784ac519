import { quietCore, tasksIn } from '@/testing/backup/phones';
import { RandomUser } from '@/testing/backup/RandomUser';
import { seeds } from '@/testing/backup/seeds';
import { backupOf, everythingIn, restore } from '@/testing/backups';
import { storeNote } from '@/testing/notes';
import { seededRandom } from '@/testing/seededRandom';
import { createTestClock } from '@/testing/testCore';

const SEEDS = seeds(30);
const NONE = { added: 0, changed: 0, binned: 0 };

const ticksIn = ({ occurrences }) =>
  occurrences.flatMap(({ status, completedAt }) => (status === 'done' ? completedAt : [])).sort();

const contentsIn = ({ tasks, occurrences }) =>
  [...tasks, ...occurrences.flatMap(({ own }) => own ?? [])].filter(({ title }) => title);

function filesIn(phone) {
  const listed = new Set(contentsIn(phone).flatMap(({ attachmentIds }) => attachmentIds));
  const files = phone.attachments.filter(({ id }) => listed.has(id));
  return new Set(files.map(({ fileName, content }) => `${fileName} ${content}`));
}

const textsIn = (phone) =>
  [...contentsIn(phone), ...phone.notes].map((each) => [each.title, each.body ?? each.contentJson]);

const openIn = async (core) =>
  (await tasksIn(core, 'open'))
    .map(({ id, dueDate, dueTime, position }) => ({ id, dueDate, dueTime, position }))
    .sort((x, y) => x.id.localeCompare(y.id));

/** Each series that counts from completion. What an earlier rule left overdue is no link. */
const chainsIn = ({ tasks, occurrences }) =>
  tasks.flatMap(({ id, phases }) => {
    const { repeat, from, follows } = phases.at(-1) ?? {};
    if (!repeat?.fromCompletion) return [];
    const states = new Map([[from, 'open']]);
    for (const { seriesId, slot, status } of occurrences) {
      const isLink = seriesId === id && slot > (phases.at(-2)?.through ?? '');
      if (isLink && status !== 'dropped') states.set(slot, status);
    }
    const open = [...states.values()].filter((status) => status === 'open').length;
    return { id, open, hasEnded: follows === from && !!(repeat.until ?? repeat.course) };
  });

/** One that was moved under a fixed rule stays open beside the link, with or without a merge. */
function expectOneOpenLink(merged, sides) {
  const crowded = sides
    .flatMap(chainsIn)
    .flatMap(({ id, open, hasEnded }) => (open > (hasEnded ? 0 : 1) ? id : []));
  for (const chain of chainsIn(merged).filter(({ id }) => !crowded.includes(id)))
    expect(chain).toEqual({ ...chain, open: chain.hasEnded ? 0 : 1 });
}

/** Merges a backup, and again days later. Gives the ticks and the open tasks that it leaves. */
async function mergeTwice(core, backup, theirs) {
  const ours = await everythingIn(core);
  await restore(core, backup, 'merge');
  const merged = await everythingIn(core);
  expect(filesIn(merged)).toEqual(new Set([...filesIn(ours), ...filesIn(theirs)]));
  expect(core.files.contents.size).toBe(filesIn(merged).size);
  expect(textsIn(merged)).toEqual(expect.arrayContaining(textsIn(ours)));
  expect(merged.settings).toEqual(ours.settings);
  const [open, { epochMs }] = [await openIn(core), core.clock];
  expectOneOpenLink(merged, [ours, theirs]);

  for (const again of [backup, backup, await backupOf(core)]) {
    const summary = await restore(core, again, 'merge');
    expect(await everythingIn(core)).toEqual(merged);
    expect(summary).toEqual({ tasks: NONE, notes: NONE, filesAdded: 0 });
    core.clock.epochMs += 4 * 86_400_000;
  }
  core.clock.epochMs = epochMs;
  return { ticks: ticksIn(merged), open };
}

/** Two phones go their own ways from one backup. Gives their logs, and the ticks after a merge. */
async function partAndMerge(seed, rhythms) {
  const [random, clock] = [seededRandom(seed), createTestClock()];
  const [a, b] = [0, 1].map(() => new RandomUser(quietCore({ clock }), random, rhythms));
  await storeNote(a.core, 'Ideas');
  await a.live(random.between(1, 10));
  await restore(b.core, await backupOf(a.core), 'replace');
  b.log = [...a.log];
  for (let turns = random.between(5, 40); turns > 0; turns--) await random.pick([a, b]).live(1);

  const [fromA, onA] = [await backupOf(a.core), await everythingIn(a.core)];
  const intoA = await mergeTwice(a.core, await backupOf(b.core), await everythingIn(b.core));
  const intoB = await mergeTwice(b.core, fromA, onA);
  expect(intoB).toEqual(intoA);
  return { logs: [a.log, b.log], ticks: intoA.ticks };
}

test.each(SEEDS)(
  'the last tick or untick of each dose, day, week, month or year holds (seed %i)',
  async (seed) => {
    const rhythms = new Map();
    const { logs, ticks } = await partAndMerge(seed, rhythms);

    const occurrenceOf = ({ seriesId, slot }) =>
      `${seriesId} ${rhythms.get(seriesId)?.nameOf(slot)}`;
    /** What a phone deleted forever, it no longer has a say in. */
    function lastWords(log) {
      const words = new Map();
      for (const deed of log) {
        if (deed.kind === 'erase') words.delete(occurrenceOf(deed));
        else if (deed.kind !== 'erase series') words.set(occurrenceOf(deed), deed);
        else {
          for (const [key, { seriesId, kind }] of words) {
            if (seriesId === deed.seriesId && kind === 'untick') words.delete(key);
          }
        }
      }
      return [...words.values()];
    }
    const inOrder = logs.flatMap(lastWords).sort((x, y) => x.at.localeCompare(y.at));
    const expected = lastWords(inOrder).filter(({ kind }) => kind === 'tick');
    expect(ticks).toEqual(expected.map(({ at }) => at).sort());
  },
);

test.each(SEEDS)(
  'whatever the rules become, no tick is doubled or lost (seed %i)',
  async (seed) => {
    const { logs, ticks } = await partAndMerge(`any ${seed}`, null);
    const deeds = [...new Set(logs.flat())].sort((x, y) => y.at.localeCompare(x.at));
    const made = deeds.filter(({ kind }) => kind === 'tick').map(({ at }) => at);
    expect(ticks).toEqual(made.filter((at) => ticks.includes(at)).sort());

    // Going back in time: each tick that is gone needs a later deed of its own to answer for it.
    const answers = new Map();
    for (const { kind, seriesId, at } of deeds.filter((deed) => deed.slot)) {
      const spare = (answers.get(seriesId) ?? 0) - Number(kind === 'tick' && !ticks.includes(at));
      expect(spare).toBeGreaterThanOrEqual(0);
      answers.set(seriesId, spare + 1);
    }
  },
);
