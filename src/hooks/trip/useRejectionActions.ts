import { useNavigation } from "@react-navigation/native";

import { useRemoteTripActions } from "./useRemoteTripActions";
import { useServices } from "../../store/ServicesContext";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { useGuardedAction } from "../common/useGuardedAction";

/** Returns the remedies for the request that the server refused, or none if it refused nothing. */
export function useRejectionActions({ trip, status }: TrackedTrip) {
  const { dialogs, tracker } = useServices();
  const navigation = useNavigation();
  const runAction = useGuardedAction();
  const remoteTripActions = useRemoteTripActions();

  function handleResolve() {
    return runAction("That didn’t work", () => tracker.resolveRejection(trip.id));
  }

  async function handleDiscard() {
    const isConfirmed = await dialogs.askConfirmation({
      title: "Remove this trip from your phone?",
      message: "Anything unsent is deleted for good. This does not cancel an overdue alert.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await runAction("Couldn’t remove it", () => tracker.discardTrip(trip.id));
  }

  if (status.kind !== "rejected") return [];
  const { code, request } = status.rejection;
  if (code === "unauthenticated")
    return [{ label: "Sign in again", onPress: () => navigation.navigate("SignInAgain") }];
  if (code === "tripAlreadyActive" && remoteTripActions.length > 0) return remoteTripActions;
  if (request === "edit" || request === "flagAlpha")
    return [{ label: "Dismiss", onPress: handleResolve }];

  const retryAction = { label: "Try again", onPress: handleResolve };
  if (trip.endedAt !== null)
    return [retryAction, { label: "Remove from phone", onPress: handleDiscard }];
  if (code === "registrationIncomplete")
    return [
      { label: "Check contacts", onPress: () => navigation.navigate("Contacts") },
      retryAction,
    ];
  return [retryAction];
}
