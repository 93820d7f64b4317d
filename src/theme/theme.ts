import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  type Colors,
  DARK_COLORS,
  DARK_TINTS,
  LIGHT_COLORS,
  LIGHT_TINTS,
  type Tint,
  type TintName,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Record<TintName, Tint>;
}

/** A theme color, or the foreground of a tint. */
export type ColorName = keyof Colors | TintName;

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS, tints: LIGHT_TINTS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, tints: DARK_TINTS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColor(colorName: ColorName): string {
  const { colors, tints } = useTheme();
  return isTintName(colorName) ? tints[colorName].foreground : colors[colorName];
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

function isTintName(colorName: ColorName): colorName is TintName {
  return colorName in LIGHT_TINTS;
}
