import { useMutation } from "@tanstack/react-query";

import { updateRecentTrips } from "./useRecentTrips";
import { getTripDetailQueryKey } from "./useTripDetail";
import { removeOlderTrip } from "./useTripList";
import { useUnsentTrip } from "./useUnsentTrip";
import { describeError } from "../../../api/describeError";
import { deleteTrip } from "../../../api/history/deleteTrip";
import { omitTrip } from "../../../domain/history/tripList";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";

export function useDeleteTrip(tripId: string, onDeleted: () => void) {
  const { api, crashReports, dialogs, tracker } = useServices();
  const stores = useUserStores();
  const unsentTrip = useUnsentTrip(tripId);

  async function removeFromPhone(): Promise<void> {
    await tracker.discardTrip(tripId);
    removeOlderTrip(stores.queryClient, tripId);
    await updateRecentTrips(stores, (trips) => omitTrip(trips, tripId));
    await stores.persisters.tripDetail.removeQueries({ queryKey: getTripDetailQueryKey(tripId) });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteTrip(api, tripId),
    onSuccess: () => removeFromPhone().catch(crashReports.captureError),
    onError: (error) => void dialogs.showMessage("Couldn’t delete the trip", describeError(error)),
  });

  async function confirmDelete(): Promise<void> {
    // Discarding an unsent end would leave the server to raise a false alert.
    if (unsentTrip && !unsentTrip.isEndAcknowledged) {
      return dialogs.showMessage(
        "This trip can’t be deleted yet",
        "Its end hasn’t reached Shoreward. You can delete it once that has been sent.",
      );
    }
    const isConfirmed = await dialogs.askConfirmation({
      title: "Delete this trip?",
      message: "Its track and plan changes are deleted too. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: onDeleted });
  }

  return { confirmDelete, isDeleting: isPending };
}
