import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/stores/settings';

interface HexagonProps {
  size: number;
  /** Left out, the hexagon is hollow. */
  fill?: string;
}

export function Hexagon({ size, fill = 'none' }: HexagonProps): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d="M12 1.5l9.1 5.25v10.5L12 22.5l-9.1-5.25V6.75z"
        fill={fill}
        stroke={theme.solid}
        strokeWidth={24 / size}
      />
    </Svg>
  );
}
