import { randomBytes } from "node:crypto";

import { applyEnd } from "./applyEnd";
import { correctClientTime, isInFuture } from "./clientTime";
import type { TripDocument } from "./tripDocument";
import type { Account } from "../../../domain/account/account";
import type { RegisterTripRequest } from "../../../domain/trip/requests";
import { HttpError } from "../http/httpError";

/**
 * Returns 128 random bits. Every base64url character is in GSM-7's basic set, and the last of these
 * 22 is always a letter, so a messaging app never trims it from a link as punctuation.
 */
function createToken(): string {
  return randomBytes(16).toString("base64url");
}

/** Returns a new trip with its snapshots of `account`. Throws if the account cannot start it. */
export function buildTripDocument(
  { changedAt: clientChangedAt, ...request }: RegisterTripRequest,
  { profile, vessels, contacts, checklist }: Account,
  now: number,
): TripDocument {
  // A trip that has already ended needs no contact, and refusing it would lose its track.
  if (!profile || (!profile.registrationComplete && request.endedAt === null)) {
    throw new HttpError(
      "registrationIncomplete",
      "The account needs a profile, a vessel and a contact",
    );
  }

  const changedAt = correctClientTime(clientChangedAt, now);
  const serverFields = {
    formatVersion: 1 as const,
    status: "active" as const,
    userId: profile.id,
    skipper: { name: profile.name, mobile: profile.mobile },
    startedAt: correctClientTime(request.startedAt, now),
    shareToken: createToken(),
    contactToken: createToken(),
    fieldChangedAt: {
      etaAt: changedAt,
      personsOnBoard: changedAt,
      destination: changedAt,
      intervalSec: changedAt,
      flagAlpha: changedAt,
    },
    futureChangedAts: isInFuture(clientChangedAt, now) ? [clientChangedAt] : [],
    latestFix: null,
    flagAlphaFix: null,
    batteryPercent: null,
    reportCount: 0,
    pushMessage: null,
    wasOverdue: false,
  };

  let trip: TripDocument;
  if (request.mode === "trackOnly") {
    trip = { ...request, ...serverFields, checklist: [], checkedItemIds: [] };
  } else {
    const vessel = vessels.find(({ id }) => id === request.vesselId);
    if (!vessel) {
      throw new HttpError("vesselNotFound", `vesselId ${request.vesselId} is not in the account`);
    }
    const snapshots = { vessel, checklist, recipients: contacts };
    trip = { ...request, ...serverFields, ...snapshots, alertDeliveries: [] };
  }
  return request.endedAt === null ? trip : applyEnd(trip, request.endedAt, now);
}
