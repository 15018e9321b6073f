import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { Fix } from "../../../domain/track/fix";
import { SECOND_MS } from "../../../domain/units";
import type { AppServices } from "../../services/appServices";
import { useServices } from "../../store/ServicesContext";

export type KnownPosition = { status: "known"; fix: Fix; fixAgeMs: number };

export type UnknownPositionStatus = "locating" | "undetermined" | "denied" | "disabled" | "noFix";

type NearbyPosition = KnownPosition | { status: UnknownPositionStatus };

const POSITION_QUERY_KEY = ["nearbyPosition"];

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

async function readPosition({ clock, location, tracker }: AppServices): Promise<NearbyPosition> {
  const { isEnabled, permission } = await location.getAccess();
  if (!isEnabled) return { status: "disabled" };
  if (permission === "undetermined" || permission === "denied") return { status: permission };

  const fix = await tracker.getBestFix();
  if (!fix) return { status: "noFix" };
  return { status: "known", fix, fixAgeMs: clock.now() - fix.recordedAt };
}

/** Reads the position on focus, on foregrounding, and periodically while the screen is visible. */
export function useNearbyPosition() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data, isError } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => readPosition(services),
    enabled: useIsFocused(),
    staleTime: 0,
    // During a trip, the location task keeps timers running in the background.
    refetchInterval: () => services.platform.isInForeground() && REFRESH_INTERVAL_MS,
  });
  const position: NearbyPosition = data ?? { status: isError ? "noFix" : "locating" };

  /** Returns to `locating` and reads the position again. */
  function resetPosition(): Promise<void> {
    return queryClient.resetQueries({ queryKey: POSITION_QUERY_KEY });
  }

  return { position, resetPosition };
}
