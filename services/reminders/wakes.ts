import { readDeviceState, writeDeviceState } from '@/data/preferences';
import { DAY_MS, MINUTE_MS } from '@/domain/time/localDate';
import type { Ports } from '@/services/core';

type WakePorts = Pick<Ports, 'db' | 'clock' | 'scheduler'>;

/** Android deletes a wake whose time has passed, as it can have after a slow sync. */
export const wakeAt = ({ clock, scheduler }: WakePorts, epochMs: number): Promise<void> =>
  scheduler.wakeAt(
    epochMs === Infinity ? null : Math.max(epochMs, clock.now().epochMs + MINUTE_MS / 2),
  );

export const wakeIn = (ports: WakePorts, ms: number): Promise<void> =>
  wakeAt(ports, ports.clock.now().epochMs + ms);

/** A background start that always dies would otherwise wake the phone every minute. */
export async function noteBackgroundStart(ports: WakePorts): Promise<void> {
  const { unfinishedStarts } = await readDeviceState(ports.db);
  await writeDeviceState(ports.db, { unfinishedStarts: unfinishedStarts + 1 });
  if (unfinishedStarts > 1)
    await wakeIn(ports, Math.min(2 ** unfinishedStarts * MINUTE_MS, DAY_MS));
}

export const noteBackgroundFinish = ({ db }: WakePorts): Promise<void> =>
  writeDeviceState(db, { unfinishedStarts: 0 });
