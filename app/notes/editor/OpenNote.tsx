import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { ask } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { Page } from '@/components/common/Page';
import { EmptyState } from '@/components/common/states';
import { Tappable } from '@/components/common/Tappable';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { FACES } from '@/components/notes/typefaces';
import { TypefaceSample } from '@/components/notes/TypefaceSample';
import type { ScreenProps } from '@/components/routes';
import { FONT_SIZES, GAP, ROW_HEIGHT } from '@/constants/theme';
import type { Autosave } from '@/services/notes/autosave';
import { UNLOADABLE } from '@/services/notes/editing';
import { sendNoteToBin } from '@/stores/notes';
import { chooseTypeface } from './chooseTypeface';
import { ClosedNote } from './ClosedNote';
import { FormatBar } from './FormatBar';
import { NoteText } from './NoteText';
import { useEditorPage } from './useEditorPage';
import { useSaveOnLeaving } from './useSaveOnLeaving';

interface OpenNoteProps {
  autosave: Autosave;
  isNew: boolean;
  scanned: string | undefined;
}

export function OpenNote({ autosave, isNew, scanned }: OpenNoteProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'NoteEditor'>['navigation']>();
  const { draft, isUnsaved, failure } = useSyncExternalStore(autosave.subscribe, autosave.state);
  const page = useEditorPage(autosave);
  const { editor, append, isLoaded } = page;
  useSaveOnLeaving(autosave, isUnsaved, editor.blur);

  useEffect(() => {
    if (scanned === undefined) return;
    append(scanned);
    navigation.setParams({ scanned: undefined });
  }, [scanned, append, navigation]);

  const startWriting = useEffectEvent(() => {
    if (isNew && draft.title === '' && navigation.isFocused()) editor.focus('end');
  });
  useEffect(() => {
    if (isLoaded) startWriting();
  }, [isLoaded]);

  async function pickTypeface(): Promise<void> {
    editor.blur();
    const typeface = await chooseTypeface(draft.typeface);
    if (typeface && typeface !== draft.typeface) autosave.change({ typeface });
  }

  async function openMenu(): Promise<void> {
    editor.blur();
    const choice = await ask({
      title: 'Note',
      answers: [
        { value: 'pin', label: draft.pinned ? 'Unpin' : 'Pin' },
        { value: 'scan', label: 'Scan page' },
        { value: 'delete', label: 'Delete', destructive: true },
      ] as const,
    });
    if (choice === 'pin') autosave.change({ pinned: !draft.pinned });
    if (!choice || !(await autosave.save())) return;
    if (choice === 'scan') navigation.navigate('Scan', { into: 'openNote' });
    if (choice === 'delete' && (await sendNoteToBin(draft.id))) navigation.goBack();
  }

  if (page.isRefused) {
    return (
      <ClosedNote id={draft.id}>
        <EmptyState message={UNLOADABLE} />
      </ClosedNote>
    );
  }

  const actions = (
    <>
      <Tappable
        aria-label={`Typeface: ${FACES[draft.typeface].name}`}
        onPress={pickTypeface}
        style={styles.typeface}
      >
        <TypefaceSample typeface={draft.typeface} />
      </Tappable>
      <IconButton icon="more" label="Menu" onPress={openMenu} />
    </>
  );
  return (
    <Page title={draft.pinned ? 'Pinned note' : 'Note'} actions={actions}>
      <TextField
        label="Title"
        value={draft.title}
        onChangeText={(title) => autosave.change({ title })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => editor.focus('end')}
        style={styles.title}
      />
      <NoteText page={page} typeface={draft.typeface} />
      {failure && (
        <View role="alert" style={layout.centredRow}>
          <Words size="small" tone="error" style={styles.failure}>
            {failure}
          </Words>
          <Button label="Try again" onPress={autosave.save} />
        </View>
      )}
      <FormatBar page={page} />
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: FONT_SIZES.large },
  typeface: { width: ROW_HEIGHT, alignItems: 'center' },
  failure: { flex: 1, paddingHorizontal: GAP },
});
