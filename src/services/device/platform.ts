import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { AppState, Platform } from "react-native";

import type { PlatformService } from "../types";

export const platform: PlatformService = {
  os: Platform.OS === "ios" ? "ios" : "android",
  createId: randomUUID,
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
  getCountry: () => getLocales()[0].regionCode ?? "GB",
  // iOS is `inactive` under a system prompt, which is still the foreground.
  isInForeground: () => AppState.currentState !== "background",
  onForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
