import { LiveText } from "./LiveText";
import { describeVessel } from "../../../../domain/account/vessel";
import { formatCount } from "../../../../domain/format/words";
import { isApproximate } from "../../../../domain/track/fix";
import type { ContactDetails, FollowedPlan, FollowedTrip } from "../followedTrip";
import { formatDue } from "../formatDue";

type Props = { trip: FollowedTrip; plan: FollowedPlan; details: ContactDetails };

export function CoastguardScript({ trip, plan, details }: Props) {
  const { latestFix, formatTime } = trip;
  const vesselDescription = describeVessel(details.vessel);
  const article = /^[aeiou]/.test(vesselDescription) ? "an" : "a";

  return (
    <section className="card script">
      <h2>Read this out</h2>
      <p>
        “I’m reporting an overdue boat. <strong>{plan.vesselName}</strong>, {article}{" "}
        {vesselDescription}, with{" "}
        <strong>{formatCount(details.personsOnBoard, "person", "people")}</strong> on board. It left{" "}
        {plan.start.name} at {formatTime(details.departureAt)} and was {formatDue(plan)} at{" "}
        {formatTime(plan.etaAt)}. {trip.flagAlpha && "It has signalled a diver in the water. "}
        {latestFix ? (
          <>
            Its last position, at <LiveText name="positionTime" />, was{" "}
            {isApproximate(latestFix) && "roughly "}
            <strong>
              <LiveText name="spokenPosition" />
            </strong>
          </>
        ) : (
          "It has not reported a position"
        )}
        .”
      </p>
    </section>
  );
}
