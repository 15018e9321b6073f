import { useNavigation } from "@react-navigation/native";

import { useEndTrip } from "./useEndTrip";
import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";
import { useTrackerState } from "../common/useTrackerState";

/** Returns the offers for a trip that is active on the server but not on this phone, if there is one. */
export function useRemoteTripActions() {
  const { dialogs, tracker } = useServices();
  const navigation = useNavigation();
  const remoteTrip = useTrackerState((state) => state.remoteTrip);
  const runAction = useGuardedAction();
  const confirmEnd = useEndTrip({ isRemote: true });

  function confirmSwitch(): Promise<boolean> {
    return dialogs.askConfirmation({
      title: "Switch to your other trip?",
      message: "The trip that you started on this phone ends, and its track is kept.",
      confirmLabel: "Switch",
    });
  }

  async function handleResume() {
    if (tracker.store.getState().activeTrip && !(await confirmSwitch())) return;
    const isResumed = await runAction("Couldn’t resume the trip", tracker.resumeRemoteTrip);
    if (isResumed) navigation.navigate("ActiveTrip", undefined, { pop: true });
  }

  if (!remoteTrip) return [];
  return [
    { label: "Resume that trip", onPress: handleResume },
    { label: "End that trip", onPress: () => confirmEnd(remoteTrip) },
  ];
}
