import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export { tones, type ColorName, type Tone } from './colors';
export { fontAssets, fonts, maxFontScales, typography, type TextVariant } from './typography';

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { field: 12, button: 14, card: 16, pass: 20, sheet: 24, round: 999 } as const;
export const sizes = { control: 52, touchTarget: 48 } as const;

export type Spacing = keyof typeof spacing;
type Gradient = readonly [string, string];

interface Theme {
  isDark: boolean;
  colors: Colors;
  headerGradient: Gradient;
  passGradient: Gradient;
  inactivePassGradient: Gradient;
  levelColors: readonly string[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  headerGradient: ['#1B3B6F', '#12294F'],
  passGradient: ['#22508F', '#12294F'],
  inactivePassGradient: ['#414E66', '#273247'],
  levelColors: ['#0D9488', '#0284C7', '#7C3AED', '#EA580C'],
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  headerGradient: ['#16305B', '#0E1F3D'],
  levelColors: ['#2DD4BF', '#38BDF8', '#A78BFA', '#FB923C'],
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
