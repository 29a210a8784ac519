import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { IconButton } from '@/components/common/Button';
import { ask } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { EmptyState, LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { NoteRow } from '@/components/notes/NoteRow';
import { GAP, PADDING } from '@/constants/theme';
import type { NoteSummary } from '@/domain/notes/note';
import { useNotes } from '@/stores/notes';

const FIRST_PAGE = 60;
const ADD_SIZE = 56;

/** Each reload brings new objects, also for the notes that did not change. */
const Row = memo(NoteRow, (before, after) => shallow(before.note, after.note));

const renderNote = ({ item }: { item: NoteSummary }): ReactElement => (
  <View style={styles.row}>
    <Row note={item} />
  </View>
);

function NoteList(): ReactElement | null {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { data: notes, failure, retry } = useNotes(limit);
  if (failure) return <LoadFailure what="your notes" cause={failure} retry={retry} />;
  if (!notes) return null;
  if (notes.length === 0) return <EmptyState message="No notes yet" />;
  return (
    <FlashList
      data={notes}
      keyExtractor={(note) => note.id}
      renderItem={renderNote}
      // A note that was just changed goes to the top, and must not land above the view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => notes.length === limit && setLimit(limit * 2)}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.list}
    />
  );
}

export function NotesScreen(): ReactElement {
  const navigation = useNavigation();

  async function add(): Promise<void> {
    const answers = [
      { value: () => navigation.navigate('NoteEditor', {}), label: 'New note' },
      { value: () => navigation.navigate('Scan', { into: 'newNote' }), label: 'Scan page' },
    ];
    (await ask({ title: 'Add a note', answers }))?.();
  }

  return (
    <>
      <View style={layout.fill}>
        <NoteList />
        <IconButton icon="plus" label="Add a note" look="solid" onPress={add} style={styles.add} />
      </View>
      <Toasts />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_SIZE + PADDING },
  row: { paddingBottom: GAP },
  add: { position: 'absolute', right: GAP, bottom: GAP, width: ADD_SIZE, height: ADD_SIZE },
});
