import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactRow } from '@/components/common/FormRow';
import { Page, PageHeading } from '@/components/common/Page';
import { EmptyState, LoadFailure } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { GAP } from '@/constants/theme';
import type { History } from '@/data/history';
import { useHistory } from '@/stores/history';
import { HistoryRow } from './HistoryRow';
import { useLingering } from './useLingering';

const PAGE_SIZE = 40;

function HistoryList({
  history: { title, tasks, counts },
  onEndReached,
}: {
  history: History;
  onEndReached: () => void;
}): ReactElement {
  const { rows, reopen } = useLingering(tasks);
  const totals = (
    <View style={styles.totals}>
      <FactRow label="Done" value={`${counts.done}`} />
      <FactRow label="Skipped" value={`${counts.skipped}`} />
      <FactRow label="Missed" value={`${counts.missed}`} />
    </View>
  );
  return (
    <>
      <PageHeading>{title}</PageHeading>
      {rows.length === 0 ? (
        <EmptyState message="Nothing yet — done, skipped and missed ones will show here" />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={(task) => task.id}
          renderItem={({ item }) => (
            <HistoryRow task={item} seriesTitle={title} onReopen={reopen} />
          )}
          ListHeaderComponent={totals}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
        />
      )}
    </>
  );
}

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, failure, retry } = useHistory({ seriesId: route.params.seriesId, limit });

  function content(): ReactElement | null {
    if (failure) return <LoadFailure what="the history" cause={failure} retry={retry} />;
    if (data === undefined) return null;
    if (data === null) return <EmptyState message="This task no longer exists." />;
    return (
      <HistoryList
        history={data}
        onEndReached={() => data.tasks.length >= limit && setLimit(limit * 2)}
      />
    );
  }

  return <Page title="History">{content()}</Page>;
}

const styles = StyleSheet.create({
  totals: { gap: GAP, paddingBottom: GAP },
});
