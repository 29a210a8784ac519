import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/stores/settings';

/** Thin lines on a 24-unit grid. */
const PATHS = {
  back: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M6 9l6 6 6-6',
  backTwice: 'M12 5l-7 7 7 7M19 5l-7 7 7 7',
  forwardTwice: 'M5 5l7 7-7 7M12 5l7 7-7 7',
  plus: 'M12 4v16M4 12h16',
  dash: 'M6 12h12',
  close: 'M6 6l12 12M18 6L6 18',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  search: 'M10.5 4a6.5 6.5 0 100 13 6.5 6.5 0 000-13zM15.3 15.3L20.5 20.5',
  settings: 'M12 2.5l8.2 4.75v9.5L12 21.5l-8.2-4.75v-9.5zM12 9a3 3 0 100 6 3 3 0 000-6z',
  bell: 'M4.5 17.5h15L17.5 14.5V10a5.5 5.5 0 00-11 0v4.5zM10 20.5h4',
  snooze:
    'M12 5.5a7.5 7.5 0 100 15 7.5 7.5 0 000-15zM9.5 10.3h5l-5 5.4h5M3.5 6.5L7 3.5M20.5 6.5L17 3.5',
  repeat: 'M4 11V8h15M16 5l3 3-3 3M20 13v3H5M8 19l-3-3 3-3',
  clip: 'M16.5 8v8.5a4.5 4.5 0 01-9 0V6.5a3 3 0 016 0V16a1.5 1.5 0 01-3 0V8',
  bin: 'M4 7h16M9.5 7V4h5v3M6.5 7l1 13h9l1-13M10.3 10.5v6M13.7 10.5v6',
  grip: 'M5 8h14M5 12h14M5 16h14',
  more: 'M12 4.5v2M12 11v2M12 17.5v2',
  pin: 'M8 3.5h8M9.5 3.5v6L6.5 14h11l-3-4.5v-6M12 14v6.5',
  camera: 'M3 7.5h4.5L9 5h6l1.5 2.5H21V19H3zM12 9.5a3.5 3.5 0 100 7 3.5 3.5 0 000-7z',
  share: 'M12 15V3.5M8 7.5l4-4 4 4M5 12v8.5h14V12',
  italic: 'M10.5 6h7M6.5 18h7M14 6l-4 12',
  bullets: 'M4 6h1.5M9 6h11M4 12h1.5M9 12h11M4 18h1.5M9 18h11',
  checklist: 'M3.5 7l2 2 3.5-4M12 7h8.5M3.5 16l2 2 3.5-4M12 16h8.5',
  lock: 'M5 10.5h14V21H5zM8 10.5V7a4 4 0 018 0v3.5M12 14v3.5',
} as const;

export type IconName = keyof typeof PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={color ?? theme.text}
        strokeWidth={28 / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
