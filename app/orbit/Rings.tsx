import { Fragment } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewInstance } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Hexagon } from '@/components/icons/Hexagon';
import { GAP, ON_SWATCH, RADIUS, SWATCHES } from '@/constants/theme';
import {
  ringRadius,
  SEAT_ANCHOR,
  SEAT_HEIGHT,
  seatPoints,
  seatWidth,
} from '@/domain/orbit/geometry';
import type { Point } from '@/domain/orbit/geometry';
import { PLACE_NAMES, RINGS } from '@/domain/orbit/rings';
import type { Ring } from '@/domain/orbit/rings';
import type { Task } from '@/domain/tasks/task';
import { isOneOfSeveral } from '@/domain/tasks/taskWords';
import { dayOfMonth } from '@/domain/time/localDate';
import { timeInWords } from '@/domain/time/timeWords';
import { counted } from '@/domain/words';
import { useTimeStyle } from '@/stores/now';
import { useTheme } from '@/stores/settings';
import { moreLabel, TaskButton } from './SeatButtons';
import type { SeatActions } from './SeatButtons';
import { TASK_HEXAGON } from './Spiral';
import type { Seating } from './useSeating';

const CENTRE = 44;
/** A seat cannot grow without covering its neighbour. */
const MAX_TEXT_SCALE = 1.2;
/** Makes a hexagon wide enough for a time. */
const TIME_STRETCH = { '24-hour': 1.95, '12-hour': 2.55 };

/** A seat has no room for a whole date, so one of a repeat carries its day, or its time of several. */
function SeatHexagon({ task }: { task: Task }): ReactElement {
  const { color, repeat, dueDate, dueTime } = task;
  const timeStyle = useTimeStyle();
  const showsTime = isOneOfSeveral(task);
  // "10:00 pm" only just fits the seat of a narrow phone.
  const isTight = showsTime && timeStyle === '12-hour';
  return (
    <View style={styles.hexagon}>
      <Hexagon
        size={TASK_HEXAGON}
        fill={SWATCHES[color]}
        stretch={showsTime ? TIME_STRETCH[timeStyle] : 1}
      />
      {repeat && dueDate ? (
        <Words
          size="tiny"
          bold
          maxFontSizeMultiplier={isTight ? 1 : MAX_TEXT_SCALE}
          style={[styles.day, isTight && styles.tight]}
        >
          {showsTime ? timeInWords(dueTime!, timeStyle) : dayOfMonth(dueDate)}
        </Words>
      ) : null}
    </View>
  );
}

interface RingsProps {
  size: number;
  seating: Seating;
  doneToday: number;
  actions: SeatActions;
  /** A point with no size at the very centre, which `children` are placed from. */
  originRef: Ref<ViewInstance>;
  children: ReactNode;
}

export function Rings({
  size,
  seating,
  doneToday,
  actions,
  originRef,
  children,
}: RingsProps): ReactElement {
  const theme = useTheme();
  const middle = size / 2;
  const width = seatWidth(size);
  // Labels lie across the rings, so they get a ground of their own.
  const ground = { backgroundColor: theme.gradient[1] };

  function seatAt(ring: Ring, { x, y }: Point, index: number): ReactNode {
    const { seats, restCount } = seating[ring];
    const seat = seats[index];
    const box = [
      styles.seat,
      { width, left: middle + x - width / 2, top: middle + y - SEAT_ANCHOR },
    ];
    if (seat?.kind === 'more' && restCount > 0) {
      return (
        <Tappable
          key="more"
          look="bare"
          aria-label={moreLabel(ring, restCount)}
          onPress={() => actions.listRest(ring)}
          style={box}
        >
          <View style={[styles.more, ground, { borderColor: theme.solid }]}>
            <Words size="small" numberOfLines={1} maxFontSizeMultiplier={1}>
              {`+${restCount}`}
            </Words>
          </View>
        </Tappable>
      );
    }
    if (seat?.kind !== 'task' || seat.isGone) return null;
    return (
      <TaskButton
        key={seat.task.id}
        task={seat.task}
        onComplete={actions.complete}
        look="bare"
        style={box}
        hexagon={<SeatHexagon task={seat.task} />}
        label={(isLate) => (
          <Words
            size="tiny"
            tone={isLate ? 'error' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[styles.label, ground]}
          >
            {seat.task.title}
          </Words>
        )}
      />
    );
  }

  return (
    // The seats at the bottom hang below the outer ring, and Android gives no touches outside.
    <View style={{ width: size, height: size + SEAT_HEIGHT / 2 }}>
      <Svg aria-hidden width={size} height={size}>
        {RINGS.map((ring) => (
          <Circle
            key={ring}
            cx={middle}
            cy={middle}
            r={ringRadius(ring, size)}
            fill={ring === 'later' ? 'none' : theme.card}
            stroke={theme.solid}
          />
        ))}
      </Svg>
      {RINGS.map((ring) => (
        <Fragment key={ring}>
          <Words
            role="heading"
            size="tiny"
            tone="secondText"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[styles.ringName, { top: middle - ringRadius(ring, size) + GAP - 1 }]}
          >
            {PLACE_NAMES[ring]}
          </Words>
          {seatPoints(ring, size).map((point, index) => seatAt(ring, point, index))}
        </Fragment>
      ))}
      <View
        ref={originRef}
        collapsable={false}
        style={[styles.origin, { left: middle, top: middle }]}
      >
        {children}
      </View>
      <View
        accessible
        role="img"
        aria-label={`${counted(doneToday, 'task')} done today`}
        style={[styles.centre, { left: middle - CENTRE / 2, top: middle - CENTRE / 2 }]}
      >
        <Hexagon size={CENTRE} fill={theme.solid} />
        <Words tone="onSolid" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.count}>
          {doneToday}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: {
    position: 'absolute',
    height: SEAT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: SEAT_ANCHOR - TASK_HEXAGON / 2,
  },
  hexagon: { alignItems: 'center', justifyContent: 'center' },
  day: { position: 'absolute', color: ON_SWATCH },
  tight: { letterSpacing: -0.5 },
  label: { maxWidth: '100%', paddingHorizontal: 2, borderRadius: 3 },
  more: {
    height: TASK_HEXAGON,
    justifyContent: 'center',
    paddingHorizontal: GAP,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  ringName: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
  origin: { position: 'absolute', width: 0, height: 0 },
  centre: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  count: { position: 'absolute' },
});
