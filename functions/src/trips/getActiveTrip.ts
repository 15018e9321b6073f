import { toTrip } from "./toTrip";
import { readActiveTrip } from "./tripDocument";
import type { ActiveTripResponse } from "../../../domain/trip/requests";
import type { RequestContext } from "../http/defineEndpoint";

export async function getActiveTrip({
  firestore,
  userId,
}: RequestContext): Promise<ActiveTripResponse> {
  const trip = await firestore.runTransaction(
    (transaction) => readActiveTrip(firestore, transaction, userId),
    { readOnly: true },
  );
  return { trip: trip && toTrip(trip) };
}
