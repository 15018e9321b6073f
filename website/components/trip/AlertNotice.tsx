import { formatFirstNames, getFirstName } from "../../../domain/format/words";
import { formatZonedTime } from "../../../domain/format/zonedTime";
import { calculateAlertAt, isOverdue } from "../../../domain/trip/eta";
import type { AlertDelivery, SailPlanTrip } from "../../../domain/trip/trip";
import { useAreAlertsDelayed } from "../../hooks/useActiveTrip";
import { Notice } from "../common/Notice";

const DELIVERY_TEXTS: Record<AlertDelivery["status"], string> = {
  pending: "not texted yet, still trying",
  accepted: "text passed to the network",
  failed: "couldn’t be texted",
};

type Props = { trip: SailPlanTrip; now: number };

/** Says who is texted and when, from the trip as the server last acknowledged it. */
export function AlertNotice({ trip, now }: Props) {
  const areAlertsDelayed = useAreAlertsDelayed();

  if (trip.status === "overdue" || isOverdue(trip.etaAt, now)) {
    return (
      <Notice tone="danger" title="You’re overdue">
        <p>If you’re all right, extend your ETA or end the trip now, and ring your contacts.</p>
        {trip.alertDeliveries.map(({ contactId, name, status }) => (
          <p key={contactId}>
            <strong>{getFirstName(name)}:</strong> {DELIVERY_TEXTS[status]}
          </p>
        ))}
      </Notice>
    );
  }

  const isPastEta = now > trip.etaAt;
  return (
    <Notice
      tone={isPastEta || areAlertsDelayed ? "warning" : "success"}
      title={isPastEta ? "Your ETA has passed" : "Sail plan registered"}
    >
      Shoreward texts {formatFirstNames(trip.recipients)} at{" "}
      {formatZonedTime(calculateAlertAt(trip.etaAt), trip.timeZone, now)} unless you extend or end
      the trip.
      {areAlertsDelayed && (
        <strong> Texts may be late at the moment, so tell them your plan yourself.</strong>
      )}
    </Notice>
  );
}
