import {createContext, useContext} from 'react';
import {
  THEME_COLORS,
  type ColorScheme,
  type ThemeColors,
} from '../constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Token values for props that take no class, such as an SVG fill. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorSchemeName()];
}
