import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { PALETTES, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return PALETTES[useContext(ColorSchemeContext)];
}

/** Builds one style sheet for each color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
