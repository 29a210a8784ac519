import type { PhraseContext } from './facts';
import { isBetweenWords, plainly, tokensOf } from './tokens';
import type { Token } from './tokens';

/** Undefined when the words are not of its kind. It may leave the cursor anywhere then. */
export type Reader<Value> = (cursor: Cursor) => Value | undefined;

/** What was read, if it passes a test, which may read on. */
export const keptIf = <Value>(
  value: Value | undefined,
  test: (value: Value) => unknown,
): Value | undefined => (value !== undefined && test(value) ? value : undefined);

/** Wordings by their first token, the longest first. */
export type Table<Value> = Map<string, { rest: string[]; value: Value }[]>;

/** A key lists wordings between `|`, and the tokens of each between spaces. */
export function tableOf<Value>(meanings: Record<string, Value>): Table<Value> {
  const table: Table<Value> = new Map();
  for (const [wordings, value] of Object.entries(meanings)) {
    for (const wording of wordings.split('|')) {
      const [first = '', ...rest] = wording.split(' ');
      const entries = [...(table.get(first) ?? []), { rest, value }];
      entries.sort((a, b) => b.rest.length - a.rest.length);
      table.set(first, entries);
    }
  }
  return table;
}

/** Looked up in place, since `take` runs thousands of times for a phrase. */
const choices = new Map<string, Table<true>>();

const NOTHING: Token = { text: '', start: 0, end: 0, kind: 'break', isGlued: false };

/** A place in a phrase, which readers move forward. */
export class Cursor {
  readonly text: string;
  readonly tokens: Token[];
  at = 0;

  constructor(
    readonly phrase: string,
    readonly context: PhraseContext,
  ) {
    this.text = plainly(phrase);
    this.tokens = tokensOf(this.text);
  }

  peek(offset = 0): Token {
    return this.tokens[this.at + offset] ?? NOTHING;
  }

  get isBetweenWords(): boolean {
    return isBetweenWords(this.tokens, this.at);
  }

  pick<Value>(table: Table<Value>): Value | undefined {
    const entries = table.get((this.tokens[this.at] ?? NOTHING).text);
    if (!entries) return undefined;
    for (let index = 0; index < entries.length; index++) {
      const { rest, value } = entries[index]!;
      let matched = 0;
      while (matched < rest.length && this.peek(matched + 1).text === rest[matched]) matched++;
      if (matched < rest.length) continue;
      this.at += matched + 1;
      return value;
    }
    return undefined;
  }

  take(wordings: string): boolean {
    let table = choices.get(wordings);
    if (!table) choices.set(wordings, (table = tableOf({ [wordings]: true })));
    return table.has((this.tokens[this.at] ?? NOTHING).text) && this.pick(table) === true;
  }

  /** Only with no space before it: the "th" of "5th". */
  takeGlued(wordings: string): boolean {
    return this.peek().isGlued && this.take(wordings);
  }

  sees(wordings: string): boolean {
    const { at } = this;
    const isThere = this.take(wordings);
    this.at = at;
    return isThere;
  }

  /** Goes back if nothing is read. */
  attempt<Value>(read: Reader<Value>): Value | undefined {
    const { at } = this;
    const value = read(this);
    if (value === undefined) this.at = at;
    return value;
  }

  /** Reads what follows `lead`, or nothing at all. */
  after<Value>(lead: string, read: Reader<Value>): Value | undefined {
    const { at } = this;
    const value = this.take(lead) ? read(this) : undefined;
    if (value === undefined) this.at = at;
    return value;
  }

  /** Reads what follows `lead`, which may be left out. */
  past<Value>(lead: string, read: Reader<Value>): Value | undefined {
    return this.after(lead, read) ?? this.attempt(read);
  }

  /** Of the readers that end with a word or at a dash, the one that gets furthest, or else the first. */
  longest<Value>(readers: Reader<Value>[]): Value | undefined {
    const { at } = this;
    let best: Value | undefined;
    let end = at;
    for (let index = 0; index < readers.length; index++) {
      const value = readers[index]!(this);
      if (value !== undefined && this.at > end && (this.isBetweenWords || this.sees('-'))) {
        best = value;
        end = this.at;
      }
      this.at = at;
    }
    this.at = end;
    return best;
  }

  /** One or more. `readNext` reads a later one together with whatever sets it off. */
  list<Value>(read: Reader<Value>, readNext: Reader<Value>): Value[] | undefined {
    let value = this.attempt(read);
    if (value === undefined) return undefined;
    const values: Value[] = [];
    for (; value !== undefined; value = this.attempt(readNext)) values.push(value);
    return values;
  }
}
