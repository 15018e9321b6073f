import { useMemo, useState } from "react";

import { calculateTripBounds } from "./tripBounds";
import { TripLayers } from "./TripLayers";
import { formatTime } from "../../../domain/format/localTime";
import { formatMeasurement } from "../../../domain/format/words";
import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import type { LatLng } from "../../../domain/geo/latLng";
import { getEtaError } from "../../../domain/plan/etaError";
import { calculateDiversion } from "../../../domain/trip/diversion";
import type { RoutePoint } from "../../../domain/trip/sailPlan";
import type { SailPlanTrip } from "../../../domain/trip/trip";
import { useNow } from "../../hooks/common/useNow";
import { useNearbyLookup } from "../../hooks/nearby/useNearbyLookup";
import { useLiveTrack } from "../../hooks/trip/useLiveTrack";
import { usePlanEdits } from "../../hooks/trip/usePlanEdits";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { DateTimeField } from "../common/DateTimeField";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { MapPin } from "../map/MapPin";
import { MapScreen } from "../map/MapScreen";
import { MapSheetContent } from "../map/MapSheetContent";
import { RoutePointSheet } from "../plan/RoutePointSheet";

type Props = { trip: SailPlanTrip; onBack(): void };

export function DestinationEditor({ trip, onBack }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;
  const { findNearestPortName } = useNearbyLookup();
  const { saveEdit } = usePlanEdits();
  const track = useLiveTrack(trip.id);
  const now = useNow();
  const [isCameraFree, setIsCameraFree] = useState(false);
  const [destination, setDestination] = useState<RoutePoint | null>(null);
  const [etaOverrideAt, setEtaOverrideAt] = useState<number | null>(null);
  const [isPointSheetOpen, setIsPointSheetOpen] = useState(false);
  const bounds = useMemo(
    () => calculateTripBounds(trip, destination ? [destination] : []),
    [trip, destination],
  );
  const diversion = calculateDiversion(trip, destination ?? trip.destination, now);
  const etaAt = etaOverrideAt ?? diversion.etaAt;
  const etaError = getEtaError(etaAt, now);
  const calculation = `${formatMeasurement(diversion.routeNm)} nm from ${trip.latestFix ? "your last position" : "your start"} at ${trip.speedKn} kn`;

  async function handlePosition({ lat, lon }: LatLng) {
    const point = { lat, lon, name: null };
    setDestination(point);
    setEtaOverrideAt(null);
    const name = await findNearestPortName(point);
    setDestination((current) => (current === point ? { ...point, name } : current));
  }

  function handleTypedPoint(point: RoutePoint) {
    setDestination(point);
    setIsPointSheetOpen(false);
    setIsCameraFree(false);
  }

  return (
    <>
      <MapScreen
        map={{
          bounds,
          isCameraFree,
          accessibilityLabel: "Map for choosing a new destination",
          onPress: handlePosition,
          onGesture: () => setIsCameraFree(true),
        }}
        layers={
          <>
            <TripLayers trip={trip} track={track} />
            {destination && (
              <>
                <MapLine
                  positions={[diversion.from, destination]}
                  color={colors.primary}
                  width={3}
                  isDashed
                />
                <MapPin
                  position={destination}
                  accessibilityLabel="New destination"
                  icon="flag"
                  color="primary"
                  zIndex={3}
                  onDragEnd={handlePosition}
                />
              </>
            )}
          </>
        }
        controls={<IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        footer={
          <Button
            label="Save destination and ETA"
            isDisabled={!destination || etaError !== null}
            onPress={() => destination && saveEdit({ destination, etaAt })}
          />
        }
      >
        <MapSheetContent>
          <AppText role="heading" variant="heading">
            Where to now?
          </AppText>
          <ListRow
            icon="flag"
            title={destination ? (destination.name ?? "New destination") : "Tap the map"}
            subtitle={destination ? formatDegreesMinutes(destination) : "Or enter coordinates here"}
            onPress={() => setIsPointSheetOpen(true)}
          />
          {destination && (
            <DateTimeField
              label="New ETA"
              value={etaAt}
              error={etaError ?? undefined}
              hint={`${calculation} gets you there at ${formatTime(diversion.etaAt, now)}.`}
              onChange={setEtaOverrideAt}
            />
          )}
        </MapSheetContent>
      </MapScreen>
      {isPointSheetOpen && (
        <RoutePointSheet
          title="New destination"
          point={destination}
          onSave={handleTypedPoint}
          onClose={() => setIsPointSheetOpen(false)}
        />
      )}
    </>
  );
}
