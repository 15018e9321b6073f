import { isEnded, isPlanEdit, mergePendingEdits } from "./localTrip";
import type { LocalTrip } from "./storedState";
import { calculateAlertAt, isOverdue } from "../../../domain/trip/eta";
import type { MonitoringStatus, Rejection, ScheduledAlert } from "../trackerTypes";

/** The requests that decide whether and when the contacts are texted, most important first. */
const ALERT_REQUESTS: Rejection["request"][] = ["registration", "end", "edit"];

/** Returns what the server has acknowledged that it will do. Pending changes have no effect. */
export function getScheduledAlert({ base, isRegistered }: LocalTrip): ScheduledAlert | null {
  if (!isRegistered || base.mode !== "sailPlan" || base.status === "ended") return null;
  return { etaAt: base.etaAt, alertAt: calculateAlertAt(base.etaAt), recipients: base.recipients };
}

export function findAlertRejection({ rejections }: LocalTrip): Rejection | undefined {
  return ALERT_REQUESTS.flatMap((request) =>
    rejections.filter((rejection) => rejection.request === request),
  )[0];
}

function getStatusIgnoringRejections(trip: LocalTrip, now: number): MonitoringStatus {
  const { base, isRegistered } = trip;
  const alert = getScheduledAlert(trip);
  if (isEnded(trip)) return { kind: "endPending", alert };
  if (base.mode === "trackOnly") return { kind: "trackOnly", isRegistered };
  if (!alert) return { kind: "registrationPending" };

  const pendingEdit = mergePendingEdits(trip);
  const pendingEtaAt = pendingEdit.etaAt ?? null;
  if (base.status === "overdue")
    return { kind: "overdue", alert, pendingEtaAt, deliveries: base.alertDeliveries };
  if (isOverdue(base.etaAt, now)) return { kind: "overdue", alert, pendingEtaAt, deliveries: null };
  if (isPlanEdit(pendingEdit)) return { kind: "changePending", alert, pendingEtaAt };
  return { kind: "monitored", alert };
}

export function getMonitoringStatus(trip: LocalTrip, now: number): MonitoringStatus {
  const status = getStatusIgnoringRejections(trip, now);
  // Rejected reports or a rejected flag must hide neither an alert nor an unsent plan edit.
  const isUrgent = status.kind === "overdue" || status.kind === "changePending";
  const otherRejection = isUrgent ? undefined : trip.rejections[0];
  const rejection = findAlertRejection(trip) ?? otherRejection;
  return rejection ? { kind: "rejected", alert: getScheduledAlert(trip), rejection } : status;
}
