import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

/** Fixes the colour scheme of a subtree, such as the photo viewer. Null follows the system. */
export const ColorSchemeOverride = createContext<'light' | 'dark' | null>(null);

export function useIsDark(): boolean {
  const systemScheme = useColorScheme();
  return (use(ColorSchemeOverride) ?? systemScheme) === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds one style sheet for each colour scheme, and returns a hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
