import { View } from "react-native";

import { useIsShortWindow } from "../../hooks/common/useIsShortWindow";
import type { UnknownPositionStatus } from "../../hooks/nearby/useNearbyPosition";
import { useLocationRemedies } from "../../hooks/trip/useLocationRemedies";
import { useServices } from "../../store/ServicesContext";
import { AppText } from "../common/AppText";
import { EmptyState } from "../common/EmptyState";
import { SkeletonRows } from "../common/SkeletonRows";

type Props = { status: UnknownPositionStatus; onRetry(): Promise<void> };

const SWITCH_ON_INSTRUCTIONS = {
  ios: "Switch on Location Services in Settings, under Privacy & Security.",
  android: "Swipe down from the top of the screen and switch on Location.",
};

/** Says why there is no position, and offers the action that can get one. */
export function UnknownPositionState({ status, onRetry }: Props) {
  const { os } = useServices().platform;
  const { openSettings, requestLocation } = useLocationRemedies();
  const isShortWindow = useIsShortWindow();

  if (status === "locating") {
    return (
      <View>
        <AppText aria-hidden variant="secondary" color="textMuted">
          Finding your position…
        </AppText>
        <SkeletonRows rowCount={6} label="Finding your position" />
      </View>
    );
  }

  const retry = { label: "Try again", onPress: onRetry };
  const contentByStatus = {
    undetermined: {
      title: "See what’s around you",
      message:
        "Shoreward uses your location to find the nearest ports, VHF channels, lifeboat stations and dive sites.",
      action: { label: "Continue", onPress: () => requestLocation.onPress().then(onRetry) },
    },
    denied: {
      title: "Nearby needs your location",
      message: "Allow Shoreward to use your location in Settings, then come back here.",
      action: openSettings,
    },
    disabled: {
      title: "Location is switched off",
      message: SWITCH_ON_INSTRUCTIONS[os],
      // Android opens the app's own settings page, which has no way to the phone's location switch.
      action: os === "ios" ? openSettings : retry,
    },
    noFix: {
      title: "No position yet",
      message: "Your phone hasn’t found where you are. It works best with a clear view of the sky.",
      action: retry,
    },
  };

  return (
    <EmptyState
      illustration={status === "noFix" ? "buoy" : "location"}
      isCompact={isShortWindow}
      {...contentByStatus[status]}
    />
  );
}
