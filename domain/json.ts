import { JSONParser } from '@streamparser/json';
import { piecesOf } from './steps';
import type { Steps } from './steps';

/** The engine's own parser is many times faster, and reads this much within one step. */
const AT_ONCE_LENGTH = 1024 * 1024;

export const JSON_PER_STEP = 32 * 1024;

/** A parser that takes JSON in pieces, and tells `onValue` of the values at `paths`. */
export function createJsonParser(paths: string[]): JSONParser {
  // With partial tokens it joins a long string as it goes, and not all at the end.
  const parser = new JSONParser({ paths, emitPartialTokens: true });
  // It decodes text a run at a time, and its own decoder would drop a U+FEFF at the start of each
  // run as a byte order mark. It has no option for this; the round-trip test holds it.
  parser['tokenizer'].bufferedString.decoder = new TextDecoder('utf-8', {
    fatal: true,
    ignoreBOM: true,
  });
  return parser;
}

export function* parseJson(json: string): Steps<unknown> {
  if (json.length <= AT_ONCE_LENGTH) return JSON.parse(json);
  const parser = createJsonParser(['$']);
  let whole: unknown;
  parser.onValue = ({ value }) => (whole = value);
  for (const piece of piecesOf(json, JSON_PER_STEP)) {
    parser.write(piece);
    yield;
  }
  if (!parser.isEnded) parser.end();
  return whole;
}
