import { RichText } from '@10play/tentap-editor';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import type { Typeface } from '@/domain/notes/note';
import { core } from '@/services/wiring';
import { useTheme } from '@/stores/settings';
import { showToast } from '@/stores/toasts';
import { fontFaceCss, pageCss } from './pageStyle';
import type { EditorPage } from './useEditorPage';

/** The note's text, in the app's colours. It stays out of sight until it holds the note. */
export function NoteText({
  page,
  typeface,
}: {
  page: EditorPage;
  typeface: Typeface;
}): ReactElement {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const { editor, starts, isLoaded } = page;
  const inject = useEffectEvent((css: string, tag: string) => editor.injectCSS(css, tag));

  useEffect(() => {
    if (starts > 0) inject(pageCss(theme, typeface, fontScale), 'look');
  }, [starts, theme, typeface, fontScale]);

  useEffect(() => {
    if (starts === 0) return;
    fontFaceCss(typeface).then(
      (css) => inject(css, typeface),
      (error) => showToast(core.failures.report("Couldn't load the typeface", error)),
    );
  }, [starts, typeface]);

  return (
    <View style={[styles.frame, { borderColor: theme.solid, backgroundColor: theme.gradient[1] }]}>
      <View aria-hidden={!isLoaded} style={isLoaded ? styles.shown : styles.hidden}>
        <RichText
          key={page.generation}
          editor={editor}
          onMessage={page.onMessage}
          onContentProcessDidTerminate={page.restart}
          onRenderProcessGone={page.restart}
          // The page's style follows the system's font size on both platforms.
          textZoom={100}
          {...{ title: 'Note editor' }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  shown: { flex: 1 },
  hidden: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
