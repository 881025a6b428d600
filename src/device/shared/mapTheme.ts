import {THEME_COLORS} from '../../constants/theme';

const {light, dark} = THEME_COLORS;

export const MAP_COLORS = {
  light: {
    land: '#eef1e6',
    water: '#d6dcf2',
    road: '#d3d9c6',
    label: light.secondary,
    control: light.raised,
  },
  dark: {
    land: '#1c1e22',
    water: '#23264a',
    road: '#3d4048',
    label: dark.secondary,
    control: dark.raised,
  },
};

/** The same in both themes. */
export const MARKER_COLORS = {
  pin: light.lime,
  selectedPin: light.violet,
  cluster: light['violet-text'],
  clusterHalo: `${light.violet}59`,
  clusterText: light.white,
  outline: light['on-accent'],
};

export const MARKER_SIZE = 44;

/** Drawn in a MARKER_SIZE square, with the tip at the middle of the bottom edge. */
export const PIN_PATH =
  'M22 43C13 34.5 7 27 7 18a15 15 0 0 1 30 0c0 9-6 16.5-15 25Z';
export const PIN_DOT_PATH = 'M17 18a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z';
