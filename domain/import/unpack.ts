import JSZip from 'jszip';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import { joinPieces } from './bytes';
import type { ZipEntry } from './zipDirectory';

/** jszip documents this method, but its types leave it out. */
interface PackedFile extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

export interface Unpacked {
  /** How much came out, whatever the outcome. */
  sizeBytes: number;
  content: Uint8Array[] | 'tooLarge' | 'damaged';
}

async function open(entry: ZipEntry): Promise<PackedFile | undefined> {
  const { files } = await JSZip.loadAsync(await stepThrough(joinPieces(entry.cutOut())));
  return Object.values(files)[0] as PackedFile | undefined;
}

/** Stops past `maxBytes`, since a few bytes of a zip can unpack to any size, whatever it says. */
export async function unpack(
  entry: ZipEntry,
  maxBytes: number,
  progress: Progress,
): Promise<Unpacked> {
  if (entry.sizeBytes > maxBytes) return { sizeBytes: 0, content: 'tooLarge' };
  const file = await open(entry).catch(() => undefined);
  if (!file) return { sizeBytes: 0, content: 'damaged' };

  return new Promise((resolve, reject) => {
    const stream = file.internalStream('uint8array');
    const pieces: Uint8Array[] = [];
    let sizeBytes = 0;

    async function take(piece: Uint8Array): Promise<void> {
      sizeBytes += piece.length;
      if (sizeBytes > maxBytes) {
        stream.pause();
        return resolve({ sizeBytes, content: 'tooLarge' });
      }
      pieces.push(piece);
      const pause = progress();
      if (!pause) return;
      stream.pause();
      await pause;
      if (sizeBytes <= maxBytes) stream.resume();
    }

    stream
      .on('data', (piece) => void take(piece).catch(reject))
      .on('error', () => resolve({ sizeBytes, content: 'damaged' }))
      .on('end', () => resolve({ sizeBytes, content: pieces }))
      .resume();
  });
}
