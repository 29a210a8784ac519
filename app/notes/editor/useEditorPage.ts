import { useEditorBridge } from '@10play/tentap-editor';
import type { BridgeState, EditorBridge } from '@10play/tentap-editor';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { WebViewMessageEvent } from 'react-native-webview';
import { Refusal } from '@/domain/errors';
import { withTextAppended } from '@/domain/notes/document';
import type { NoteDocument } from '@/domain/notes/document';
import type { Autosave, ReadContent } from '@/services/notes/autosave';
import { EXTENSIONS } from './extensions';
import { loadScript, parseMessage, readScript, SHOW_END_SCRIPT } from './pageScripts';

const ANSWER_MS = 10_000;
const OPTIONS = {
  bridgeExtensions: EXTENSIONS,
  // The library's type for a theme is too deep for the compiler to check a style against.
  theme: { webview: { backgroundColor: 'transparent' } } as object,
};

export interface EditorPage {
  editor: EditorBridge;
  /** How often the page has started. Each start needs its styles again. */
  starts: number;
  isLoaded: boolean;
  isRefused: boolean;
  /** Changes when the web view has to be replaced. */
  generation: number;
  formats: Partial<BridgeState>;
  onMessage: (event: WebViewMessageEvent) => void;
  /** For when the system has ended the page's process. */
  restart: () => void;
  /** Call it with everything typed already saved. */
  append: (text: string) => void;
}

/** Connects the page inside the web view to the open note. */
export function useEditorPage(autosave: Autosave): EditorPage {
  const editor = useEditorBridge(OPTIONS);
  const [starts, setStarts] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const [generation, setGeneration] = useState(0);
  const [formats, setFormats] = useState<Partial<BridgeState>>({});
  const answer = useRef<(content?: NoteDocument) => void>(undefined);
  const isRunning = useRef(false);
  const { webviewRef } = editor;
  const noteId = autosave.state().draft.id;

  const load = useCallback(() => {
    if (!isRunning.current) return;
    webviewRef.current?.injectJavaScript(loadScript(noteId, autosave.state().draft.content));
  }, [autosave, noteId, webviewRef]);

  const stop = useCallback(() => {
    isRunning.current = false;
    answer.current?.();
  }, []);
  useEffect(() => stop, [stop]);

  const read: ReadContent = () =>
    new Promise((resolve, reject) => {
      if (!isRunning.current) return resolve(undefined);
      const timer = setTimeout(
        () => reject(new Refusal("Couldn't save the note: the editor is not answering.")),
        ANSWER_MS,
      );
      answer.current = (content) => {
        clearTimeout(timer);
        resolve(content);
      };
      webviewRef.current?.injectJavaScript(readScript(noteId));
    });

  function onMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = parseMessage(nativeEvent.data, noteId);
    switch (message?.type) {
      // It can come more than once: on iOS tentap loads its page twice.
      case 'editor-ready':
        stop();
        isRunning.current = true;
        setStarts((count) => count + 1);
        return load();
      case 'note-loaded':
        return setIsLoaded(true);
      case 'note-refused':
        return setIsRefused(true);
      case 'note-typed':
        return autosave.typed(read);
      case 'note-content':
        return answer.current?.(message.payload);
      case 'stateUpdate':
        return setFormats(message.payload);
    }
  }

  function restart(): void {
    stop();
    setIsLoaded(false);
    setGeneration((count) => count + 1);
  }

  const append = useCallback(
    (text: string) => {
      autosave.change({ content: withTextAppended(autosave.state().draft.content, text) });
      load();
      webviewRef.current?.injectJavaScript(SHOW_END_SCRIPT);
      void autosave.save();
    },
    [autosave, load, webviewRef],
  );

  return { editor, starts, isLoaded, isRefused, generation, formats, onMessage, restart, append };
}
