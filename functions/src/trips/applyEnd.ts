import { correctClientTime } from "./clientTime";
import type { TripDocument } from "./tripDocument";

/** Ends the trip and revokes both of its tokens. */
export function applyEnd(trip: TripDocument, clientEndedAt: number, now: number): TripDocument {
  return {
    ...trip,
    ...(trip.mode === "sailPlan" && { alertDeliveries: [] }),
    status: "ended",
    endedAt: Math.max(trip.startedAt, correctClientTime(clientEndedAt, now)),
    shareToken: null,
    contactToken: null,
  };
}
