import { chevronDown, documentText } from "ionicons/icons";

import { Icon } from "./Icon";
import { describeVessel } from "../../../../domain/account/vessel";
import { formatPhoneNumber } from "../../../../domain/input/formatPhoneNumber";
import { ACTIVITY_LABELS } from "../../../../domain/trip/sailPlan";
import type { ContactDetails, FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip; details: ContactDetails };

export function PlanDetails({ trip, details }: Props) {
  const { skipper, vessel } = details;
  const valuesByLabel = {
    Skipper: skipper.name,
    Mobile: <a href={`tel:${skipper.mobile}`}>{formatPhoneNumber(skipper.mobile)}</a>,
    "People on board": details.personsOnBoard,
    Boat: `${vessel.name}, ${describeVessel(vessel)}`,
    "Sail number": vessel.sailNumber,
    "Call sign": vessel.callSign,
    "MMSI (radio ID)": vessel.mmsi,
    "Beacon ID": vessel.beaconHexId,
    Activity: ACTIVITY_LABELS[details.activity],
    Departure: trip.formatTime(details.departureAt),
    "Skipper’s note": details.note,
    "Checked before leaving": details.checkedItems.join("; "),
  };

  return (
    <details className="card plan-details">
      <summary className="row">
        <span className="icon-circle">
          <Icon source={documentText} />
        </span>
        <span className="row-text">
          <strong>Boat and plan details</strong>
          <span className="secondary muted">What the Coastguard may ask</span>
        </span>
        <Icon source={chevronDown} />
      </summary>
      <dl>
        {Object.entries(valuesByLabel)
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
      </dl>
    </details>
  );
}
