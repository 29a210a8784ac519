import { listNotes } from '@/data/notes';
import { Refusal } from '@/domain/errors';
import { documentFromText } from '@/domain/notes/document';
import { TYPEFACES } from '@/domain/notes/note';
import { newDraft } from '@/domain/tasks/draft';
import { withDate, withTime } from '@/domain/tasks/scheduleEdits';
import { TASK_COLORS } from '@/domain/tasks/task';
import { addDays } from '@/domain/time/localDate';
import { releaseFiles } from '@/services/attachments/releaseFiles';
import { deleteForever, restoreFromBin } from '@/services/bin';
import { binNote } from '@/services/notes/binning';
import { changeSettings } from '@/services/settings';
import { undoChange } from '@/services/tasks/acting';
import { deleteSeriesOf, deleteTask } from '@/services/tasks/binning';
import { completeTask, reopenTask, skipTask } from '@/services/tasks/completion';
import { loadHistory } from '@/services/tasks/lists';
import { storeNote } from '@/testing/notes';
import { addTaskWithFiles } from '@/testing/records';
import { snooze } from './actions';
import {
  attaching,
  binOf,
  edit,
  editNote,
  repeatingBy,
  tasksIn,
  tasksOn,
  withRuleParts,
} from './phones';
import { anyCourse, anyCycle, anyMonthDay, anyPattern, anyTimes } from './randomRules';
import { RHYTHMS } from './rhythms';

const WORDS = ['rent', 'é請求書', '🧾', '"\\', '\n\t', '\uFEFF', '\u2028', "'); --", '"]}'];
const TIMES = ['08:00', '09:00', '20:00', '23:30', null];
const REMINDERS = [[], [0], [1440], [0, 30, 60, 1440, 10_080]];
const ANY_RULE = { pattern: anyPattern };

export interface Deed {
  kind: 'tick' | 'untick' | 'erase' | 'erase series';
  seriesId: string;
  slot?: string;
  at: string;
}

/**
 * Does what a user might, through the real services, and logs each tick. With `rhythms`, a map that it
 * fills with one of `RHYTHMS` for each series, every change of rule keeps within that family.
 */
export class RandomUser {
  log: Deed[] = [];

  constructor(
    readonly core,
    private random,
    private rhythms: Map<string, object | null> | null = null,
  ) {}

  async live(steps: number) {
    const { core, random } = this;
    for (let step = 0; step < steps; step++) {
      core.clock.epochMs += random.between(1, random.pick([5, 600, 3000])) * 60_000;
      const task = await this.lookAtTask();
      const actions = task ? [...this.actionsOn(task), ...this.otherActions()] : [() => this.add()];
      try {
        await random.pick(actions)();
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        await releaseFiles(core, await core.files.list());
      }
    }
  }

  private text = () => `x${this.random.pick(WORDS)}${this.random.between(0, 2 ** 30)}`;

  private dayNear = () => addDays(this.core.clock.now().date, this.random.between(-3, 9));

  private note(kind: Deed['kind'], { seriesId, slot }: Pick<Deed, 'seriesId' | 'slot'>) {
    this.log.push({ kind, seriesId, slot, at: new Date(this.core.clock.epochMs).toISOString() });
  }

  /** One from the list, a History or a day of the Calendar. */
  private async lookAtTask() {
    const { core, random } = this;
    const listed = random.pick(await tasksIn(core, random.pick(['open', 'open', 'all'])));
    if (!listed || random.chance(0.5)) return listed;
    const others = random.chance(0.3)
      ? (await loadHistory(core, listed.seriesId, 10)).tasks
      : await tasksOn(core, this.dayNear());
    return random.pick(others) ?? listed;
  }

  private async add() {
    const { core, random, text, rhythms } = this;
    const rhythm = random.chance(0.85) ? random.pick(rhythms ? RHYTHMS : [ANY_RULE]) : null;
    const dueDate = rhythm || random.chance(0.7) ? this.dayNear() : null;
    const draft = newDraft({ title: text(), dueDate, dueTime: dueDate && random.pick(TIMES) });
    const { seriesId } = await addTaskWithFiles(
      core,
      repeatingBy(core, rhythm?.pattern(random))(draft),
      random.chance(0.5) ? { [text()]: Uint8Array.of(0, 255, 128, 10), [text()]: '' } : {},
    );
    rhythms?.set(seriesId, rhythm);
  }

  private actionsOn(task) {
    const { core, random, text } = this;
    const { id } = task;
    const tick = async () => (await completeTask(core, id)) && this.note('tick', task);
    const untick = async () =>
      (await reopenTask(core, id)) && task.status === 'done' && this.note('untick', task);
    const toggle = task.status === 'done' ? untick : tick;
    const tickAhead = async () => {
      const listed = await tasksIn(core, 'open');
      const next = listed.filter(({ seriesId }) => seriesId === task.seriesId).at(-1);
      // A change of rule carries no tick that is over ten years ahead.
      if (!next || next.dueDate > '2035') return;
      await completeTask(core, next.id);
      this.note('tick', next);
      core.clock.epochMs += 60_000;
      if (random.chance(0.6)) await tickAhead();
    };
    const changeRule = async () => {
      const change = await edit(core, id, random.pick(this.ruleChanges(task)));
      if (change && random.chance(0.1)) await undoChange(core, change);
    };
    const room = 10 - task.attachmentIds.length;
    const newFiles = Array.from({ length: Math.min(room, random.pick([1, 6])) }, text);
    return [
      ...Array(3).fill(toggle),
      ...Array(3).fill(tickAhead),
      ...Array(6).fill(changeRule),
      untick,
      () => skipTask(core, id),
      () => snooze(core, id),
      () => edit(core, id, (draft) => withDate(draft, this.dayNear(), 'once')),
      () => edit(core, id, { title: text() }),
      () => edit(core, id, { body: text(), color: random.pick(TASK_COLORS) }),
      () => edit(core, id, { reminders: random.pick(REMINDERS) }),
      () => edit(core, id, attaching(core, newFiles)),
      () => edit(core, id, (draft) => ({ ...draft, attachments: draft.attachments.slice(1) })),
      () => deleteTask(core, id),
      () => task.repeat && deleteSeriesOf(core, id),
    ];
  }

  private ruleChanges({ seriesId, slot, dueDate, repeat }) {
    const { core, random, rhythms } = this;
    const rhythm = rhythms ? rhythms.get(seriesId) : ANY_RULE;
    const pattern = rhythm?.pattern(random);
    const changing = (parts) => withRuleParts(core, parts);
    const time = random.pick(rhythm?.timesFor?.(slot) ?? TIMES);
    const changes = [
      (draft) => (dueDate ? withTime(draft, time) : draft),
      (draft) => ({ ...draft, repeat: null }),
      changing({ until: random.pick([null, this.dayNear()]), course: null }),
      changing({ course: anyCourse(random) }),
    ];
    if (repeat) changes.push(changes[0]);
    if (rhythms) {
      const varied = (draft) => changing(rhythm.pattern(random, draft.repeat))(draft);
      if (repeat) changes.push(varied, varied, varied);
      else if (rhythm && !rhythm.hasParts && slot.startsWith(dueDate))
        changes.push(repeatingBy(core, { freq: pattern.freq }));
      return changes;
    }
    return [
      ...changes,
      (draft) => withDate(draft, this.dayNear()),
      (draft) => withDate(draft, random.chance(0.6) ? this.dayNear() : null),
      repeatingBy(core, pattern),
      repeatingBy(core, { course: repeat?.course, ...pattern }),
      changing({ times: anyTimes(random) }),
      changing({ interval: random.between(1, 3) }),
      changing({ cycle: anyCycle(random), monthDays: [anyMonthDay(random)] }),
    ];
  }

  private otherActions() {
    const { core, random, text } = this;
    const withOne = (load, act) => async () => {
      const item = random.pick(await load());
      if (item) await act(item);
    };
    const notes = () => listNotes(core.db, 10);
    const bin = () => binOf(core);
    const rarely = [
      () => this.add(),
      () => changeSettings(core, { weekStart: random.between(0, 6), theme: 'dark' }),
      () => storeNote(core, text(), { title: text() }),
      withOne(notes, ({ id }) => binNote(core, id)),
    ];
    return [
      random.pick(rarely),
      withOne(bin, (item) => restoreFromBin(core, item)),
      withOne(bin, (item) => this.deleteForever(item)),
      withOne(notes, ({ id }) => editNote(core, id, { content: documentFromText(text()) })),
      withOne(notes, ({ id, pinned }) =>
        editNote(core, id, { pinned: !pinned, typeface: random.pick(TYPEFACES) }),
      ),
    ];
  }

  private async deleteForever({ id }) {
    await deleteForever(this.core, id);
    const [seriesId, slot] = id.split('_');
    if (slot) this.note('erase', { seriesId, slot });
    if (!slot || !(await loadHistory(this.core, seriesId, 1)))
      this.note('erase series', { seriesId });
  }
}
