import { PIECE_BYTES } from '@/domain/ports/fileStore';
import type { Steps } from '@/domain/steps';

/** The text without its byte-order mark, or null if the bytes are not UTF-8 text. */
export function* decodeText(bytes: Uint8Array): Steps<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  try {
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      const end = start + PIECE_BYTES;
      pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      yield;
    }
  } catch {
    return null;
  }
  const text = pieces.join('');
  // UTF-16 and many binary files are valid UTF-8 that is full of NULs.
  return text.includes('\0') ? null : text;
}

export function* joinPieces(pieces: Uint8Array[]): Steps<Uint8Array> {
  const whole = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
    yield;
  }
  return whole;
}
