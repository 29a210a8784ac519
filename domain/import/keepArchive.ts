import { KEEP_MAX_BYTES, KEEP_MAX_NOTES, NOTE_MAX_BYTES } from '@/constants/limits';
import { Refusal } from '@/domain/errors';
import { stepThrough } from '@/domain/steps';
import type { Progress, Steps } from '@/domain/steps';
import { inMegabytes, inThousands, OVER_NOTE_LIMIT } from './contents';
import type { ImportContents } from './contents';
import { decodeText, joinPieces } from './bytes';
import { isKeepJson, readKeepNote } from './keepNote';
import { unpack } from './unpack';
import type { Unpacked } from './unpack';
import { zipEntries } from './zipDirectory';
import type { ZipEntry } from './zipDirectory';

/** macOS adds a `._` twin of each file when it zips a folder again. */
const JSON_FILE = /(?:^|\/)(?!\._)[^/]*\.json$/i;

function* jsonIn({ content }: Unpacked): Steps<{ json: unknown } | { fault: string }> {
  if (content === 'tooLarge') return { fault: OVER_NOTE_LIMIT };
  if (content === 'damaged') return { fault: 'is damaged' };
  const text = yield* decodeText(yield* joinPieces(content));
  if (text === null) return { fault: 'is not UTF-8 text' };
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { fault: 'is not valid JSON' };
  }
}

async function jsonEntries(bytes: Uint8Array, progress: Progress): Promise<ZipEntry[]> {
  const entries = await stepThrough(zipEntries(bytes, JSON_FILE), progress).catch(() => {
    throw new Refusal(
      'This file is not a zip archive, or it is cut short or has a password. ' +
        'Pick the zip file just as Google Takeout made it.',
    );
  });
  if (entries.length > KEEP_MAX_NOTES) {
    throw new Refusal(`This archive is over the limit of ${inThousands(KEEP_MAX_NOTES)} notes.`);
  }
  return entries;
}

export async function readKeepArchive(
  bytes: Uint8Array,
  progress: Progress,
): Promise<ImportContents> {
  const entries = await jsonEntries(bytes, progress);
  const notes: ImportContents['notes'] = [];
  const problems: { folder: string; problem: string }[] = [];
  const keepFolders = new Set<string>();
  let unpackedBytes = 0;

  for (const [index, entry] of entries.entries()) {
    await progress(index / entries.length);
    const unpacked = await unpack(entry, NOTE_MAX_BYTES, progress);
    unpackedBytes += unpacked.sizeBytes;
    if (unpackedBytes > KEEP_MAX_BYTES) {
      throw new Refusal(
        `Unpacked, this archive is over the limit of ${inMegabytes(KEEP_MAX_BYTES)}.`,
      );
    }
    const read = await stepThrough(jsonIn(unpacked), progress);
    const folder = entry.name.slice(0, entry.name.lastIndexOf('/') + 1);
    const fileName = entry.name.slice(folder.length);
    if ('json' in read && isKeepJson(read.json)) {
      const { note, problems: found } = await stepThrough(
        readKeepNote(read.json, fileName),
        progress,
      );
      keepFolders.add(folder);
      if (note) notes.push(note);
      for (const problem of found) problems.push({ folder, problem });
    } else {
      const fault = 'fault' in read ? read.fault : 'is not a Keep note';
      problems.push({ folder, problem: `${fileName}: skipped, because it ${fault}.` });
    }
  }

  if (keepFolders.size === 0) {
    const cause = problems[0]?.problem ?? 'In Google Takeout, select Keep and export again.';
    throw new Refusal(`This archive has no Keep notes in it. ${cause}`);
  }
  // Files outside the notes' folder belong to Google's other products.
  const aboutNotes = problems.filter(({ folder }) => keepFolders.has(folder));
  return { tasks: [], notes, problems: aboutNotes.map(({ problem }) => problem) };
}
