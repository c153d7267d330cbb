import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { palettes, type Palette } from './tokens';

const LARGE_FONT_SCALE = 1.3;
const SHORT_SCREEN_HEIGHT = 740;

function useScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function stylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** When true, what sits side by side is stacked. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** When true, the planner has no room for its map. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
