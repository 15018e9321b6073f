import { getEmergencyNumber, getPhoneCountry } from "../country";
import { formatSkipperOnVessel, type TripNames } from "./skipperOnVessel";
import { formatAge } from "../format/duration";
import { formatZonedTime } from "../format/zonedTime";
import { formatDecimalDegrees } from "../geo/formatPosition";
import { isApproximate } from "../track/fix";
import type { SailPlanTrip } from "../trip/trip";

/** Some gateways drop everything after the first segment. */
const FIRST_SEGMENT_LENGTH = 160;
const SENDER_PREFIX = "Shoreward: ";
const COASTGUARD_REMINDER = "If you called the Coastguard, tell them now.";

type OverdueTextInput = {
  trip: Pick<SailPlanTrip, "etaAt" | "timeZone" | "latestFix" | "personsOnBoard">;
  names: TripNames;
  skipperMobile: string;
  contactMobile: string;
  contactUrl: string;
  now: number;
};

/** Returns `Shoreward: <skipper> on <vessel> <statement>`, with names shortened to fit a segment. */
function buildFirstSegment(names: TripNames, statement: string): string {
  const maxNamesLength = FIRST_SEGMENT_LENGTH - `${SENDER_PREFIX} ${statement}`.length;
  return `${SENDER_PREFIX}${formatSkipperOnVessel(names, maxNamesLength)} ${statement}`;
}

function describeLastPosition({ latestFix, timeZone }: OverdueTextInput["trip"], now: number) {
  if (!latestFix) return "No position received.";
  const label = isApproximate(latestFix) ? "Last position (approximate)" : "Last position";
  const time = formatZonedTime(latestFix.recordedAt, timeZone, now);
  const age = formatAge(now - latestFix.recordedAt);
  return `${label} ${formatDecimalDegrees(latestFix)} at ${time}, ${age}.`;
}

/** Returns at most three GSM-7 segments, of which the first 160 characters say what to do. */
export function buildOverdueText(input: OverdueTextInput): string {
  const { trip, names, skipperMobile, contactMobile, contactUrl, now } = input;
  const dueTime = formatZonedTime(trip.etaAt, trip.timeZone, now);
  const emergencyNumber = getEmergencyNumber(getPhoneCountry(contactMobile));
  const steps = `Ring ${skipperMobile} first. No answer? Call ${emergencyNumber}, ask for the Coastguard.`;
  return [
    buildFirstSegment(names, `is overdue (due ${dueTime}). ${steps}`),
    "They have not been told.",
    describeLastPosition(trip, now),
    `${trip.personsOnBoard} on board.`,
    `Map and what to say: ${contactUrl}`,
  ].join(" ");
}

export function buildTripEndedText(names: TripNames): string {
  return buildFirstSegment(
    names,
    `has ended the trip and is no longer overdue. ${COASTGUARD_REMINDER}`,
  );
}

export function buildNewEtaText(
  names: TripNames,
  { etaAt, timeZone }: Pick<SailPlanTrip, "etaAt" | "timeZone">,
  now: number,
): string {
  const dueTime = formatZonedTime(etaAt, timeZone, now);
  return buildFirstSegment(
    names,
    `has changed the plan and is now due ${dueTime}. ${COASTGUARD_REMINDER}`,
  );
}
