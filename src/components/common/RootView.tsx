import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { createThemedStyles } from "../../theme/useTheme";

type Props = { children: ReactNode };

export function RootView({ children }: Props) {
  const styles = useStyles();
  return <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>;
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
