import { GrpcStatus, type Transaction } from "firebase-admin/firestore";

import { applyRegistration } from "./applyRegistration";
import { assertEtaWithinLimit } from "./assertEtaWithinLimit";
import { buildTripDocument } from "./buildTripDocument";
import { mutateTrip } from "./mutateTrip";
import { findOwnedTrip } from "./readOwnedTrip";
import { toTripResponse } from "./toTrip";
import {
  getActiveTripPointerRef,
  getTripLinksRef,
  getTripsRef,
  type TripDocument,
} from "./tripDocument";
import type { RegisterTripRequest, TripResponse } from "../../../domain/trip/requests";
import { getUserRef, toAccount } from "../account/userDocument";
import { assertBelowAlertLimit } from "../alerts/alertCounter";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

/** Returns null, and writes nothing, if the trip is already registered. */
async function createTrip(
  context: RequestContext,
  transaction: Transaction,
  request: RegisterTripRequest,
): Promise<TripDocument | null> {
  const { firestore, userId, now } = context;
  const tripId = request.id;
  if (await findOwnedTrip(context, tripId, transaction)) return null;

  const account = toAccount((await transaction.get(getUserRef(firestore, userId))).data());
  const trip = buildTripDocument(request, account, now);
  if (trip.mode === "sailPlan" && trip.status === "active") {
    assertEtaWithinLimit(trip.etaAt, now);
    await assertBelowAlertLimit(context, transaction);
  }

  transaction.create(getTripsRef(firestore).doc(tripId), trip);
  if (trip.shareToken && trip.contactToken) {
    const linksRef = getTripLinksRef(firestore);
    transaction.create(linksRef.doc(trip.shareToken), { userId, tripId, kind: "share" });
    transaction.create(linksRef.doc(trip.contactToken), { userId, tripId, kind: "contact" });
  }
  if (trip.status === "active") {
    // Creating the pointer without reading it settles concurrent starts without lock contention.
    transaction.create(getActiveTripPointerRef(firestore, userId), { tripId });
  }
  return trip;
}

export async function registerTrip(
  context: RequestContext,
  request: RegisterTripRequest,
): Promise<TripResponse> {
  const createdTrip = await context.firestore
    .runTransaction((transaction) => createTrip(context, transaction, request))
    .catch((error: { code?: unknown }) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      throw new HttpError("tripAlreadyActive", "The user has another trip that has not ended");
    });
  if (createdTrip) return toTripResponse(createdTrip);
  return mutateTrip(context, request.id, (trip) => applyRegistration(trip, request, context.now));
}
