import { PortalProvider } from "@gorhom/portal";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useTheme } from "../theme/useTheme";

type Props = { children: ReactNode };

/** The themed navigation container, with the host in which modal sheets render. */
export function NavigationRoot({ children }: Props) {
  const { colors, isDark } = useTheme();
  const theme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };

  return (
    <NavigationContainer theme={theme}>
      <PortalProvider>{children}</PortalProvider>
    </NavigationContainer>
  );
}
