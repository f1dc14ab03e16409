import type { TextStyle } from 'react-native';

const darkColors = {
  page: '#14181c',
  card: '#1e2328',
  fill: '#2c3440',
  text: '#e4e7ec',
  muted: '#9ba6b6',
  line: 'rgba(255, 255, 255, 0.08)',
  lineStrong: 'rgba(255, 255, 255, 0.2)',
  primary: '#00e054',
  onPrimary: '#14181c',
  attacking: '#00e054',
  passing: '#5cb3ff',
  dribbling: '#ffb020',
  defending: '#b9a0ff',
  rating: '#facc15',
  bronze: '#e0a070',
  warning: '#ffb020',
  error: '#ff7b7b',
  scrim: 'rgba(0, 0, 0, 0.64)',
  // Photos, videos and hue gradients look the same in both themes, and so does the text over them.
  media: '#000000',
  onMedia: '#ffffff',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...darkColors,
  page: '#f5f4f1',
  card: '#ffffff',
  fill: '#ebe9e3',
  text: '#14181c',
  muted: '#596066',
  line: 'rgba(0, 0, 0, 0.1)',
  lineStrong: 'rgba(0, 0, 0, 0.24)',
  primary: '#007524',
  onPrimary: '#ffffff',
  attacking: '#007524',
  passing: '#0b5cad',
  dribbling: '#8a5200',
  defending: '#6236c9',
  rating: '#7a5f00',
  bronze: '#8c4a1a',
  warning: '#8a5200',
  error: '#b81432',
};

// Each weight is its own family: Android ignores fontWeight on a font loaded at run time.
const fonts = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  condensed: 'BarlowCondensed_600SemiBold',
} as const;

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle & { fontSize: number; lineHeight: number } {
  return { fontFamily: fonts.condensed, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

const typography = {
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 17 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 1, textTransform: 'uppercase' },
  condensed: { fontFamily: fonts.condensed, fontSize: 15, lineHeight: 17 },
  figureXs: createFigureStyle(13, 16),
  figureSm: createFigureStyle(15, 18),
  figureMd: createFigureStyle(22, 26),
  figureLg: createFigureStyle(26, 30),
  figureXl: createFigureStyle(34, 38),
  figureXxl: createFigureStyle(44, 50),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const sharedTokens = {
  fonts,
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 },
  radii: { picture: 4, control: 6, card: 8, sheet: 12, full: 999 },
  borders: { thin: 1, thick: 2, accent: 3 },
  iconSizes: { xs: 12, sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 },
  sizes: {
    touchTarget: 44,
    field: 48,
    multilineField: 120,
    actionButton: 64,
    header: 52,
    tabBar: 56,
    progressBar: 6,
    dot: 8,
    dayCell: 36,
    hero: 170,
    dialog: 340,
    column: 520,
  },
  opacity: { tint: 0.12, disabled: 0.4, pressed: 0.6 },
  durations: { flash: 180, transition: 220, pulse: 900 },
};

export type Theme = typeof sharedTokens & { isDark: boolean; colors: Record<ColorName, string> };
export type IconSize = keyof Theme['iconSizes'];

export const darkTheme: Theme = { ...sharedTokens, isDark: true, colors: darkColors };
export const lightTheme: Theme = { ...sharedTokens, isDark: false, colors: lightColors };
