import { readOwnedTrip } from "./readOwnedTrip";
import { toTripResponse } from "./toTrip";
import type { TripResponse } from "../../../domain/trip/requests";
import type { RequestContext } from "../http/defineEndpoint";

export async function getTrip(
  context: RequestContext,
  { tripId }: { tripId: string },
): Promise<TripResponse> {
  return toTripResponse(await readOwnedTrip(context, tripId));
}
