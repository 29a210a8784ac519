import { memo } from 'react';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SWATCHES } from '@/constants/theme';
import type { TaskColor } from '@/domain/tasks/task';

export const DOTS_PER_ROW = 3;
const STEP = 10;
const ROW = 11;
const PLUS_WIDTH = 7;

interface DotsProps {
  colors: TaskColor[];
  /** Ends with a plus, for the tasks that have no dot. */
  hasMore: boolean;
  outline: string;
}

const cornerOf = (index: number): string =>
  `M${(index % DOTS_PER_ROW) * STEP} ${Math.floor(index / DOTS_PER_ROW) * ROW}`;

const isSame = (a: DotsProps, b: DotsProps): boolean => JSON.stringify(a) === JSON.stringify(b);

/** A cell's small hexagons as one drawing: a month can have over a hundred of them. */
export const Dots = memo(function Dots({ colors, hasMore, outline }: DotsProps): ReactElement {
  const width = Math.min(colors.length, DOTS_PER_ROW) * STEP + (hasMore ? PLUS_WIDTH : 0);
  const height = Math.ceil(colors.length / DOTS_PER_ROW) * ROW;
  return (
    <Svg aria-hidden width={width} height={height}>
      {colors.map((color, index) => (
        <Path
          key={index}
          d={`${cornerOf(index)}m5 1.2l3.7 2.15v4.3l-3.7 2.15l-3.7-2.15v-4.3z`}
          fill={SWATCHES[color]}
          stroke={outline}
        />
      ))}
      {hasMore && (
        <Path d={`${cornerOf(colors.length - 1)}m11 5.5h5m-2.5-2.5v5`} stroke={outline} />
      )}
    </Svg>
  );
}, isSame);
