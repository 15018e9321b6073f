import { formatDuration } from "../../../domain/format/duration";
import { formatTime } from "../../../domain/format/localTime";
import { isOutAndBack } from "../../../domain/trip/sailPlan";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import type { ColorName } from "../../theme/colors";
import type { MonitoringStatus, TrackedTrip } from "../../tracking/trackerTypes";

type Countdown = { label: string; duration: string; color: ColorName };

/** Returns the ETA that the server acknowledged, or the phone's until the trip is registered. */
export function getEffectiveEta(trip: SailPlanTrip, status: MonitoringStatus): number {
  return "alert" in status && status.alert ? status.alert.etaAt : trip.etaAt;
}

function describeArrival(trip: SailPlanTrip): string {
  if (isOutAndBack(trip)) return "Due back";
  return trip.destination.name ? `Due at ${trip.destination.name}` : "Due";
}

/** Returns the time to or since a sail plan's ETA, or the time since tracking started. */
export function describeCountdown({ trip, status }: TrackedTrip, now: number): Countdown {
  if (trip.mode === "trackOnly") {
    const label = `Tracking since ${formatTime(trip.startedAt, now)}`;
    return { label, duration: formatDuration(now - trip.startedAt), color: "text" };
  }

  const etaAt = getEffectiveEta(trip, status);
  const label = `${describeArrival(trip)} ${formatTime(etaAt, now)}`;
  if (now <= etaAt) return { label, duration: formatDuration(etaAt - now), color: "text" };
  return {
    label,
    duration: `${formatDuration(now - etaAt)} late`,
    color: status.kind === "overdue" ? "danger" : "warning",
  };
}
