import { createHash } from "node:crypto";

import { renderToStaticMarkup } from "react-dom/server";

import { TripContent } from "./components/TripContent";
import type { FollowedPlan, FollowedTrip } from "./followedTrip";
import type { BoatMarkerKind, Readings, TripView } from "../../../domain/follower/followerUpdate";

function formatTitle({ firstName, plan }: FollowedTrip): string {
  if (plan?.phase === "overdue") return `${firstName} is overdue`;
  return plan?.phase === "pastEta" ? `${firstName} is late` : `Following ${firstName}`;
}

function getBoatMarkerKind({ plan, isStale }: FollowedTrip): BoatMarkerKind {
  if (plan?.phase === "overdue") return "overdue";
  return isStale ? "stale" : "current";
}

function listRouteMarkers(plan: FollowedPlan | null): TripView["route"] {
  return (["start", "waypoint", "destination"] as const).flatMap((kind) => {
    const point = plan?.[kind];
    return point ? [{ kind, lat: point.lat, lon: point.lon }] : [];
  });
}

export function toReadings({ latestFix, batteryPercent }: FollowedTrip): Readings {
  if (!latestFix) return { fix: null, batteryPercent };
  const { accuracyM, ...fix } = latestFix;
  return { fix, batteryPercent };
}

/**
 * Renders the trip with its live texts left empty. A new report therefore leaves `revision` as it
 * is, while any other visible change alters it.
 */
export function renderTrip(trip: FollowedTrip): { view: TripView; html: string } {
  const html = renderToStaticMarkup(<TripContent trip={trip} />);
  const fields = {
    title: formatTitle(trip),
    timeZone: trip.timeZone,
    etaAt: trip.plan?.etaAt ?? null,
    route: listRouteMarkers(trip.plan),
    boatMarkerKind: getBoatMarkerKind(trip),
  };
  const hash = createHash("sha256").update(html).update(JSON.stringify(fields));
  return { view: { ...fields, revision: hash.digest("hex").slice(0, 12) }, html };
}
