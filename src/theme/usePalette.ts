import { use } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeNameContext } from './ThemeProvider';
import { PALETTES, type Palette } from './tokens';

export function usePalette(): Palette {
  return PALETTES[use(ThemeNameContext)];
}

/** Builds a component's styles once per theme, and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByTheme[use(ThemeNameContext)];
  };
}
