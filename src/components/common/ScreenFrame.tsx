import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "../../theme/useTheme";

type Props = { children: ReactNode };

/** The background and safe area of a screen that brings its own list. Other screens use Screen. */
export function ScreenFrame({ children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        styles.frame,
        { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
