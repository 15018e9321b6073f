import { describeErrorCode } from "../../../api/describeError";
import { formatTime } from "../../../domain/format/localTime";
import { formatCount, formatFirstNames } from "../../../domain/format/words";
import type { ContactTextKind } from "../../../domain/messages/contactTexts";
import { calculateAlertAt } from "../../../domain/trip/eta";
import type { Trip } from "../../../domain/trip/trip";
import type { Tone } from "../../theme/colors";
import type {
  MonitoringStatus,
  Rejection,
  ScheduledAlert,
  TrackedTrip,
} from "../../tracking/trackerTypes";
import type { IconName } from "../common/Icon";

type StatusDescription = {
  tone: Tone;
  icon?: IconName;
  title: string;
  message: string;
  /** The text to offer while the server cannot tell the contacts what the skipper intends. */
  contactText?: ContactTextKind;
};

type StatusOf<Kind> = Extract<MonitoringStatus, { kind: Kind }>;

const REJECTION_TITLES: Record<Rejection["request"], string> = {
  registration: "Trip not registered",
  edit: "Your change was not accepted",
  flagAlpha: "Flag Alpha was not accepted",
  end: "The end of your trip was not accepted",
  reports: "Your positions were not accepted",
};

export function describeScheduledAlert(
  { recipients, alertAt }: ScheduledAlert,
  now: number,
): string {
  const names = formatFirstNames(recipients);
  const time = formatTime(alertAt, now);
  if (now > alertAt) return `${names} may have had an overdue text at ${time}.`;
  const verb = recipients.length === 1 ? "gets" : "get";
  return `${names} ${verb} a text at ${time} unless you end the trip.`;
}

function describePendingRegistration(trip: Trip, now: number): string {
  const message = "We’ll keep trying to send your sail plan.";
  if (trip.mode === "trackOnly" || now <= trip.etaAt) return message;

  const time = formatTime(calculateAlertAt(trip.etaAt), now);
  return `${message} If it gets through after ${time}, your contacts get an overdue text at once.`;
}

function describeUnsentEnd(alert: ScheduledAlert | null, mode: Trip["mode"], now: number): string {
  if (mode === "trackOnly") return "Followers won’t see that it has ended until the end is sent.";
  // A registration whose response was lost is monitored although the phone has no alert for it.
  if (!alert)
    return "If your sail plan reached Shoreward, your contacts may still be alerted until the end is sent.";
  const names = formatFirstNames(alert.recipients);
  const time = formatTime(alert.alertAt, now);
  return now > alert.alertAt
    ? `${describeScheduledAlert(alert, now)} They won’t know you’re back until the end is sent.`
    : `Until the end is sent, ${names} may still be alerted at ${time}.`;
}

function describeOverdue(status: StatusOf<"overdue">, now: number): StatusDescription {
  const { alert, pendingEtaAt, deliveries } = status;
  const message = deliveries
    ? "If all is well, extend your ETA or end the trip."
    : describeScheduledAlert(alert, Math.max(now, alert.alertAt + 1));
  if (pendingEtaAt === null)
    return { tone: "danger", title: "You’re overdue", message, contactText: "runningLate" };
  return {
    tone: "danger",
    title: `Overdue: new ETA (${formatTime(pendingEtaAt, now)}) not sent yet`,
    message: deliveries ? "Your contacts don’t know about it." : message,
    contactText: "unsentEta",
  };
}

function describeRejection(
  { alert, rejection }: StatusOf<"rejected">,
  { trip, isEndAcknowledged }: TrackedTrip,
  now: number,
): StatusDescription {
  const tone = alert && now > alert.alertAt ? "danger" : "warning";
  const title = REJECTION_TITLES[rejection.request];
  const cause = describeErrorCode(rejection.code);
  if (isEndAcknowledged) return { tone, title, message: cause };
  if (trip.endedAt !== null) {
    const message = `${cause} ${describeUnsentEnd(alert, trip.mode, now)}`;
    return { tone, title, message, contactText: "unsentEnd" };
  }
  if (alert) {
    const message = `${cause} ${describeScheduledAlert(alert, now)}`;
    const contactText = rejection.request === "edit" ? "runningLate" : undefined;
    return { tone, title, message, contactText };
  }
  const message = `Nobody will be alerted for this trip. ${cause}`;
  return { tone, title, message, contactText: "unregisteredPlan" };
}

/** Returns the skipper's words for `status`. Times and names come from the acknowledged alert only. */
export function describeMonitoringStatus(trackedTrip: TrackedTrip, now: number): StatusDescription {
  const { trip, status, isEndAcknowledged, pendingReportCount } = trackedTrip;
  switch (status.kind) {
    case "monitored": {
      const message = describeScheduledAlert(status.alert, now);
      return now > status.alert.etaAt
        ? { tone: "warning", icon: "time", title: "You’re past your ETA", message }
        : { tone: "success", icon: "shield-checkmark", title: "Sail plan registered", message };
    }
    case "registrationPending":
      return {
        tone: "warning",
        title: "Not registered yet: nobody will be alerted",
        message: describePendingRegistration(trip, now),
        contactText: "unregisteredPlan",
      };
    case "changePending":
      return status.pendingEtaAt === null
        ? {
            tone: "warning",
            title: "Your change is not sent yet",
            message: describeScheduledAlert(status.alert, now),
            contactText: "updatedPlan",
          }
        : {
            tone: "warning",
            title: `New ETA (${formatTime(status.pendingEtaAt, now)}) not sent yet`,
            message: `The old time stands. ${describeScheduledAlert(status.alert, now)}`,
            contactText: "unsentEta",
          };
    case "overdue":
      return describeOverdue(status, now);
    case "endPending":
      if (isEndAcknowledged) {
        const message = `${formatCount(pendingReportCount, "report")} still to upload. We’ll keep trying.`;
        return { tone: "primary", icon: "cloud-upload", title: "Trip ended", message };
      }
      return {
        tone: "warning",
        title: "End of trip not sent yet",
        message: describeUnsentEnd(status.alert, trip.mode, now),
        contactText: "unsentEnd",
      };
    case "rejected":
      return describeRejection(status, trackedTrip, now);
    case "trackOnly":
      return status.isRegistered
        ? {
            tone: "primary",
            icon: "navigate",
            title: "Tracking only",
            message: "Nobody is alerted if you’re late.",
          }
        : {
            tone: "warning",
            title: "Not registered yet: nobody can follow you",
            message: "Your track is kept on this phone. Nobody is alerted if you’re late.",
            contactText: "unregisteredPlan",
          };
  }
}
