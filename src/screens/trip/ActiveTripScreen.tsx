import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { ActiveTripView } from "../../components/trip/ActiveTripView";
import { EditPlanSheet } from "../../components/trip/EditPlanSheet";
import { TextContactsSheet } from "../../components/trip/TextContactsSheet";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import type { ScreenProps } from "../../navigation/types";

export function ActiveTripScreen({ navigation, route }: ScreenProps<"ActiveTrip">) {
  const activeTrip = useTrackerState((state) => state.activeTrip);
  const isFocused = useIsFocused();
  // Outlives the trip, so that the screen is not blank during the transition to the summary.
  const [trackedTrip, setTrackedTrip] = useState(activeTrip);
  if (activeTrip && activeTrip !== trackedTrip) setTrackedTrip(activeTrip);
  const tripId = trackedTrip?.trip.id;
  const hasEnded = activeTrip === null;
  const prompt = route.params?.prompt;

  // One exit for every end: the button, a notification's action, the website or another phone.
  useEffect(() => {
    if (!hasEnded || !isFocused) return;
    if (tripId) navigation.replace("TripSummary", { tripId });
    else navigation.goBack();
  }, [hasEnded, isFocused, navigation, tripId]);

  function handleClosePrompt() {
    navigation.setParams({ prompt: undefined });
  }

  if (!trackedTrip) return null;
  return (
    <>
      <ActiveTripView
        key={tripId}
        trackedTrip={trackedTrip}
        onEditPlan={() => navigation.setParams({ prompt: "editPlan" })}
        onMinimise={navigation.goBack}
      />
      {prompt === "editPlan" && trackedTrip.trip.mode === "sailPlan" && (
        <EditPlanSheet trip={trackedTrip.trip} onClose={handleClosePrompt} />
      )}
      {(prompt === "textPlan" || prompt === "textUpdate") && (
        <TextContactsSheet
          trackedTrip={trackedTrip}
          isUpdate={prompt === "textUpdate"}
          onClose={handleClosePrompt}
        />
      )}
    </>
  );
}
