import type { Trip } from "../../../domain/trip/trip";
import type { useEndTrip } from "../../hooks/useActiveTrip";
import { Button } from "../common/Button";
import { Dialog } from "../common/Dialog";
import { ErrorNotice } from "../common/ErrorNotice";

type Props = { trip: Trip; endTrip: ReturnType<typeof useEndTrip>; onClose(): void };

export function EndTripDialog({ trip, endTrip, onClose }: Props) {
  return (
    <Dialog title="End this trip?" onClose={onClose}>
      <div className="stack">
        <p className="muted">
          {trip.mode === "sailPlan" &&
            "End it only once you’re back: after this, nobody is told if you’re late. "}
          Your live link stops showing your position.
        </p>
        <ErrorNotice title="The trip may not have ended" error={endTrip.error} />
        <Button
          variant="neutral"
          label="End trip now"
          isLoading={endTrip.isPending}
          onClick={() => endTrip.mutate(trip.id)}
        />
        <Button variant="plain" label="Keep going" onClick={onClose} />
      </div>
    </Dialog>
  );
}
