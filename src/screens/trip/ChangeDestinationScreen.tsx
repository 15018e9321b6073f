import { useEffect } from "react";

import { DestinationEditor } from "../../components/trip/DestinationEditor";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import type { ScreenProps } from "../../navigation/types";

export function ChangeDestinationScreen({ navigation }: ScreenProps<"ChangeDestination">) {
  const trip = useTrackerState((state) => state.activeTrip?.trip);
  const hasSailPlan = trip?.mode === "sailPlan";

  // The trip can end on another device while this screen is open.
  useEffect(() => {
    if (!hasSailPlan) navigation.goBack();
  }, [hasSailPlan, navigation]);

  return hasSailPlan ? <DestinationEditor trip={trip} onBack={navigation.goBack} /> : null;
}
