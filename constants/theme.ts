import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** What a component is drawn on: the screen, a card or sheet, or the one dark card of a screen. */
export type SurfaceKind = 'background' | 'surface' | 'inverse';

export const TONES = ['neutral', 'accent', 'success', 'warning', 'error', 'info'] as const;

/** A meaning with a text color (`colors[tone]`) and a fill (`colors[`${tone}Container`]`). */
export type Tone = (typeof TONES)[number];

const LIGHT_COLORS = {
  background: '#F4F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#EEEEF2',
  /** Floats above cards: the tab bar. */
  surfaceRaised: '#FFFFFF',
  /** The fill of a secondary control; it depends on the surface behind the control. */
  control: '#FFFFFF',
  divider: '#E4E4E9',
  outline: '#85858E',
  onSurface: '#1B1B1F',
  onSurfaceVariant: '#55555D',
  primary: '#121317',
  onPrimary: '#FFFFFF',
  inverseSurface: '#121317',
  neutral: '#55555D',
  neutralContainer: '#EEEEF2',
  accent: '#5B3FE0',
  accentContainer: '#ECE7FE',
  success: '#12703A',
  successContainer: '#DDF3E5',
  warning: '#855000',
  warningContainer: '#FDEFD0',
  error: '#B8341F',
  errorContainer: '#FCE4DF',
  info: '#2853CC',
  infoContainer: '#E1E9FE',
  indicator: '#B87400',
  selection: '#B8A4F8',
  onSelection: '#121317',
  brand: '#D9F24B',
  onBrand: '#121317',
  plot: '#EDF0E8',
  plotGrid: '#DDE2D6',
  scrim: 'rgba(18, 19, 23, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#1A1A1D',
  surface: '#242428',
  surfaceVariant: '#313137',
  surfaceRaised: '#313137',
  control: '#242428',
  divider: '#36363C',
  outline: '#7A7A83',
  onSurface: '#E6E6E9',
  onSurfaceVariant: '#B1B1B8',
  primary: '#D8D8DC',
  onPrimary: '#18181B',
  inverseSurface: '#2F2F35',
  neutral: '#B1B1B8',
  neutralContainer: '#313137',
  accent: '#BCA9FA',
  accentContainer: '#3A3454',
  success: '#5BD992',
  successContainer: '#1F3D2D',
  warning: '#F2B740',
  warningContainer: '#43371C',
  error: '#FF9280',
  errorContainer: '#492A26',
  info: '#97B3FF',
  infoContainer: '#28324F',
  indicator: '#F2B740',
  selection: '#B8A4F8',
  onSelection: '#121317',
  brand: '#D9F24B',
  onBrand: '#121317',
  plot: '#141715',
  plotGrid: '#252A26',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  scheme: ColorScheme;
  surfaceKind: SurfaceKind;
  colors: Colors;
}

function createThemes(scheme: ColorScheme, colors: Colors): Record<SurfaceKind, Theme> {
  const inverseColors: Colors = {
    ...DARK_COLORS,
    surface: colors.inverseSurface,
    surfaceVariant: '#414148',
    control: '#414148',
    divider: '#414148',
    onSurface: '#FFFFFF',
    primary: '#FFFFFF',
  };
  const surfaceColors: Colors = { ...colors, control: colors.surfaceVariant };
  return {
    background: { scheme, surfaceKind: 'background', colors },
    surface: { scheme, surfaceKind: 'surface', colors: surfaceColors },
    inverse: { scheme, surfaceKind: 'inverse', colors: inverseColors },
  };
}

export const THEMES: Record<ColorScheme, Record<SurfaceKind, Theme>> = {
  light: createThemes('light', LIGHT_COLORS),
  dark: createThemes('dark', DARK_COLORS),
};

/** The radial tints of the light background; centers and radii are fractions of the screen. */
export const BACKGROUND_TINTS = [
  { color: '#E4DDF8', x: 0.05, y: 0.02, radiusX: 0.95, radiusY: 0.45 },
  { color: '#EDF4CB', x: 1, y: 0.1, radiusX: 0.7, radiusY: 0.36 },
  { color: '#F5E8D2', x: 0.95, y: 1, radiusX: 0.8, radiusY: 0.42 },
  { color: '#DDE4F7', x: 0, y: 0.88, radiusX: 0.65, radiusY: 0.38 },
] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 4, card: 8, sheet: 16, full: 999 } as const;
export const GUTTER = SPACING.lg;
export const MAX_CONTENT_WIDTH = 720;
export const MIN_TOUCH_SIZE = 44;
export const MAIN_ACTION_SIZE = 48;

export const SHADOWS = {
  card: '0 2px 10px rgba(18, 19, 23, 0.05)',
  floating: '0 4px 20px rgba(18, 19, 23, 0.16)',
  pin: '0 1px 4px rgba(18, 19, 23, 0.3)',
} as const;

const LIGHT = 'Manrope_300Light';
const REGULAR = 'Manrope_400Regular';
const MEDIUM = 'Manrope_500Medium';
const SEMIBOLD = 'Manrope_600SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: LIGHT, fontSize: 40, lineHeight: 44, fontVariant: ['tabular-nums'] },
  pageTitle: { fontFamily: MEDIUM, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  detailTitle: { fontFamily: MEDIUM, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Body text follows the system size up to 200%; text that starts large grows less. */
export const MAX_FONT_SCALE = 2;
export const MAX_TITLE_FONT_SCALE = 1.4;
