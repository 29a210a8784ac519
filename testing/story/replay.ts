import { isUnsettled } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import { epochMsAt, wallClockAt } from '@/domain/time/moment';
import type { Core } from '@/services/core';
import type { TaskChange } from '@/services/tasks/acting';
import { completeTask, reopenTask, skipTask } from '@/services/tasks/completion';
import { FakePhone } from '@/testing/phone/FakePhone';
import type { Ring } from '@/testing/phone/FakePhone';
import { InstalledApp } from '@/testing/phone/InstalledApp';
import { dueWords, isAbout } from '@/testing/phone/ringText';
import { findShown, historyRows, moveTask, openRows, typePhrase } from './screens';
import { readStep, readStory } from './story';
import type { Step, Story } from './story';

class Replay {
  private phone: FakePhone;
  private rings: (Ring & { localTime: string })[] = [];
  private seriesIds: string[] = [];
  readonly app: InstalledApp;

  constructor({ platform, zone, now }: Story) {
    this.phone = new FakePhone(platform, epochMsAt(now, zone), zone);
    this.app = new InstalledApp(this.phone);
  }

  async take(step: Step) {
    if ('type' in step) return this.type(step);
    if ('at' in step) return this.waitUntil(step.at);
    if ('close' in step) return this.app.kill();
    if ('fly' in step) return this.fly(step.fly);
    if ('tick' in step) return this.touch(step.tick, step.due, completeTask);
    if ('skip' in step) return this.touch(step.skip, step.due, skipTask);
    if ('press' in step) return this.press(step);
    if ('untick' in step)
      return this.touch(step.untick, step.due, reopenTask, (task) => !isUnsettled(task));
    return this.touch(step.move, step.due, (core, id) => moveTask(core, id, step.to, step.onward));
  }

  outcome = () =>
    this.onScreen(async (core) => ({
      rings: this.rings.map(({ localTime, title }) => `${localTime} ${title}`),
      open: await openRows(core),
      history: await historyRows(core, this.seriesIds),
    }));

  private async onScreen<Result>(action: (core: Core) => Promise<Result>) {
    const { app } = this;
    if (!app.isInFront) await app.open();
    const result = action(app.start());
    await app.finish(result);
    return result;
  }

  /** In front, the app syncs after each ring and when the zone changes. */
  private async syncIfInFront() {
    if (this.app.isInFront) await this.onScreen((core) => core.reminders.sync());
  }

  private async type(step: Step<'type'>) {
    this.seriesIds.push((await this.onScreen((core) => typePhrase(core, step))).seriesId);
  }

  private async waitUntil(localTime: string) {
    const { phone } = this;
    const clockAt = (epochMs: number) => wallClockAt(epochMs, phone.zone);
    const end = epochMsAt(localTime, phone.zone);
    if (end < phone.epochMs) throw new Error(`It is already ${clockAt(phone.epochMs)}.`);
    do {
      const rings = await phone.passTimeTo(Math.min(end, phone.nextRingAt()));
      this.rings.push(...rings.map((ring) => ({ ...ring, localTime: clockAt(ring.at) })));
      if (rings.length > 0) await this.syncIfInFront();
    } while (phone.epochMs < end);
  }

  private async fly(zone: string) {
    await this.phone.flyTo(zone);
    return this.syncIfInFront();
  }

  private touch(
    title: string,
    due: string | null,
    action: (core: Core, id: string) => Promise<TaskChange | null>,
    isMeant: (task: Task) => boolean = isUnsettled,
  ) {
    return this.onScreen(async (core) => {
      const shown = await findShown(core, title, due);
      const task = shown.find(isMeant) ?? shown[0];
      if (!task) throw new Error(`No task "${title}" is ${due ? `due ${due}` : 'undated'}.`);
      if (!(await action(core, task.id)))
        throw new Error(`That changed nothing: "${title}" is ${task.status}.`);
    });
  }

  private press({ press: button, on: title, due }: Step<'press'>) {
    const ring = this.rings
      .filter((each) => each.title === title && isAbout(each, each.localTime, due))
      .at(-1);
    if (!ring) throw new Error(`No notification has said "${title}", "${dueWords(due)}".`);
    return this.app.press(ring, button);
  }
}

/** Runs a story on a fresh install. A step that cannot be carried out is refused by its number. */
export async function replayStory(input: unknown) {
  const story = readStory(input);
  const replay = new Replay(story);
  try {
    await replay.app.open();
    for (const [index, step] of story.steps.entries()) {
      try {
        await replay.take(readStep(step));
      } catch (cause) {
        const { message } = cause as Error;
        throw new Error(`Step ${index + 1}, ${JSON.stringify(step)}: ${message}`, { cause });
      }
    }
    return await replay.outcome();
  } finally {
    await replay.app.driver.close();
  }
}
