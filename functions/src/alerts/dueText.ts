import type { OutboxRow } from "./outbox";
import {
  buildNewEtaText,
  buildOverdueText,
  buildTripEndedText,
} from "../../../domain/alerts/alertTexts";
import { buildFollowerUrl } from "../../../domain/trip/followerUrl";
import type { SailPlanTripDocument } from "../trips/tripDocument";

export type TextKind = "overdue" | "followUp";

/** Returns the text that the row's contact needs in the trip's current state, if any. */
export function selectDueTextKind(
  row: OutboxRow,
  trip: SailPlanTripDocument | null,
): TextKind | null {
  if (trip?.status !== "overdue") return row.mayHaveBeenAlerted ? "followUp" : null;
  const delivery = trip.alertDeliveries.find(({ contactId }) => contactId === row.contact.id);
  return delivery?.status === "pending" ? "overdue" : null;
}

/** `trip` is null if it has been deleted, which is possible only after its end. */
export function buildDueText(
  { names, contact }: OutboxRow,
  trip: SailPlanTripDocument | null,
  functionsUrl: string,
  now: number,
): string {
  if (!trip || trip.status === "ended") return buildTripEndedText(names);
  if (trip.status === "active") return buildNewEtaText(names, trip, now);
  return buildOverdueText({
    trip,
    names,
    skipperMobile: trip.skipper.mobile,
    contactMobile: contact.mobile,
    contactUrl: buildFollowerUrl(functionsUrl, trip.contactToken ?? ""),
    now,
  });
}
