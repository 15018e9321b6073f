import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === "dark";
  return { colors: isDark ? darkColors : lightColors, isDark };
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
