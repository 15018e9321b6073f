import { LiveText } from "./LiveText";
import type { FollowedTrip } from "../followedTrip";
import { formatDue } from "../formatDue";

type Props = { trip: FollowedTrip };

export function TripHeader({ trip }: Props) {
  const { firstName, plan, formatTime } = trip;

  if (!plan || plan.phase === "underWay") {
    return (
      <header className="trip-header">
        <h1>Following {firstName}</h1>
        <p>
          {plan
            ? `${plan.vesselName} is ${formatDue(plan)} at ${formatTime(plan.etaAt)}`
            : `Tracking since ${formatTime(trip.startedAt)}`}
        </p>
      </header>
    );
  }

  const lateness = plan.phase === "overdue" ? "overdue" : "late";
  return (
    <header className={`trip-header ${lateness}`}>
      <h1>
        {firstName} is <LiveText name="etaDifference" /> {lateness}
      </h1>
      <p>
        {plan.vesselName} was {formatDue(plan)} at {formatTime(plan.etaAt)}
      </p>
    </header>
  );
}
