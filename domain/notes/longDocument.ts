import { runsOf } from '@/domain/steps';
import type { Steps } from '@/domain/steps';
import { plainText, textSeparator } from './document';
import type { NoteDocument, NoteNode } from './document';
import type { NoteWithText } from './note';

const NODES_PER_STEP = 2000;

/** How many nodes there are, counted only until that is too many for a step. */
function sizeOf(node: NoteNode): number {
  const content = node.content ?? [];
  let size = 1;
  for (let at = 0; at < content.length && size <= NODES_PER_STEP; at++)
    size += sizeOf(content[at]!);
  return size;
}

interface Notation {
  /** Writes some of a node's children. */
  part(node: NoteNode, children: NoteNode[]): string;
  whole(node: NoteNode, parts: string[]): string;
}

const AS_TEXT: Notation = {
  part: ({ type }, content) => plainText({ type, content }),
  whole: (node, parts) => parts.join(textSeparator(node)),
};

const AS_JSON: Notation = {
  part: (_, children) => JSON.stringify(children).slice(1, -1),
  whole: ({ content: _, ...fields }, parts) =>
    `${JSON.stringify(fields).slice(0, -1)},"content":[${parts.join()}]}`,
};

function* write(node: NoteNode, notation: Notation): Steps<string> {
  const parts: string[] = [];
  for (const run of runsOf(node.content ?? [], sizeOf, NODES_PER_STEP)) {
    const isLong = sizeOf(run[0]!) > NODES_PER_STEP;
    parts.push(isLong ? yield* write(run[0]!, notation) : notation.part(node, run));
    yield;
  }
  return notation.whole(node, parts);
}

/** `plainText`, for a document of any length. */
export const textOf = (document: NoteNode): Steps<string> => write(document, AS_TEXT);

export function* contentOf(
  document: NoteDocument,
): Steps<Pick<NoteWithText, 'contentJson' | 'text'>> {
  return { text: yield* textOf(document), contentJson: yield* write(document, AS_JSON) };
}
