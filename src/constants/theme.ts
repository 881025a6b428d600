export type ColorScheme = 'light' | 'dark';

const ACCENTS = {
  lime: '#bcdc64',
  violet: '#7676ee',
  lavender: '#a3a3f4',
  success: '#37c976',
  warning: '#ff9134',
  error: '#fd504f',
  gold: '#fed376',
  silver: '#d4d5d6',
  bronze: '#ffb577',
  sky: '#5bc8ff',
  white: '#ffffff',
  black: '#000000',
  'on-accent': '#16181b',
};

const LIGHT_COLORS = {
  ...ACCENTS,
  page: '#f4f4f5',
  surface: '#ffffff',
  raised: '#ffffff',
  well: '#ebebed',
  line: '#e4e4e8',
  'card-line': '#ffffff',
  'field-line': '#8a8b8f',
  inverse: '#1b1d21',
  'on-inverse': '#ffffff',
  primary: '#16181b',
  secondary: '#55575c',
  muted: '#7f8185',
  'lime-text': '#4f5d2a',
  'violet-text': '#5454a9',
  'success-text': '#1e6f41',
  'warning-text': '#8c501d',
  'error-text': '#b43938',
  'lime-soft': '#ebf4d3',
  'violet-soft': '#e4e4fb',
  'success-soft': '#d9f4e4',
  'warning-soft': '#fee8d6',
  'error-soft': '#ffe5e5',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...ACCENTS,
  page: '#16181b',
  surface: '#232529',
  raised: '#2a2d33',
  well: '#1b1d21',
  line: '#33363d',
  'card-line': '#33363d',
  'field-line': '#74767b',
  inverse: '#ffffff',
  'on-inverse': '#16181b',
  primary: '#ffffff',
  secondary: '#aaabad',
  muted: '#8a8b8f',
  'lime-text': '#c9e383',
  'violet-text': '#adadf5',
  'success-text': '#5fd491',
  'warning-text': '#ffa75d',
  'error-text': '#fe8a89',
  'lime-soft': '#38402d',
  'violet-soft': '#343550',
  'success-soft': '#254235',
  'warning-soft': '#4f3b2b',
  'error-soft': '#4a2d30',
};

/** The source of both the Tailwind colour classes and `useThemeColors`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const LAYOUT = {
  gutter: 20,
  columnWidth: 450,
  wideColumnWidth: 1100,
  tabBarHeight: 66,
};
