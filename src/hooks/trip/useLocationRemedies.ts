import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";

/** Returns the buttons that lead to location access. */
export function useLocationRemedies() {
  const { linking, location, tracker } = useServices();
  const runAction = useGuardedAction();

  async function requestPermission() {
    await location.requestWhileInUsePermission();
    await tracker.refreshLocationAccess();
  }

  return {
    openSettings: {
      label: "Open Settings",
      onPress: () => runAction("Couldn’t open Settings", linking.openSettings),
    },
    requestLocation: {
      label: "Allow location",
      onPress: () => runAction("Couldn’t ask for your location", requestPermission),
    },
  };
}
