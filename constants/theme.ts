export interface Palette {
  scheme: 'light' | 'dark';
  gradient: readonly [string, string];
  /** Surfaces are one tint at low opacity over the gradient. */
  card: string;
  field: string;
  pressed: string;
  /** Behind a sheet. */
  scrim: string;
  /** Outlines, and the fill of whatever is chosen. */
  solid: string;
  onSolid: string;
  text: string;
  secondText: string;
  error: string;
}

const surfaces = (tint: string): Pick<Palette, 'card' | 'field' | 'pressed'> => ({
  card: `${tint}10`,
  field: `${tint}1F`,
  pressed: `${tint}40`,
});

export const PALETTES: Record<Palette['scheme'], Palette> = {
  light: {
    scheme: 'light',
    gradient: ['#BEB4FF', '#ACA0FD'],
    ...surfaces('#0B004F'),
    scrim: '#0B004F80',
    solid: '#0B004F',
    onSolid: '#E6E1FF',
    text: '#0B004F',
    secondText: '#2A2066',
    error: '#620008',
  },
  dark: {
    scheme: 'dark',
    gradient: ['#04030E', '#0B0727'],
    ...surfaces('#4627FF'),
    scrim: '#04030EC0',
    solid: '#644BFF',
    onSolid: '#FFFFFF',
    text: '#C9C0FF',
    secondText: '#9E8EFF',
    error: '#FF5C85',
  },
};

export const SWATCHES = {
  red: '#FF5C6C',
  orange: '#FF9F43',
  yellow: '#F7DF5A',
  green: '#3FD98A',
  teal: '#3FD8E6',
  blue: '#4D8DFF',
  violet: '#9B5CFF',
  pink: '#FF8AD8',
} as const;
export const ON_SWATCH = '#04030E';

export const GAP = 5;
export const PADDING = 10;
export const RADIUS = 5;
export const ROW_HEIGHT = 50;
/** The least that a thumb can hit. */
export const TARGET = 44;
export const MOTION_MS = 125;

export const FONTS = { regular: 'Oxanium_400Regular', bold: 'Oxanium_600SemiBold' } as const;
export const FONT_SIZES = { tiny: 11, small: 14, body: 16, large: 19, figure: 31 } as const;
