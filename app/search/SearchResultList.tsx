import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SectionHeading } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { NoteRow } from '@/components/notes/NoteRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { noteHeading } from '@/domain/notes/note';
import type { NoteSummary } from '@/domain/notes/note';
import type { Task } from '@/domain/tasks/task';
import { capitalised } from '@/domain/words';
import type { Hit, SearchResults } from '@/services/search/search';
import { Marked } from './Marked';

export type Group = 'tasks' | 'notes';

type Row =
  | { kind: 'heading' | 'more'; group: Group }
  | ({ kind: 'task' } & Hit<Task>)
  | ({ kind: 'note' } & Hit<NoteSummary>);

function rowsOf(results: SearchResults): Row[] {
  const framed = (group: Group, rows: Row[]): Row[] => [
    ...(rows.length > 0 ? [{ kind: 'heading', group } as const] : []),
    ...rows,
    ...(results[group].hasMore ? [{ kind: 'more', group } as const] : []),
  ];
  const tasks = results.tasks.hits.map((hit): Row => ({ kind: 'task', ...hit }));
  const notes = results.notes.hits.map((hit): Row => ({ kind: 'note', ...hit }));
  return [...framed('tasks', tasks), ...framed('notes', notes)];
}

interface SearchResultListProps {
  results: SearchResults | undefined;
  onMore: (group: Group) => void;
}

/** Memoised, so that a keystroke draws the field at once and the list only when it has an answer. */
export const SearchResultList = memo(function SearchResultList({
  results,
  onMore,
}: SearchResultListProps): ReactElement {
  const words = results?.words ?? [];
  const list = useRef<FlashListRef<Row>>(null);
  const phrase = words.join(' ');
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [phrase]);

  const marked = (text: string): ReactElement | null =>
    text ? <Marked text={text} words={words} /> : null;

  function contentOf(row: Row): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <SectionHeading>{capitalised(row.group)}</SectionHeading>;
      case 'more':
        return <Button label={`Show more ${row.group}`} onPress={() => onMore(row.group)} />;
      case 'note':
        return (
          <NoteRow
            note={row.item}
            title={marked(noteHeading(row.item))}
            excerpt={marked(row.excerpt)}
          />
        );
      case 'task': {
        const excerpt = row.excerpt ? (
          <Words size="small" tone="secondText" numberOfLines={2}>
            {marked(row.excerpt)}
          </Words>
        ) : null;
        return <TaskRow task={row.item} title={marked(row.item.title)} excerpt={excerpt} />;
      }
    }
  }

  return (
    <FlashList
      ref={list}
      data={results ? rowsOf(results) : []}
      drawDistance={ROW_HEIGHT * 2}
      keyExtractor={(row) => `${row.kind} ${'item' in row ? row.item.id : row.group}`}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => (
        <View style={item.kind !== 'heading' && styles.row}>{contentOf(item)}</View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: GAP } });
