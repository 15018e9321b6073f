import { createContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors } from "./colors";

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

type Props = { children: ReactNode };

/** Follows the system's colour scheme with one subscription for the whole tree. */
export function ThemeProvider({ children }: Props) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
