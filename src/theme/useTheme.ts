import { use } from "react";
import { StyleSheet } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";
import { ThemeContext } from "./ThemeProvider";

export function useTheme(): { colors: Colors; isDark: boolean } {
  return use(ThemeContext);
}

/** Creates a style sheet for each theme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
