import type { Firestore } from "firebase-admin/firestore";

import type { LinkKind } from "./followedTrip";
import { getTripLinksRef, getTripsRef, type TripDocument } from "../trips/tripDocument";

type ResolvedLink =
  { status: "active"; kind: LinkKind; trip: TripDocument } | { status: "ended" | "invalid" };

/** Firestore throws for an id that has a slash, is very long, or has the reserved form `__…__`. */
const DOCUMENT_ID_PATTERN = /^(?!__.*__$)[\w-]{1,64}$/;

export async function resolveLink(firestore: Firestore, token: string): Promise<ResolvedLink> {
  if (!DOCUMENT_ID_PATTERN.test(token)) return { status: "invalid" };
  const link = (await getTripLinksRef(firestore).doc(token).get()).data();
  if (!link) return { status: "invalid" };

  const trip = (await getTripsRef(firestore).doc(link.tripId).get()).data();
  // Only an ended trip can be deleted.
  if (!trip || trip.status === "ended") return { status: "ended" };
  return { status: "active", kind: link.kind, trip };
}
