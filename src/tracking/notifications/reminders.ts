import { describeErrorCode } from "../../../api/describeError";
import { formatTime } from "../../../domain/format/localTime";
import { formatFirstNames } from "../../../domain/format/words";
import { calculateAlertAt, GRACE_PERIOD_MS } from "../../../domain/trip/eta";
import { MINUTE_MS } from "../../../domain/units";
import type { LocalNotification } from "../../services/notificationTypes";
import { isEndAcknowledged, isEnded, mergePendingEdits } from "../state/localTrip";
import { findAlertRejection, getScheduledAlert } from "../state/monitoringStatus";
import type { LocalTrip } from "../state/storedState";

/** A null `dueAt` shows the reminder at once. */
export type Reminder = Omit<LocalNotification, "delayMs"> & { dueAt: number | null };

type Occasion = { name: string; title: string; dueAt: number | null; cause?: string };

const ETA_OCCASIONS = [
  { name: "beforeEta", offsetMs: -15 * MINUTE_MS, title: "Your ETA is in 15 minutes" },
  { name: "atEta", offsetMs: 0, title: "You’re due now" },
  { name: "afterEta", offsetMs: 10 * MINUTE_MS, title: "You’re 10 minutes past your ETA" },
  { name: "atAlert", offsetMs: GRACE_PERIOD_MS, title: "You’re overdue" },
];

const UNSENT_END_TITLE = "The end of your trip hasn’t been sent";
const UNSENT_END_DELAY_MS = 2 * MINUTE_MS;

function describeUnregisteredPlan(trip: LocalTrip, etaAt: number, shownAt: number): string {
  // A registration whose response was lost is active on the server.
  if (isEnded(trip))
    return "If your plan got through, your contacts may still be alerted. Find a signal or text them.";

  const warning = "Your plan isn’t registered, so don’t count on anyone being alerted.";
  if (shownAt < etaAt) return `${warning} Tell someone ashore.`;
  const time = formatTime(calculateAlertAt(etaAt), shownAt);
  return `${warning} If it gets through after ${time}, your contacts get an overdue text at once. If you’re safe, end your trip or add time.`;
}

/** Says what holds at `shownAt` if the phone hears nothing more from the server until then. */
function describeAlert(trip: LocalTrip, etaAt: number, shownAt: number): string {
  const alert = getScheduledAlert(trip);
  if (!alert) return describeUnregisteredPlan(trip, etaAt, shownAt);

  const names = formatFirstNames(alert.recipients) || "Your contacts";
  const isAlertDue = shownAt >= alert.alertAt;
  const time = formatTime(alert.alertAt, shownAt);
  const pendingOutcome = isAlertDue
    ? `${names} may have been told that you’re overdue.`
    : `${names} may still get an overdue text at ${time}.`;
  if (isEnded(trip)) return `${pendingOutcome} Find a signal or text them.`;
  if (mergePendingEdits(trip).etaAt !== undefined)
    return `Your new ETA hasn’t got through. ${pendingOutcome} Find a signal or text them.`;
  return isAlertDue
    ? `The overdue text to ${names} is due now. If you’re safe, end your trip or add time.`
    : `${names} will get an overdue text at ${time} unless you end your trip or add time.`;
}

function listOccasions(trip: LocalTrip, etaAt: number): Occasion[] {
  const occasions: Occasion[] = ETA_OCCASIONS.map(({ name, offsetMs, title }) => ({
    name,
    title: isEnded(trip) ? UNSENT_END_TITLE : title,
    dueAt: etaAt + offsetMs,
  }));
  if (trip.pendingEndedAt !== null) {
    const dueAt = trip.pendingEndedAt + UNSENT_END_DELAY_MS;
    occasions.push({ name: "unsentEnd", title: UNSENT_END_TITLE, dueAt });
  } else if (trip.progress.arrival === "arrived") {
    occasions.push({ name: "arrival", title: "Arrived? End your trip", dueAt: null });
  }
  const rejection = findAlertRejection(trip);
  if (rejection) {
    const title = `Your ${trip.isRegistered ? "change" : "plan"} wasn’t accepted`;
    const cause = describeErrorCode(rejection.code);
    occasions.push({ name: `rejected-${rejection.request}`, title, dueAt: null, cause });
  }
  return occasions;
}

/** True if the server has confirmed the end, or has answered End by saying that it has no trip. */
function isClosed(trip: LocalTrip): boolean {
  return (
    isEndAcknowledged(trip) ||
    trip.rejections.some(({ request, code }) => request === "end" && code === "tripNotFound")
  );
}

/** Returns the trip's reminders, including past ones. They follow the acknowledged ETA if there is one. */
export function listReminders(trip: LocalTrip, now: number): Reminder[] {
  const { base } = trip;
  if (base.mode !== "sailPlan" || isClosed(trip)) return [];
  const etaAt = trip.isRegistered ? base.etaAt : (mergePendingEdits(trip).etaAt ?? base.etaAt);
  return listOccasions(trip, etaAt).map(({ name, title, dueAt, cause }) => ({
    id: `${base.id}/${name}`,
    tripId: base.id,
    title,
    body: [cause, describeAlert(trip, etaAt, dueAt ?? now)].filter(Boolean).join(" "),
    dueAt,
    hasTripActions: !isEnded(trip) && cause === undefined,
  }));
}
