import { StatusBar } from "expo-status-bar";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { RootView } from "./src/components/common/RootView";
import { CrashBoundary } from "./src/components/emergency/CrashBoundary";
import { RootNavigator } from "./src/navigation/RootNavigator";
import type { AppServices } from "./src/services/appServices";
import { ServicesContext } from "./src/store/ServicesContext";
import { ThemeProvider } from "./src/theme/ThemeProvider";

type Props = { services: AppServices };

export function App({ services }: Props) {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <RootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </RootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
