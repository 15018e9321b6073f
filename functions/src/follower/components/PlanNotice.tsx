import { informationCircle, time } from "ionicons/icons";

import { CallLink } from "./CallLink";
import { Icon } from "./Icon";
import { Notice } from "./Notice";
import { calculateAlertAt } from "../../../../domain/trip/eta";
import type { FollowedPlan, FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip; plan: FollowedPlan };

/** Says what the plan's phase asks of the reader, unless CallSteps does. */
export function PlanNotice({ trip, plan }: Props) {
  const { firstName, emergencyNumber, formatTime } = trip;

  if (plan.phase === "overdue") {
    return (
      <section className="card stack">
        <h2>What to do</h2>
        <ol className="steps">
          <li>Ring {firstName}, or anyone else on board.</li>
          <li>
            No answer? Call {emergencyNumber}, or the emergency number where you are, and ask for
            the Coastguard. They have not been told.
          </li>
          <li>Give them the boat’s name, and the position and route on this page.</li>
        </ol>
        <CallLink
          variant="emergency"
          phoneNumber={emergencyNumber}
          label={`Call ${emergencyNumber}`}
        />
        <p className="secondary muted">
          Shoreward texts {firstName}’s emergency contacts, but they may not have seen it.
        </p>
      </section>
    );
  }

  if (plan.phase === "pastEta") {
    return (
      <Notice tone="primary" icon={<Icon source={time} />} title="Boats often run a little late">
        Emergency contacts get a text at {formatTime(calculateAlertAt(plan.etaAt))} unless{" "}
        {firstName} ends the trip or sets a new time. If you’re worried, ring {firstName} now.
      </Notice>
    );
  }

  // The contact link is sent only in the overdue text, so its trip has since been extended.
  return (
    trip.contactDetails && (
      <Notice
        tone="primary"
        icon={<Icon source={informationCircle} />}
        title={`${firstName} is no longer overdue`}
      >
        {firstName} has set a new arrival time of {formatTime(plan.etaAt)}. If you called the
        Coastguard, ring them again and tell them.
      </Notice>
    )
  );
}
