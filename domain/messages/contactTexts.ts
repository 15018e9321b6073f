import type { Contact } from "../account/account";
import { getEmergencyNumber, getPhoneCountry } from "../country";
import { formatZonedTime } from "../format/zonedTime";
import { formatDecimalDegrees } from "../geo/formatPosition";
import { calculateAlertAt } from "../trip/eta";
import { buildFollowerUrl } from "../trip/followerUrl";
import { isOutAndBack, type RoutePoint } from "../trip/sailPlan";
import type { SailPlanTrip, Trip } from "../trip/trip";

/** Why the skipper texts the contacts from the phone. */
export type ContactTextKind =
  "plan" | "updatedPlan" | "unregisteredPlan" | "unsentEta" | "runningLate" | "unsentEnd";

type TextContext = { contacts: readonly Contact[]; functionsUrl: string; now: number };

// These texts keep to GSM-7 (straight apostrophes, no degree sign): fewer segments pass a weak signal.
const STAND_DOWN_SENTENCE = "If you have called the Coastguard, please tell them.";

function formatPoint(point: RoutePoint): string {
  return point.name ?? `(${formatDecimalDegrees(point)})`;
}

function describePlan(trip: SailPlanTrip, now: number): string {
  const { vessel, start, waypoint, destination, personsOnBoard, etaAt, timeZone } = trip;
  const via = waypoint ? ` via ${formatPoint(waypoint)}` : "";
  const to = isOutAndBack(trip) ? "and back" : `to ${formatPoint(destination)}`;
  return `${vessel.name}, ${personsOnBoard} on board, from ${formatPoint(start)}${via} ${to}, due ${formatZonedTime(etaAt, timeZone, now)}.`;
}

function describeOverdueSteps(trip: SailPlanTrip, { contacts, now }: TextContext): string {
  const alertTime = formatZonedTime(calculateAlertAt(trip.etaAt), trip.timeZone, now);
  const numbers = new Set(
    contacts.map(({ mobile }) => getEmergencyNumber(getPhoneCountry(mobile))),
  );
  return `If you haven't heard from me by ${alertTime}, ring me. No answer: call ${[...numbers].join(" or ")} and ask for the Coastguard.`;
}

function describePosition({ latestFix, timeZone }: Trip, now: number): string | null {
  if (!latestFix) return null;
  const time = formatZonedTime(latestFix.recordedAt, timeZone, now);
  return `My position at ${time}: ${formatDecimalDegrees(latestFix)}.`;
}

/** Returns the invitation to follow `trip`, or null while it has no share token. */
export function buildLiveLinkText({ shareToken }: Trip, functionsUrl: string): string | null {
  return shareToken && `Follow my trip live: ${buildFollowerUrl(functionsUrl, shareToken)}`;
}

function listSentences(kind: ContactTextKind, trip: Trip, context: TextContext): (string | null)[] {
  const position = describePosition(trip, context.now);
  const liveLink = buildLiveLinkText(trip, context.functionsUrl);
  if (trip.mode === "trackOnly") {
    return kind === "unsentEnd"
      ? ["I've finished my trip."]
      : ["I'm out on the water.", position, liveLink];
  }

  const plan = describePlan(trip, context.now);
  const overdueSteps = describeOverdueSteps(trip, context);
  switch (kind) {
    case "plan":
      return ["My sail plan:", plan, liveLink];
    case "updatedPlan":
      return ["My sail plan has changed:", plan, liveLink];
    case "unregisteredPlan":
      return ["My sail plan:", plan, "You may get no automatic alert.", overdueSteps, position];
    case "unsentEta":
      return [
        "I'm OK and have a new ETA:",
        plan,
        "Shoreward still has my old ETA, so its overdue text may come at the wrong time.",
        overdueSteps,
        position,
      ];
    case "runningLate":
      return ["I'm OK, just running late.", STAND_DOWN_SENTENCE, position];
    case "unsentEnd":
      return [
        "I've finished my trip and I'm OK. Shoreward may still text you that I'm overdue.",
        STAND_DOWN_SENTENCE,
      ];
  }
}

export function buildContactText(kind: ContactTextKind, trip: Trip, context: TextContext): string {
  return listSentences(kind, trip, context).filter(Boolean).join(" ");
}
