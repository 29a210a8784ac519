import { newStoredName } from '@/domain/attachments/files';
import type { FileWriter } from '@/domain/ports/fileStore';
import type { Core } from '@/services/core';
import { releaseFiles } from './releaseFiles';

/** Files that this run of the app has made. Whoever made one records it or releases it. */
const madeThisRun = new WeakMap<Core, Set<string>>();

/** New files that no record uses yet, written one at a time. */
export interface Staging {
  /** Ends the file before it, if any, and gives the new one's name. */
  begin(): Promise<{ name: string; writer: FileWriter }>;
  /** Completes the file that was begun last. */
  end(): Promise<void>;
  /** Removes the files that were not recorded. Never fails. */
  release(): Promise<void>;
}

export function createStaging(core: Core): Staging {
  const made = madeThisRun.get(core) ?? new Set();
  madeThisRun.set(core, made);
  const names: string[] = [];
  let writer: FileWriter | undefined;

  async function end(): Promise<void> {
    const open = writer;
    writer = undefined;
    await open?.close();
  }

  return {
    async begin() {
      await end();
      const name = newStoredName();
      made.add(name);
      names.push(name);
      writer = await core.files.create(name);
      return { name, writer };
    },
    end,
    async release() {
      await end().catch(() => undefined);
      await releaseFiles(core, names);
    },
  };
}

/**
 * Removes what a kill or a failure left behind, except for the `spared` files. Safe while an edit
 * or a restore is under way.
 */
export async function sweepStrayFiles(core: Core, spared: string[] = []): Promise<void> {
  const names = await core.files.list().catch(() => []);
  await releaseFiles(
    core,
    names.filter((name) => !madeThisRun.get(core)?.has(name) && !spared.includes(name)),
  );
}
