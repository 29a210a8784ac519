import { joinPieces } from '@/domain/import/bytes';
import { requireKind, requireSize } from '@/domain/import/formats';
import type { ImportFormat } from '@/domain/import/formats';
import type { ImportSource } from '@/domain/import/readContents';
import type { PickedFile } from '@/domain/ports/filePicker';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';

/** Brings a picked file into memory, unless it is of the wrong kind or too large. */
export async function loadSource(
  format: ImportFormat,
  file: PickedFile,
  progress?: Progress,
): Promise<ImportSource> {
  try {
    requireKind(format, file.name);
    requireSize(format, file.sizeBytes ?? 0);
    const pieces: Uint8Array[] = [];
    let sizeBytes = 0;
    await file.read((piece) => {
      requireSize(format, (sizeBytes += piece.length));
      pieces.push(piece);
      return progress?.();
    });
    return { format, fileName: file.name, bytes: await stepThrough(joinPieces(pieces), progress) };
  } finally {
    await file.discard();
  }
}
