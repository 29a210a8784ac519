import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Page } from '@/components/common/Page';
import { EmptyState, LoadFailure } from '@/components/common/states';
import { TextField } from '@/components/common/TextField';
import { FIRST_PAGE } from '@/services/search/search';
import { useSearch } from '@/stores/search';
import { SearchResultList } from './SearchResultList';
import type { Group } from './SearchResultList';

const QUERY_MAX_LENGTH = 200;

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState({ text: '', limits: FIRST_PAGE });
  const { data, failure, retry } = useSearch(query);
  const type = (text: string): void => setQuery({ text, limits: FIRST_PAGE });
  const showMore = useCallback((group: Group) => {
    setQuery(({ text, limits }) => ({ text, limits: { ...limits, [group]: limits[group] * 3 } }));
  }, []);

  const results = !failure && query.text.trim() && data?.words.length ? data : undefined;

  function notice(): ReactElement | null {
    if (failure) return <LoadFailure what="your tasks and notes" cause={failure} retry={retry} />;
    if (!results) return <EmptyState message="Type to search your tasks and notes" />;
    if (results.tasks.hits.length + results.notes.hits.length > 0) return null;
    return <EmptyState message="Nothing found — try fewer or shorter words" />;
  }

  return (
    <Page title="Search">
      <View style={layout.fill}>
        {/* Mounted while empty too, so that the first keystroke does not pay for setting it up. */}
        <SearchResultList results={results} onMore={showMore} />
        <View style={styles.notice}>{notice()}</View>
      </View>
      <View style={layout.row}>
        <TextField
          label="Search"
          placeholder="Search tasks and notes"
          value={query.text}
          onChangeText={type}
          maxLength={QUERY_MAX_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={layout.fill}
        />
        {query.text !== '' && <IconButton icon="close" label="Clear" onPress={() => type('')} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
