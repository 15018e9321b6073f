import { alertCircle } from "ionicons/icons";

import { Icon } from "./Icon";
import { Illustration } from "./Illustration";
import { LiveText } from "./LiveText";
import { Notice } from "./Notice";
import { isApproximate } from "../../../../domain/track/fix";
import { formatInterval, getReportPeriodMs } from "../../../../domain/trip/interval";
import { SECOND_MS } from "../../../../domain/units";
import type { FollowedTrip } from "../followedTrip";

type Props = { trip: FollowedTrip };

export function PositionCard({ trip: { latestFix, isStale, firstName, intervalSec } }: Props) {
  if (!latestFix) {
    return (
      <section className="card stack centred">
        <Illustration name="location" />
        <h2>No position yet</h2>
        <p className="secondary muted">
          It appears here once {firstName}’s phone has found its position and has a signal.
        </p>
      </section>
    );
  }

  return (
    <section className="card stack">
      <div>
        <h2 className="caption">Last position</h2>
        <p className="position">
          <LiveText name="position" />
        </p>
        <p className="secondary muted">
          <LiveText name="positionTime" /> ·{" "}
          <strong className={isStale ? "warning-text" : "success-text"}>
            <LiveText name="positionAge" />
          </strong>
        </p>
        {isApproximate(latestFix) && (
          <p className="secondary warning-text">
            <strong>Approximate:</strong> the boat could be up to{" "}
            {Math.ceil(Number(latestFix.accuracyM) / 1000)} km from here.
          </p>
        )}
      </div>
      {isStale && (
        <Notice tone="warning" icon={<Icon source={alertCircle} />} title="This position is old">
          The boat may have moved since. Phones often lose signal at sea, or run out of battery.
        </Notice>
      )}
      <dl className="statistics">
        <div>
          <dt>Speed</dt>
          <dd>
            <LiveText name="speed" />
          </dd>
        </div>
        <div>
          <dt>Battery</dt>
          <dd>
            <LiveText name="battery" />
          </dd>
        </div>
        <div>
          <dt>Reports every</dt>
          <dd>
            {intervalSec === 0
              ? `${getReportPeriodMs(intervalSec) / SECOND_MS} s`
              : formatInterval(intervalSec)}
          </dd>
        </div>
      </dl>
    </section>
  );
}
