import { Brand } from "./Brand";
import { CallSteps } from "./CallSteps";
import { CoastguardScript } from "./CoastguardScript";
import { FlagAlphaNotice } from "./FlagAlphaNotice";
import { PlanDetails } from "./PlanDetails";
import { PlanNotice } from "./PlanNotice";
import { PositionCard } from "./PositionCard";
import { RouteCard } from "./RouteCard";
import { TripHeader } from "./TripHeader";
import type { FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip };

export function TripContent({ trip }: Props) {
  const { plan, contactDetails, firstName } = trip;

  return (
    <>
      <TripHeader trip={trip} />
      <div className="trip-panel">
        {plan?.phase === "overdue" && contactDetails ? (
          <>
            <CallSteps trip={trip} details={contactDetails} />
            <CoastguardScript trip={trip} plan={plan} details={contactDetails} />
          </>
        ) : (
          plan && <PlanNotice trip={trip} plan={plan} />
        )}
        {trip.flagAlpha && <FlagAlphaNotice />}
        {contactDetails && <PlanDetails trip={trip} details={contactDetails} />}
        <PositionCard trip={trip} />
        {plan && <RouteCard trip={trip} plan={plan} />}
        <footer>
          <Brand />
          <p className="secondary muted">
            {!plan &&
              `This trip has no arrival time, so nobody is alerted if ${firstName} is late. `}
            Shoreward is an aid only. Nobody there watches this trip, and it does not contact rescue
            services.
          </p>
        </footer>
      </div>
    </>
  );
}
