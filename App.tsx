import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashBoundary } from "./src/components/emergency/CrashBoundary";
import { RootNavigator } from "./src/navigation/RootNavigator";
import type { AppServices } from "./src/services/appServices";
import { ServicesContext } from "./src/store/ServicesContext";
import { createThemedStyles } from "./src/theme/useTheme";

type Props = { services: AppServices };

export function App({ services }: Props) {
  const styles = useStyles();
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
