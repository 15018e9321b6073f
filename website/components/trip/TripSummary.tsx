import { AlertNotice } from "./AlertNotice";
import { formatAge, formatDuration } from "../../../domain/format/duration";
import { formatZonedTime } from "../../../domain/format/zonedTime";
import { formatRouteTitle } from "../../../domain/trip/sailPlan";
import type { Trip } from "../../../domain/trip/trip";
import { useServerTime } from "../../hooks/useServerTime";
import { Notice } from "../common/Notice";

type Props = { trip: Trip };

export function TripSummary({ trip }: Props) {
  const now = useServerTime();
  const { latestFix, batteryPercent, timeZone } = trip;

  return (
    <>
      {trip.mode === "sailPlan" ? (
        <>
          <div>
            <h2>{formatRouteTitle(trip)}</h2>
            <p className="secondary muted">
              {trip.vessel.name} · {trip.personsOnBoard} on board
            </p>
          </div>
          <AlertNotice trip={trip} now={now} />
          <div>
            <p className="caption">
              {now > trip.etaAt
                ? `Due ${formatDuration(now - trip.etaAt)} ago`
                : `Due in ${formatDuration(trip.etaAt - now)}`}
            </p>
            <p className="readout">{formatZonedTime(trip.etaAt, timeZone, now)}</p>
          </div>
        </>
      ) : (
        <>
          <h2>Tracking since {formatZonedTime(trip.startedAt, timeZone, now)}</h2>
          <Notice tone="primary" title="Track only">
            There is no ETA, so nobody is alerted if you’re late.
          </Notice>
        </>
      )}
      <p className="secondary muted">
        {latestFix ? `Last position ${formatAge(now - latestFix.recordedAt)}` : "No position yet"}
        {batteryPercent !== null && ` · phone battery ${batteryPercent}%`}
      </p>
    </>
  );
}
