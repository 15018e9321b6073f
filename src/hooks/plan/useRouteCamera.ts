import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import type { LatLng } from "../../../domain/geo/latLng";
import { calculatePlanningBounds } from "../../../domain/plan/planningBounds";
import { useServices } from "../../store/ServicesContext";
import { useRecentPlans } from "../history/useRecentPlans";

/** The camera opens on `initialPositions`, else on the phone, else on the last trip's start. */
export function useRouteCamera(initialPositions: LatLng[]) {
  const { location, tracker } = useServices();
  const [lastPlan] = useRecentPlans();
  const [positions, setPositions] = useState(initialPositions);
  const [isCameraFree, setIsCameraFree] = useState(false);
  // The cached fix comes first because it is immediate. Without permission the query fails silently.
  const { data: phonePosition } = useQuery({
    queryKey: ["plannerPosition"],
    queryFn: async () => (await location.getLastKnownFix()) ?? tracker.getBestFix(),
    staleTime: Infinity,
    gcTime: 0,
  });
  const fallbackCentre = phonePosition ?? lastPlan?.start;
  const bounds = useMemo(
    () => calculatePlanningBounds(positions, fallbackCentre),
    [positions, fallbackCentre],
  );

  function fitCamera(newPositions: LatLng[]): void {
    setPositions(newPositions);
    setIsCameraFree(false);
  }

  return { bounds, isCameraFree, fitCamera, releaseCamera: () => setIsCameraFree(true) };
}
