import { applyEnd } from "./applyEnd";
import { mutateTrip } from "./mutateTrip";
import type { EndTripRequest, TripResponse } from "../../../domain/trip/requests";
import type { RequestContext } from "../http/defineEndpoint";

export function endTrip(
  context: RequestContext,
  { tripId, endedAt, finalReport }: EndTripRequest,
): Promise<TripResponse> {
  return mutateTrip(context, tripId, (trip) => applyEnd(trip, endedAt, context.now), [finalReport]);
}
