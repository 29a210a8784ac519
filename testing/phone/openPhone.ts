import { epochMsAt, momentAt, wallClockAt } from '@/domain/time/moment';
import { loadAwayReminders, loadTaskList } from '@/services/tasks/lists';
import { add, repeating } from '@/testing/sampleTasks';
import { FakePhone } from './FakePhone';
import { InstalledApp } from './InstalledApp';

export const PLATFORMS = ['ios', 'android'] as const;

export const TABLETS = { title: 'Tablets', ...repeating('daily', '2027-01-05'), dueTime: '08:00' };
/** No trigger can repeat it. */
export const ALTERNATE_DAYS = {
  ...TABLETS,
  ...repeating('daily', '2027-01-05', { interval: 2 }),
};
export const DENTIST = { title: 'Dentist', dueDate: '2027-01-05', dueTime: '08:00' };

/** A phone with the app in front, on Monday 4 January 2027 at 10:00 in London. */
export async function openPhone(platform: 'ios' | 'android', settings: Partial<FakePhone> = {}) {
  const phone = new FakePhone(platform, Date.UTC(2027, 0, 4, 10), 'Europe/London');
  const app = new InstalledApp(Object.assign(phone, settings));
  await app.open();
  const until = (wallClock: string) => phone.passTimeTo(epochMsAt(wallClock, phone.zone));
  // Reads the database whether or not the app has a process.
  const onlooker = {
    db: { read: (work) => work(app.driver) },
    clock: { now: () => momentAt(phone.epochMs, phone.zone) },
  } as never;
  return {
    phone,
    app,
    /** Lets time run on to a local time, and returns the rings. */
    until,
    /** The same, as the local day and time of each ring: "05 08:00". */
    ringsUntil: async (wallClock: string) =>
      (await until(wallClock)).map(({ at }) =>
        wallClockAt(at, phone.zone).slice(8).replace('T', ' '),
      ),
    async add(fields) {
      const adding = add(app.core, fields);
      await app.finish(adding);
      return adding;
    },
    /** Waits for a service and for the sync that it starts. */
    async run(service, ...args) {
      const running = service(app.core, ...args);
      await app.finish(running);
      return running;
    },
    datesOf: async (status: 'open' | 'done') =>
      (await loadTaskList(onlooker, { filter: status, sort: 'due', limit: 100 }))
        .map((task) => task.dueDate)
        .sort(),
    cameDue: async () => (await loadAwayReminders(onlooker)).map((task) => task.title),
  };
}
