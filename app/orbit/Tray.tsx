import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { Hexagon } from '@/components/icons/Hexagon';
import { GAP, PADDING, SWATCHES, TARGET } from '@/constants/theme';
import { PLACE_NAMES } from '@/domain/orbit/rings';
import type { Seat } from '@/domain/orbit/seating';
import { moreLabel, TaskButton } from './SeatButtons';
import type { SeatActions } from './SeatButtons';
import type { Seating } from './useSeating';

interface TrayProps {
  seating: Seating['tray'];
  actions: SeatActions;
}

/** The undated tasks. It is as high when empty, so that the rings never shift. */
export function Tray({ seating: { seats, restCount }, actions }: TrayProps): ReactElement {
  function chip(seat: Seat): ReactNode {
    if (seat?.kind === 'more' && restCount > 0) {
      return (
        <Button
          key="more"
          label={`+${restCount}`}
          aria-label={moreLabel('tray', restCount)}
          size="small"
          onPress={() => actions.listRest('tray')}
        />
      );
    }
    if (seat?.kind !== 'task') return null;
    const { task, isGone } = seat;
    const hexagon = <Hexagon size={14} fill={SWATCHES[task.color]} />;
    const label = (
      <Words size="small" numberOfLines={1} style={styles.label}>
        {task.title}
      </Words>
    );
    // A gap of the same width, so that its neighbours stay where they are.
    return isGone ? (
      <View key={task.id} aria-hidden style={[styles.chip, styles.gap]}>
        {hexagon}
        {label}
      </View>
    ) : (
      <TaskButton
        key={task.id}
        task={task}
        onComplete={actions.complete}
        style={styles.chip}
        hexagon={hexagon}
        label={() => label}
      />
    );
  }

  return (
    <Card>
      <Words role="heading" size="small" tone="secondText">
        {PLACE_NAMES.tray}
      </Words>
      {seats.some(Boolean) ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View style={layout.row}>{seats.map(chip)}</View>
        </ScrollView>
      ) : (
        <View style={styles.empty}>
          <Words size="small" tone="secondText">
            Tasks without a date wait here
          </Words>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TARGET,
    paddingHorizontal: PADDING,
  },
  gap: { opacity: 0, borderWidth: 1 },
  label: { maxWidth: 150 },
  empty: { minHeight: TARGET, justifyContent: 'center' },
});
