export type ColorScheme = 'light' | 'dark';

const lightColors = {
  canvas: '#F5F7FB',
  card: '#FFFFFF',
  field: '#F0F4FA',
  border: '#DFE6F0',
  text: '#10233D',
  secondary: '#53687F',
  accent: '#1D64CE',
  accentSurface: '#E7EFFC',
  warning: '#8A5300',
  warningSurface: '#FFF1D0',
  critical: '#B92533',
  criticalSurface: '#FDE9EB',
  positive: '#0B7249',
  positiveSurface: '#E1F5EA',
  /** Text on a fill of `accent`, `critical` or `text`. */
  onFill: '#FFFFFF',
  headerWash: '#BBD5FA',
  /** Secondary text on `headerWash`, where `secondary` falls below 4.5:1. */
  headerSecondary: '#3A4F69',
  band: '#DAEDE3',
  scrim: 'rgba(16, 35, 61, 0.45)',
  glassTint: 'rgba(255, 255, 255, 0.82)',
  seriesBlue: '#1D64CE',
  seriesTeal: '#0A7A72',
  seriesMagenta: '#B92F78',
  seriesViolet: '#6F45CF',
  seriesOlive: '#4A7411',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  canvas: '#0A1220',
  card: '#141F33',
  field: '#1C2A42',
  border: '#26354F',
  text: '#EDF2FA',
  secondary: '#9FB0C7',
  accent: '#78AEFF',
  accentSurface: '#17305A',
  warning: '#FFC65C',
  warningSurface: '#3A2C10',
  critical: '#FF8F98',
  criticalSurface: '#401A22',
  positive: '#63D9A0',
  positiveSurface: '#10352A',
  onFill: '#0A1220',
  headerWash: '#16356B',
  headerSecondary: '#B4C3D8',
  band: '#1F3D43',
  scrim: 'rgba(0, 0, 0, 0.6)',
  glassTint: 'rgba(20, 31, 51, 0.82)',
  seriesBlue: '#78AEFF',
  seriesTeal: '#45D3C5',
  seriesMagenta: '#FF8CC2',
  seriesViolet: '#B79CFF',
  seriesOlive: '#A9D56A',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** A meaning, as a foreground on its surface. */
export const TONES = {
  neutral: { foreground: 'secondary', surface: 'field' },
  accent: { foreground: 'accent', surface: 'accentSurface' },
  warning: { foreground: 'warning', surface: 'warningSurface' },
  critical: { foreground: 'critical', surface: 'criticalSurface' },
  positive: { foreground: 'positive', surface: 'positiveSurface' },
} as const satisfies Record<string, { foreground: ColorName; surface: ColorName }>;
export type Tone = keyof typeof TONES;

/** For the wordmark, the icon and the splash screen only. */
export const BRAND_GRADIENT = ['#E23D55', '#B92F9A'] as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, field: 12, card: 18, sheet: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const MOTION_DURATION_MS = 200;

export const SHADOWS = {
  card: '0px 4px 16px rgba(16, 35, 61, 0.07)',
  floating: '0px 6px 20px rgba(16, 35, 61, 0.14)',
} as const;

export const MAX_WIDTH = { readable: 700, wide: 1100 } as const;
