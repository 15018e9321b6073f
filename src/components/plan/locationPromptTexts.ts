import type { LocationPrompt } from "../../hooks/plan/useLocationPermission";
import type { PlatformService } from "../../services/types";

type PromptText = { title: string; message: string };

/** Each OS's own names for its settings. */
const SETTING_NAMES = {
  ios: { always: "Change to Always Allow", location: "Privacy & Security, then Location Services" },
  android: { always: "Allow all the time", location: "Location" },
};

export function getLocationPromptText(
  kind: LocationPrompt["kind"] | "resolved",
  os: PlatformService["os"],
): PromptText {
  switch (kind) {
    case "whileInUse":
      return {
        title: "Allow your location",
        message:
          "Shoreward uses it to put you on the map and, during a trip, to send your position ashore. If you’re late, your contacts can see where you last were.",
      };
    case "always":
      return {
        title: "Keep tracking in your pocket",
        message: `To keep sending your position when the app is closed or your phone is locked, choose “${SETTING_NAMES[os].always}” next. Shoreward tracks you only during a trip.`,
      };
    case "denied":
      return {
        title: "Location isn’t allowed",
        message:
          "Shoreward can’t find you or start a trip without it. Allow location in Settings, then come back here.",
      };
    case "disabled":
      return {
        title: "Location is switched off",
        message: `Shoreward can’t find you or start a trip without it. In your phone’s Settings, go to ${SETTING_NAMES[os].location}, and switch it on.`,
      };
    case "resolved":
      return { title: "Location is on", message: "You can carry on from where you were." };
  }
}
