import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Battery from "expo-battery";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { sendSMSAsync } from "expo-sms";
import * as StoreReview from "expo-store-review";

import type { ServiceComponents } from "../componentTypes";
import type { Services } from "../types";
import { dialogs } from "./dialogs";
import { createLocationService } from "./location";
import { MapLine } from "./map/MapLine";
import { MapMarker } from "./map/MapMarker";
import { MapView } from "./map/MapView";
import { network } from "./network";
import { createNotificationService } from "./notifications";
import { platform } from "./platform";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { TimePicker } from "./TimePicker";

type HostedServices = Pick<Services, "functionsUrl" | "auth" | "crashReports" | "push">;

const HAPTIC_FEEDBACK = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** Adds the phone's own services to the hosted ones that an entry point chose. */
export function createDeviceServices(hostedServices: HostedServices): Services {
  const { crashReports } = hostedServices;
  return {
    ...hostedServices,
    battery: {
      async getLevelPercent() {
        const level = await Battery.getBatteryLevelAsync();
        return level < 0 ? null : Math.round(level * 100);
      },
      isOptimisationEnabled: Battery.isBatteryOptimizationEnabledAsync,
    },
    clock: {
      now: Date.now,
      setTimer(callback, delayMs) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
      },
    },
    components: {
      MapView,
      MapMarker,
      MapLine,
      TimePicker,
      SheetTextInput: BottomSheetTextInput as ServiceComponents["SheetTextInput"],
    },
    dialogs,
    haptics: {
      playFeedback: (kind) => void HAPTIC_FEEDBACK[kind]().catch(crashReports.captureError),
    },
    linking: {
      openUrl,
      openSettings: Linking.openSettings,
      dialNumber: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
    },
    location: createLocationService(crashReports),
    network,
    notifications: createNotificationService(),
    platform,
    secureStorage,
    sharing,
    sms: {
      openComposer: async (phoneNumbers, text) => (await sendSMSAsync(phoneNumbers, text)).result,
    },
    storage: AsyncStorage,
    storeReview: {
      requestReview: StoreReview.requestReview,
      async openStorePage() {
        const storeUrl = StoreReview.storeUrl();
        if (!storeUrl) throw new Error("The app config has no store URL; set APP_STORE_URL");
        await openUrl(storeUrl);
      },
    },
  };
}
