/** Long work that stops for a moment at each `yield`, and may say how far it is, from 0 to 1. */
export type Steps<Result = void> = Generator<number | void, Result, void>;

/** Is called between steps and waited for, so the screen can be drawn. Throwing ends the work. */
export type Progress = (fraction: number | void) => void | Promise<void>;

const ITEMS_PER_STEP = 200;
const CHARACTERS_PER_STEP = 128 * 1024;

export async function stepThrough<Result>(
  steps: Steps<Result>,
  progress?: Progress,
): Promise<Result> {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    const pause = progress?.(value);
    if (pause) await pause;
  }
}

export function* forEach<Item>(items: Iterable<Item>, work: (item: Item) => unknown): Steps {
  let count = 0;
  for (const item of items) {
    work(item);
    if (++count % ITEMS_PER_STEP === 0) yield;
  }
}

export function* map<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEach(items, (item) => results.push(convert(item, results.length)));
  return results;
}

export function* filter<Item>(
  items: Iterable<Item>,
  keeps: (item: Item) => boolean,
): Steps<Item[]> {
  const kept: Item[] = [];
  yield* forEach(items, (item) => keeps(item) && kept.push(item));
  return kept;
}

/** Of items with the same key, the last stays. */
export function* keyed<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Steps<Map<string, Item>> {
  const byKey = new Map<string, Item>();
  yield* forEach(items, (item) => byKey.set(keyOf(item), item));
  return byKey;
}

/** Runs of items whose sizes add up to `most` or less. A larger item has a run to itself. */
export function* runsOf<Item>(
  items: Item[],
  sizeOf: (item: Item) => number,
  most: number,
): Generator<Item[]> {
  let run: Item[] = [];
  let total = 0;
  for (const item of items) {
    const size = sizeOf(item);
    if (run.length > 0 && total + size > most) {
      yield run;
      [run, total] = [[], 0];
    }
    run.push(item);
    total += size;
  }
  if (run.length > 0) yield run;
}

/** `index`, or the one before if a cut there could split a surrogate pair or a CRLF. */
export const safeCut = (text: string, index: number): number =>
  index < text.length && /[\r\ud800-\udbff]/.test(text[index - 1]!) ? index - 1 : index;

export function* piecesOf(text: string, length: number): Generator<string> {
  for (let start = 0, end; start < text.length; start = end) {
    end = safeCut(text, start + length);
    yield text.slice(start, end);
  }
}

/** For a `convert` that works on each character by itself. */
export function* mapText(text: string, convert: (piece: string) => string): Steps<string> {
  const converted: string[] = [];
  for (const piece of piecesOf(text, CHARACTERS_PER_STEP)) {
    if (converted.push(convert(piece)) > 1) yield;
  }
  return converted.join('');
}
