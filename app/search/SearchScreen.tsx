import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  const { data, hasFailed, retry } = useSearch(query);
  const type = (text: string): void => setQuery({ text, limits: FIRST_PAGE });
  const showMore = useCallback((group: Group) => {
    setQuery(({ text, limits }) => ({ text, limits: { ...limits, [group]: limits[group] * 3 } }));
  }, []);

  function results(): ReactElement {
    if (hasFailed) return <LoadFailure what="your tasks and notes" retry={retry} />;
    if (!query.text.trim() || !data?.words.length) {
      return <EmptyState message="Type to search your tasks and notes" />;
    }
    if (data.tasks.hits.length + data.notes.hits.length === 0) {
      return <EmptyState message="Nothing found — try fewer or shorter words" />;
    }
    return <SearchResultList results={data} onMore={showMore} />;
  }

  return (
    <Page title="Search">
      <View style={[layout.fill, { overflow: 'hidden' }]}>{results()}</View>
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
