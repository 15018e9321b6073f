import { useState } from "react";

import { EndTripDialog } from "./EndTripDialog";
import { ExtendEtaDialog } from "./ExtendEtaDialog";
import { TripSummary } from "./TripSummary";
import { useActiveTripQuery, useEndTrip } from "../../hooks/useActiveTrip";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { ErrorNotice } from "../common/ErrorNotice";
import { Notice } from "../common/Notice";
import { Skeleton } from "../common/Skeleton";

type OpenDialog = { kind: "extend" | "end"; tripId: string };

type Props = { hasEmptyState: boolean };

export function TripSection({ hasEmptyState }: Props) {
  const { data: trip, error, isPending, refetch } = useActiveTripQuery();
  // Owned here because its result is shown after the trip and its dialog have gone.
  const endTrip = useEndTrip();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const dialogKind = dialog?.tripId === trip?.id ? dialog?.kind : undefined;

  if (isPending) return <Skeleton label="Checking for a trip" />;
  if (trip === null && !hasEmptyState && !endTrip.isSuccess) return null;

  return (
    <section className="card stack" aria-label="Active trip">
      <ErrorNotice
        title={trip ? "This may be out of date" : "Couldn’t check for a trip"}
        error={error}
        onRetry={refetch}
      />
      {!trip && endTrip.isSuccess && (
        <Notice tone="success" title="Trip ended">
          Shoreward won’t report you overdue. Anyone who already had an overdue text gets another to
          say that you ended the trip.
        </Notice>
      )}
      {!trip && !error && (
        <EmptyState illustration="lighthouse">
          <h2>No trip under way</h2>
          <p className="secondary muted">
            Start trips in the app. If your phone dies on one, sign in here from any other to extend
            your ETA or end the trip.
          </p>
        </EmptyState>
      )}
      {trip && (
        <>
          <TripSummary trip={trip} />
          {trip.mode === "sailPlan" && (
            <Button
              label="Extend ETA"
              onClick={() => setDialog({ kind: "extend", tripId: trip.id })}
            />
          )}
          <Button
            variant="neutral"
            label="End trip"
            onClick={() => setDialog({ kind: "end", tripId: trip.id })}
          />
          {dialogKind === "extend" && trip.mode === "sailPlan" && (
            <ExtendEtaDialog trip={trip} onClose={() => setDialog(null)} />
          )}
          {dialogKind === "end" && (
            <EndTripDialog trip={trip} endTrip={endTrip} onClose={() => setDialog(null)} />
          )}
        </>
      )}
    </section>
  );
}
