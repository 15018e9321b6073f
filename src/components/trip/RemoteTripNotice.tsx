import { describeScheduledAlert } from "./describeMonitoringStatus";
import { formatTime } from "../../../domain/format/localTime";
import { calculateAlertAt } from "../../../domain/trip/eta";
import { formatRouteTitle } from "../../../domain/trip/sailPlan";
import type { Trip } from "../../../domain/trip/trip";
import { useNow } from "../../hooks/common/useNow";
import { useRemoteTripActions } from "../../hooks/trip/useRemoteTripActions";
import { Notice } from "../common/Notice";

type Props = { trip: Trip };

function describeRemoteTrip(trip: Trip, now: number): string {
  const start = `started at ${formatTime(trip.startedAt, now)}, isn’t being tracked by this phone.`;
  if (trip.mode === "trackOnly") return `Your trip, ${start}`;
  const alert = { ...trip, alertAt: calculateAlertAt(trip.etaAt) };
  return `${formatRouteTitle(trip)}, ${start} ${describeScheduledAlert(alert, now)}`;
}

export function RemoteTripNotice({ trip }: Props) {
  const now = useNow();
  const actions = useRemoteTripActions();
  const isOverdue = trip.status === "overdue";

  return (
    <Notice
      tone={isOverdue ? "danger" : "warning"}
      title={isOverdue ? "You have an overdue trip" : "You already have a trip under way"}
      message={describeRemoteTrip(trip, now)}
      actions={actions}
    />
  );
}
