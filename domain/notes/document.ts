/** A node of the editor's (ProseMirror's) JSON. */
export interface NoteNode {
  type: string;
  attrs?: Record<string, unknown>;
  content?: NoteNode[];
  marks?: { type: string; attrs?: Record<string, unknown> }[];
  text?: string;
}

export interface NoteDocument extends NoteNode {
  type: 'doc';
  content: NoteNode[];
}

/** The editor loads a whole note blank if it meets one empty text node. */
export const paragraph = (text: string): NoteNode =>
  text ? { type: 'paragraph', content: [{ type: 'text', text }] } : { type: 'paragraph' };

export const documentFromText = (text: string): NoteDocument => ({
  type: 'doc',
  content: text.split(/\r\n|\r|\n/).map(paragraph),
});

/** What stands between the texts of a node's children. */
export const textSeparator = ({ type }: NoteNode): string =>
  type === 'paragraph' || type === 'heading' ? '' : '\n';

/** The text alone, with a line for each paragraph, heading or list item. */
export function plainText(node: NoteNode): string {
  if (node.type === 'hardBreak') return '\n';
  return node.text ?? node.content?.map(plainText).join(textSeparator(node)) ?? '';
}

const isBlank = (document: NoteDocument): boolean => plainText(document).trim() === '';

/** `text` as new paragraphs at the end, or in place of a document with no text. */
export const withTextAppended = (document: NoteDocument, text: string): NoteDocument => ({
  type: 'doc',
  content: [...(isBlank(document) ? [] : document.content), ...documentFromText(text).content],
});
