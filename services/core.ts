import type { Clock } from '@/domain/ports/clock';
import type { Database, Sql } from '@/domain/ports/database';
import type { FileStore } from '@/domain/ports/fileStore';
import type { LogFile } from '@/domain/ports/logFile';
import type { ReminderScheduler } from '@/domain/ports/reminderScheduler';
import type { Moment } from '@/domain/time/moment';
import { createChanges } from './changes';
import type { Changes, Topic } from './changes';
import { createFailures } from './failures';
import type { Failures } from './failures';
import { createReminderSync } from './reminders/reminderSync';
import type { ReminderSync } from './reminders/reminderSync';

export interface Ports {
  db: Database;
  clock: Clock;
  scheduler: ReminderScheduler;
  files: FileStore;
  logFile: LogFile;
  /** Resolves once the screen has had the thread. */
  nextTurn: () => Promise<void>;
}

/** What services take as their first argument. */
export interface Core extends Ports {
  changes: Changes;
  failures: Failures;
  reminders: ReminderSync;
}

export function createCore(ports: Ports): Core {
  const failures = createFailures(ports.logFile, ports.clock);
  const parts = { ...ports, changes: createChanges(), failures };
  return { ...parts, reminders: createReminderSync(parts) };
}

type Work<Result> = (tx: Sql, now: Moment) => Promise<Result>;

/** One transaction, then the announcement. For a change that cannot alter an alarm. */
export async function store<Result>(
  core: Core,
  topics: Topic[],
  work: Work<Result>,
): Promise<Result> {
  const result = await core.db.transaction((tx) => work(tx, core.clock.now()));
  core.changes.announce(...topics);
  return result;
}

/** `store`, then one reminder sync that nobody waits for. */
export async function commit<Result>(
  core: Core,
  topics: Topic[],
  work: Work<Result>,
): Promise<Result> {
  const result = await store(core, topics, work);
  void core.reminders.sync();
  return result;
}

/** Reads with nothing changing between the queries. */
export const query = <Result>(
  { db, clock }: Pick<Ports, 'db' | 'clock'>,
  work: Work<Result>,
): Promise<Result> => db.read((sql) => work(sql, clock.now()));
