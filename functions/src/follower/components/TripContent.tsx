import { informationCircle } from "ionicons/icons";

import { Brand } from "./Brand";
import { CallSteps } from "./CallSteps";
import { CoastguardScript } from "./CoastguardScript";
import { FlagAlphaNotice } from "./FlagAlphaNotice";
import { Icon } from "./Icon";
import { Notice } from "./Notice";
import { PlanDetails } from "./PlanDetails";
import { PlanNotice } from "./PlanNotice";
import { PositionCard } from "./PositionCard";
import { RouteCard } from "./RouteCard";
import { TripHeader } from "./TripHeader";
import type { FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip };

export function TripContent({ trip }: Props) {
  const { plan, contactDetails } = trip;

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
        {plan ? (
          <RouteCard trip={trip} plan={plan} />
        ) : (
          <Notice
            tone="primary"
            icon={<Icon source={informationCircle} />}
            title="No arrival time set"
          >
            Nobody is alerted if {trip.firstName} is late.
          </Notice>
        )}
        <footer>
          <Brand />
          <p className="secondary muted">
            Shoreward is an aid only. Nobody there watches this trip, and it does not contact rescue
            services.
          </p>
        </footer>
      </div>
    </>
  );
}
