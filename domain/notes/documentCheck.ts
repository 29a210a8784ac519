import type { NoteDocument, NoteNode } from './document';

const MAX_DEPTH = 200;
const MARKS = ['bold', 'italic'];
const INLINE = ['text', 'hardBreak'];
const BLOCKS = ['paragraph', 'heading', 'bulletList', 'orderedList', 'taskList'];

interface Shape {
  holds: string[];
  /** What the first child must be, for a node that cannot be empty. */
  startsWith?: string[];
  allows?: (attrs: Record<string, unknown>) => boolean;
}

const filledWith = (types: string[]): Shape => ({ holds: types, startsWith: types });
const ITEM: Shape = { holds: BLOCKS, startsWith: ['paragraph'] };

/** The schema of the extensions that the editor is started with. */
const SHAPES = new Map<string, Shape>([
  ['doc', filledWith(BLOCKS)],
  ['paragraph', { holds: INLINE }],
  ['heading', { holds: INLINE, allows: ({ level = 1 }) => [1, 2, 3].includes(level as number) }],
  ['bulletList', filledWith(['listItem'])],
  ['orderedList', filledWith(['listItem'])],
  ['taskList', filledWith(['taskItem'])],
  ['listItem', ITEM],
  ['taskItem', { ...ITEM, allows: ({ checked = false }) => typeof checked === 'boolean' }],
  ['hardBreak', { holds: [] }],
  ['text', { holds: [] }],
]);

function hasSoundMarks({ type, marks = [] }: NoteNode): boolean {
  if (!Array.isArray(marks)) return false;
  if (marks.length === 0) return true;
  const known = MARKS.filter((name) => marks.some((mark) => mark?.type === name));
  return INLINE.includes(type) && known.length === marks.length;
}

function isSound(node: NoteNode | null | undefined, types: string[], depth: number): boolean {
  if (!node || !types.includes(node.type) || depth > MAX_DEPTH) return false;
  const { holds, startsWith, allows } = SHAPES.get(node.type)!;
  const { text, attrs, content = [] } = node;
  return (
    (node.type === 'text' ? typeof text === 'string' && text !== '' : text === undefined) &&
    hasSoundMarks(node) &&
    (!allows || allows(attrs ?? {})) &&
    Array.isArray(content) &&
    (!startsWith || startsWith.includes(content[0]?.type ?? '')) &&
    content.every((child) => isSound(child, holds, depth + 1))
  );
}

/**
 * Whether the editor would load all of it. One node or mark that it does not know, or one empty
 * text node, and it shows the whole note blank.
 */
export const isLoadableDocument = (value: unknown): value is NoteDocument =>
  isSound(value as NoteNode, ['doc'], 0);

/** The document in a note's `contentJson`, if the editor would load all of it. */
export function readDocument(contentJson: string): NoteDocument | undefined {
  try {
    const value: unknown = JSON.parse(contentJson);
    return isLoadableDocument(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
