import { useNavigation } from "@react-navigation/native";

import { useServices } from "../../store/ServicesContext";

/** Returns a function that resolves to true if no trip is active, and otherwise offers to show it. */
export function useActiveTripGuard(): () => Promise<boolean> {
  const { dialogs, tracker } = useServices();
  const navigation = useNavigation();

  return async function ensureNoActiveTrip() {
    const { activeTrip, remoteTrip } = tracker.store.getState();
    if (!activeTrip && !remoteTrip) return true;

    const shouldShowTrip = await dialogs.askConfirmation({
      title: "You already have a trip under way",
      message: activeTrip
        ? "End it before you start another."
        : "This phone isn’t tracking it. Resume it or end it before you start another.",
      confirmLabel: "Show trip",
    });
    if (shouldShowTrip) {
      if (activeTrip) navigation.navigate("ActiveTrip");
      else navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    }
    return false;
  };
}
