import type { BridgeState } from '@10play/tentap-editor';
import type { NoteDocument } from '@/domain/notes/document';

/** The first two come from tentap, and the rest from the scripts below. */
export type PageMessage =
  | { type: 'editor-ready' }
  | { type: 'stateUpdate'; payload: BridgeState }
  | { type: 'note-loaded' | 'note-refused' | 'note-typed'; noteId: string }
  | { type: 'note-content'; noteId: string; payload: NoteDocument };

/** A browser passes on whatever is posted to the window, so not all of it is the editor's. */
export function parseMessage(data: unknown, noteId: string): PageMessage | undefined {
  if (typeof data !== 'string' || !data.startsWith('{"type":')) return undefined;
  const message = JSON.parse(data) as PageMessage;
  const isForAnother =
    message.type.startsWith('note-') && Reflect.get(message, 'noteId') !== noteId;
  return isForAnother ? undefined : message;
}

/**
 * Scripts are text because Hermes keeps no function's source. They are evaluated and never put
 * into HTML, so JSON is all the escaping that a note needs.
 */
const withEditor = (noteId: string, body: string): string => `(function run() {
  const editor = document.querySelector('.ProseMirror')?.editor;
  if (!editor) return void setTimeout(run, 10);
  const post = (type, payload) => window.ReactNativeWebView.postMessage(
    JSON.stringify({ type, noteId: ${JSON.stringify(noteId)}, payload }));
  ${body}
})(); true;`;

/** tentap's own `setContent` hides a failure, and can be undone, which would blank the note. */
export const loadScript = (noteId: string, content: NoteDocument): string =>
  withEditor(
    noteId,
    `try {
      editor.holdsNote = false;
      editor.chain().setMeta('addToHistory', false)
        .setContent(JSON.parse(${JSON.stringify(JSON.stringify(content))}), { errorOnInvalidContent: true })
        .setTextSelection(0).run();
    } catch (error) {
      return post('note-refused');
    }
    editor.holdsNote = true;
    editor.reportTyping ||= ({ transaction }) =>
      editor.holdsNote && transaction.docChanged && post('note-typed');
    editor.off('transaction', editor.reportTyping).on('transaction', editor.reportTyping);
    editor.view.dom.setAttribute('aria-label', 'Note text');
    editor.view.dom.setAttribute('aria-multiline', 'true');
    post('note-loaded');`,
  );

/** A page that does not hold the note gives no answer, so its blank text is never saved. */
export const readScript = (noteId: string): string =>
  withEditor(noteId, `if (editor.holdsNote) post('note-content', editor.getJSON());`);

export const SHOW_END_SCRIPT = `document.querySelector('.ProseMirror > :last-child')?.scrollIntoView(false); true;`;
