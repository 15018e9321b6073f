import type { Vessel } from "../../../domain/account/vessel";
import { getEmergencyNumber, getPhoneCountry } from "../../../domain/country";
import { type EmergencyCall, listEmergencyCalls } from "../../../domain/follower/emergencyCalls";
import { getFirstName } from "../../../domain/format/words";
import { formatZonedTime } from "../../../domain/format/zonedTime";
import { isOverdue } from "../../../domain/trip/eta";
import { isPositionStale } from "../../../domain/trip/interval";
import type { Route, SailPlan } from "../../../domain/trip/sailPlan";
import type { Trip } from "../../../domain/trip/trip";
import type { SailPlanTripDocument, TripDocument } from "../trips/tripDocument";

export type LinkKind = "share" | "contact";

export type FollowedPlan = Route & {
  vesselName: string;
  etaAt: number;
  phase: "underWay" | "pastEta" | "overdue";
};

/** What only the contact link shows. */
export type ContactDetails = Pick<
  SailPlan,
  "activity" | "personsOnBoard" | "departureAt" | "note"
> & {
  skipper: TripDocument["skipper"];
  vessel: Vessel;
  checkedItems: string[];
  emergencyCalls: EmergencyCall[];
};

/** All that a link's holder may see. Components receive this and never the trip's document. */
export type FollowedTrip = Pick<
  Trip,
  "startedAt" | "timeZone" | "intervalSec" | "flagAlpha" | "latestFix" | "batteryPercent"
> & {
  firstName: string;
  isStale: boolean;
  /** Of the skipper's country. */
  emergencyNumber: string;
  plan: FollowedPlan | null;
  contactDetails: ContactDetails | null;
  formatTime(instant: number): string;
};

function getPhase({ status, etaAt }: SailPlanTripDocument, now: number): FollowedPlan["phase"] {
  // The clock also decides, so that the page is right while the overdue check is delayed.
  if (status === "overdue" || isOverdue(etaAt, now)) return "overdue";
  return now > etaAt ? "pastEta" : "underWay";
}

function toFollowedPlan(trip: SailPlanTripDocument, now: number): FollowedPlan {
  const { start, waypoint, destination, etaAt, vessel } = trip;
  return {
    start,
    waypoint,
    destination,
    etaAt,
    vesselName: vessel.name,
    phase: getPhase(trip, now),
  };
}

function toContactDetails(trip: SailPlanTripDocument): ContactDetails {
  const { activity, personsOnBoard, departureAt, note, skipper, vessel } = trip;
  return {
    activity,
    personsOnBoard,
    departureAt,
    note,
    skipper,
    vessel,
    checkedItems: trip.checklist
      .filter(({ id }) => trip.checkedItemIds.includes(id))
      .map(({ text }) => text),
    emergencyCalls: listEmergencyCalls(trip.recipients.map(({ mobile }) => mobile)),
  };
}

export function toFollowedTrip(trip: TripDocument, linkKind: LinkKind, now: number): FollowedTrip {
  const { startedAt, timeZone, intervalSec, flagAlpha, latestFix, batteryPercent, skipper } = trip;
  const hasPlan = trip.mode === "sailPlan";
  return {
    startedAt,
    timeZone,
    intervalSec,
    flagAlpha,
    latestFix,
    batteryPercent,
    firstName: getFirstName(skipper.name),
    isStale: latestFix !== null && isPositionStale(now - latestFix.recordedAt, intervalSec),
    emergencyNumber: getEmergencyNumber(getPhoneCountry(skipper.mobile)),
    plan: hasPlan ? toFollowedPlan(trip, now) : null,
    contactDetails: hasPlan && linkKind === "contact" ? toContactDetails(trip) : null,
    formatTime: (instant) => formatZonedTime(instant, timeZone, now),
  };
}
