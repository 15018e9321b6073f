import type { LatLng } from "../../../domain/geo/latLng";
import { isPositionStale } from "../../../domain/trip/interval";
import type { Trip } from "../../../domain/trip/trip";
import { useNow } from "../../hooks/common/useNow";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";
import { BoatMarker } from "../map/BoatMarker";
import { PlannedRoute } from "../map/PlannedRoute";

type Props = { trip: Trip; track: readonly LatLng[] };

export function TripLayers({ trip, track }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;
  const now = useNow();
  const fix = trip.latestFix;

  return (
    <>
      {trip.mode === "sailPlan" && <PlannedRoute route={trip} />}
      {track.length > 1 && <MapLine positions={track} color={colors.primary} width={4} />}
      {fix && (
        <BoatMarker
          position={fix}
          label="Your last position"
          color={isPositionStale(now - fix.recordedAt, trip.intervalSec) ? "textMuted" : "primary"}
        />
      )}
    </>
  );
}
