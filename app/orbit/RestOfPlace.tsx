import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '@/components/common/ActionBar';
import { layout } from '@/components/common/layout';
import { EmptyState, LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { TaskRow } from '@/components/tasks/TaskRow';
import { GAP } from '@/constants/theme';
import { captureBack } from '@/device/backButton';
import { PLACE_NAMES } from '@/domain/orbit/rings';
import type { Place } from '@/domain/orbit/rings';
import { usePlace } from '@/stores/orbit';

const PAGE = 50;

export interface Rest {
  place: Place;
  /** The tasks that had a seat when the list was opened. */
  seatedIds: string[];
}

/** What "+N" opens: the tasks of a ring or of the tray that have no seat. */
export function RestOfPlace({
  place,
  seatedIds,
  onClose,
}: Rest & { onClose: () => void }): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  const { data, failure, retry } = usePlace({ place, limit });
  useFocusEffect(useCallback(() => captureBack(onClose), [onClose]));

  function content(): ReactElement | null {
    if (failure) return <LoadFailure what="your tasks" cause={failure} retry={retry} />;
    if (data?.place !== place) return null;
    const rest = data.tasks.filter((task) => !seatedIds.includes(task.id));
    if (rest.length === 0) return <EmptyState message="No more tasks here" />;
    return (
      <FlashList
        data={rest}
        keyExtractor={(task) => task.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <TaskRow task={item} />
          </View>
        )}
        onEndReached={() => data.tasks.length >= limit && setLimit(limit + PAGE)}
      />
    );
  }

  return (
    <>
      <View style={layout.fill}>{content()}</View>
      <Toasts />
      <ActionBar title={PLACE_NAMES[place]} onBack={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: GAP } });
