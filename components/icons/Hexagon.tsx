import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/stores/settings';

interface HexagonProps {
  size: number;
  /** Left out, the hexagon is hollow. */
  fill?: string;
  /** How many times wider it is than a regular one. */
  stretch?: number;
}

export function Hexagon({ size, fill = 'none', stretch = 1 }: HexagonProps): ReactElement {
  const theme = useTheme();
  const half = 9.1 * stretch;
  return (
    <Svg
      width={size * stretch}
      height={size}
      viewBox={`0 0 ${24 * stretch} 24`}
      aria-hidden
      style={{ flexShrink: 0 }}
    >
      <Path
        d={`M${12 * stretch} 1.5l${half} 5.25v10.5l${-half} 5.25l${-half} -5.25v-10.5z`}
        fill={fill}
        stroke={theme.solid}
        strokeWidth={24 / size}
      />
    </Svg>
  );
}
