import { boat, ellipse, flag } from "ionicons/icons";

import { Icon } from "./Icon";
import { LiveText } from "./LiveText";
import { formatDegreesMinutes } from "../../../../domain/geo/formatPosition";
import type { FollowedPlan, FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip; plan: FollowedPlan };

export function RouteCard({ trip, plan }: Props) {
  const rows = [
    { label: "Start", icon: boat, point: plan.start },
    { label: "Via", icon: ellipse, point: plan.waypoint },
    { label: "Destination", icon: flag, point: plan.destination },
  ];

  return (
    <section className="card">
      <h2>Planned route</h2>
      <p className="secondary muted">
        Due {trip.formatTime(plan.etaAt)} ·{" "}
        <strong>
          <LiveText name="etaDifference" /> {plan.phase === "underWay" ? "from now" : "ago"}
        </strong>
      </p>
      <ol className="rows">
        {rows.map(
          ({ label, icon, point }) =>
            point && (
              <li key={label} className="row">
                <span className="icon-circle">
                  <Icon source={icon} />
                </span>
                <div className="row-text">
                  <strong>{point.name ? `${label} · ${point.name}` : label}</strong>
                  <p className="secondary muted">{formatDegreesMinutes(point)}</p>
                </div>
              </li>
            ),
        )}
      </ol>
    </section>
  );
}
