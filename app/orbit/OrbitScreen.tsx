import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { layout } from '@/components/common/layout';
import { LoadFailure } from '@/components/common/states';
import { Toasts } from '@/components/common/Toasts';
import { Words } from '@/components/common/Words';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { orbitSize, SEAT_HEIGHT } from '@/domain/orbit/geometry';
import { PLACES } from '@/domain/orbit/rings';
import { seatedTasks } from '@/domain/orbit/seating';
import type { Orbit } from '@/services/orbit';
import { useOrbit } from '@/stores/orbit';
import { RestOfPlace } from './RestOfPlace';
import type { Rest } from './RestOfPlace';
import { Rings } from './Rings';
import type { SeatActions } from './SeatButtons';
import { Spiral } from './Spiral';
import { Tray } from './Tray';
import { useDepartures } from './useDepartures';
import { useSeating } from './useSeating';

function Sky({ crowds, doneToday }: Orbit): ReactElement {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState(orbitSize(width - GAP * 2));
  const [rest, setRest] = useState<Rest | null>(null);
  const closeRest = useCallback(() => setRest(null), []);
  const { originRef, leaving, isHolding, complete } = useDepartures();
  const seating = useSeating({ crowds, size, leaving, isHolding });
  if (rest) return <RestOfPlace {...rest} onClose={closeRest} />;

  const actions: SeatActions = {
    complete,
    listRest: (place) =>
      setRest({ place, seatedIds: seatedTasks(seating[place].seats).map((task) => task.id) }),
  };
  const isEmpty = PLACES.every((place) => crowds[place].total === 0);

  function fit({ nativeEvent: { layout: room } }: LayoutChangeEvent): void {
    // A hidden tab reports no room.
    if (room.width === 0) return;
    setSize(orbitSize(Math.min(room.width, room.height - ROW_HEIGHT - SEAT_HEIGHT / 2)));
  }

  return (
    <>
      <View style={layout.fill} onLayout={fit}>
        <ScrollView contentContainerStyle={styles.sky}>
          <Rings
            size={size}
            seating={seating}
            doneToday={doneToday}
            actions={actions}
            originRef={originRef}
          >
            {leaving.map(({ id, color, from }) => (
              <Spiral key={id} from={from} color={color} />
            ))}
          </Rings>
          <View style={styles.caption}>
            <Words size="small" tone="secondText" style={layout.centredText}>
              {isEmpty
                ? 'No open tasks — add one in Tasks'
                : 'Tap a task to complete it, hold to edit'}
            </Words>
          </View>
        </ScrollView>
        <View style={styles.toasts}>
          <Toasts />
        </View>
      </View>
      <Tray seating={seating.tray} actions={actions} />
    </>
  );
}

export function OrbitScreen(): ReactElement | null {
  const { data, failure, retry } = useOrbit();
  if (failure) return <LoadFailure what="your tasks" cause={failure} retry={retry} />;
  return data ? <Sky {...data} /> : null;
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // On a short screen the toast lies over this, and so covers no task and moves none.
  caption: { minHeight: ROW_HEIGHT - GAP * 2, justifyContent: 'center' },
  toasts: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
