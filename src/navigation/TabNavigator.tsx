import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TabParamList } from "./types";
import { Icon } from "../components/common/Icon";
import { HistoryScreen } from "../screens/history/HistoryScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { NearbyScreen } from "../screens/nearby/NearbyScreen";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { sizes } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Home: "home", History: "time", Nearby: "compass", Profile: "person" } as const;

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: { height: sizes.button + insets.bottom },
        tabBarLabelStyle: styles.label,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={focused ? "primary" : "textMuted"}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Nearby" component={NearbyScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16, fontWeight: "600" } });
