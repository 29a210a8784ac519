import JSZip from 'jszip';
import { KEEP_MAX_BYTES, KEEP_MAX_NOTES, NOTE_MAX_BYTES } from '@/constants/limits';
import { Refusal } from '@/domain/errors';
import { inMegabytes, inThousands, OVER_NOTE_LIMIT } from './contents';
import type { ImportContents, Progress } from './contents';
import { decodeText, joinPieces } from './bytes';
import { isKeepJson, readKeepNote } from './keepNote';

/** macOS adds a `._` twin of each file when it zips a folder again. */
const JSON_FILE = /(?:^|\/)(?!\._)[^/]*\.json$/i;

/** jszip documents this method, but its types leave it out. */
interface Entry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Stops at the limit for one note, since a few bytes of a zip can unpack to any size. */
function unpack(
  entry: Entry,
  count: (bytes: number) => void,
): Promise<Uint8Array | 'tooLarge' | 'damaged'> {
  return new Promise((resolve) => {
    const pieces: Uint8Array[] = [];
    let size = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (piece) => {
        count(piece.length);
        size += piece.length;
        if (size <= NOTE_MAX_BYTES) pieces.push(piece);
        else {
          stream.pause();
          resolve('tooLarge');
        }
      })
      .on('error', () => resolve('damaged'))
      .on('end', () => resolve(joinPieces(pieces)))
      .resume();
  });
}

function parseJson(
  bytes: Uint8Array | 'tooLarge' | 'damaged',
): { json: unknown } | { fault: string } {
  if (bytes === 'tooLarge') return { fault: OVER_NOTE_LIMIT };
  if (bytes === 'damaged') return { fault: 'is damaged' };
  const text = decodeText(bytes);
  if (text === null) return { fault: 'is not UTF-8 text' };
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { fault: 'is not valid JSON' };
  }
}

async function jsonEntries(bytes: Uint8Array): Promise<Entry[]> {
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new Refusal(
      'This file is not a zip archive, or it is cut short or has a password. ' +
        'Pick the zip file just as Google Takeout made it.',
    );
  });
  const entries = zip.file(JSON_FILE) as Entry[];
  if (entries.length > KEEP_MAX_NOTES) {
    throw new Refusal(`This archive is over the limit of ${inThousands(KEEP_MAX_NOTES)} notes.`);
  }
  return entries;
}

export async function readKeepArchive(
  bytes: Uint8Array,
  progress: Progress,
): Promise<ImportContents> {
  const entries = await jsonEntries(bytes);
  const notes: ImportContents['notes'] = [];
  const problems: { folder: string; problem: string }[] = [];
  const keepFolders = new Set<string>();
  let unpackedBytes = 0;

  for (const [index, entry] of entries.entries()) {
    await progress(index / entries.length);
    const read = parseJson(await unpack(entry, (count) => (unpackedBytes += count)));
    if (unpackedBytes > KEEP_MAX_BYTES) {
      throw new Refusal(
        `Unpacked, this archive is over the limit of ${inMegabytes(KEEP_MAX_BYTES)}.`,
      );
    }
    const folder = entry.name.slice(0, entry.name.lastIndexOf('/') + 1);
    const fileName = entry.name.slice(folder.length);
    if ('json' in read && isKeepJson(read.json)) {
      const { note, problems: found } = readKeepNote(read.json, fileName);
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
