import type { UnknownPositionStatus } from "../../hooks/nearby/useNearbyPosition";
import { useGuardedAction } from "../../hooks/trip/useGuardedAction";
import { useServices } from "../../store/ServicesContext";
import { EmptyState } from "../common/EmptyState";
import { SkeletonRows } from "../common/SkeletonRows";

type Props = { status: UnknownPositionStatus; onRetry(): Promise<void> };

/** Says why there is no position, and offers the action that can get one. */
export function UnknownPositionState({ status, onRetry }: Props) {
  const { linking, location, platform, tracker } = useServices();
  const runGuarded = useGuardedAction();

  async function requestPermission() {
    await location.requestWhileInUsePermission();
    await tracker.refreshLocationAccess();
    await onRetry();
  }

  const settingsAction = {
    label: "Open Settings",
    onPress: () => runGuarded("Settings didn’t open", linking.openSettings),
  };

  switch (status) {
    case "locating":
      return <SkeletonRows rowCount={6} label="Finding your position" />;
    case "undetermined":
      return (
        <EmptyState
          illustration="location"
          title="See what’s around you"
          message="Shoreward uses your location to find the nearest ports, VHF channels, lifeboat stations and dive sites."
          action={{
            label: "Continue",
            onPress: () => runGuarded("Couldn’t ask for your location", requestPermission),
          }}
        />
      );
    case "denied":
      return (
        <EmptyState
          illustration="location"
          title="Nearby needs your location"
          message="Allow Shoreward to use your location in Settings, then come back here."
          action={settingsAction}
        />
      );
    case "disabled":
      return (
        <EmptyState
          illustration="location"
          title="Location is switched off"
          message={
            platform.os === "ios"
              ? "Switch on Location Services in Settings, under Privacy & Security."
              : "Swipe down from the top of the screen and switch on Location."
          }
          action={platform.os === "ios" ? settingsAction : { label: "Try again", onPress: onRetry }}
        />
      );
    case "noFix":
      return (
        <EmptyState
          illustration="buoy"
          title="No position yet"
          message="Your phone hasn’t found where you are. It works best with a clear view of the sky."
          action={{ label: "Try again", onPress: onRetry }}
        />
      );
  }
}
