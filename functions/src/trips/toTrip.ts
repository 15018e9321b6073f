import type { TripDocument } from "./tripDocument";
import type { TripResponse } from "../../../domain/trip/requests";
import { type Trip, tripSchema } from "../../../domain/trip/trip";

/** Returns the owner's view: parsing drops the fields that only the server reads. */
export function toTrip(document: TripDocument): Trip {
  return tripSchema.parse(document);
}

export function toTripResponse(document: TripDocument): TripResponse {
  return {
    trip: toTrip(document),
    // A slow push can be stored after the End or the extension that made it obsolete.
    pushMessage: document.status === "overdue" ? document.pushMessage : null,
  };
}
