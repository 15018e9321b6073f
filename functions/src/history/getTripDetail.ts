import { limitReports } from "./limitReports";
import type { TripDetail } from "../../../domain/history/pastTrip";
import type { RequestContext } from "../http/defineEndpoint";
import { readPlanChanges } from "../trips/planChanges";
import { readOwnedTrip } from "../trips/readOwnedTrip";
import { readReports } from "../trips/reportChunks";
import { toTrip } from "../trips/toTrip";

export async function getTripDetail(
  context: RequestContext,
  { tripId }: { tripId: string },
): Promise<TripDetail> {
  const trip = await readOwnedTrip(context, tripId);
  const [reports, planChanges] = await Promise.all([
    readReports(context.firestore, tripId),
    readPlanChanges(context.firestore, tripId),
  ]);
  return {
    trip: toTrip(trip),
    reports: limitReports(reports),
    reportCount: reports.length,
    planChanges,
    checklist: trip.checklist.map((item) => ({
      ...item,
      isChecked: trip.checkedItemIds.includes(item.id),
    })),
  };
}
