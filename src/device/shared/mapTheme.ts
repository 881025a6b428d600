export const MAP_COLORS = {
  light: {land: '#fbfbfc', water: '#d6dcf2', road: '#e4e4e8', label: '#55575c'},
  dark: {land: '#2a2d33', water: '#171a2b', road: '#3d4048', label: '#aaabad'},
};

export const MARKER_COLORS = {
  pin: '#bcdc64',
  selectedPin: '#7676ee',
  cluster: '#5454a9',
  clusterHalo: '#7676ee59',
  clusterText: '#ffffff',
  outline: '#16181b',
};

export const MARKER_SIZE = 44;

/** Drawn in a MARKER_SIZE square, with the tip at the middle of the bottom edge. */
export const PIN_PATH =
  'M22 43C13 34.5 7 27 7 18a15 15 0 0 1 30 0c0 9-6 16.5-15 25Z';
export const PIN_DOT_PATH = 'M17 18a5 5 0 1 0 10 0a5 5 0 1 0-10 0Z';
