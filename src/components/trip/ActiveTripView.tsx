import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DeviceWarningBanner } from "./DeviceWarningBanner";
import { EmergencyButton } from "./EmergencyButton";
import { FlagAlphaStatus } from "./FlagAlphaStatus";
import { MonitoringNotice } from "./MonitoringNotice";
import { ReportStatus } from "./ReportStatus";
import { TripActions } from "./TripActions";
import { calculateTripBounds } from "./tripBounds";
import { TripButtons } from "./TripButtons";
import { TripLayers } from "./TripLayers";
import { TripReadout } from "./TripReadout";
import { useLiveTrack } from "../../hooks/trip/useLiveTrack";
import { spacing } from "../../theme/metrics";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { IconButton } from "../common/IconButton";
import { MapScreen } from "../map/MapScreen";
import { MapSheetContent } from "../map/MapSheetContent";
import { RecentreButton } from "../map/RecentreButton";

type Props = { trackedTrip: TrackedTrip; onEditPlan(): void; onMinimise(): void };

export function ActiveTripView({ trackedTrip, onEditPlan, onMinimise }: Props) {
  const { trip, isFlagAlphaPending } = trackedTrip;
  const track = useLiveTrack(trip.id);
  const bounds = useMemo(() => calculateTripBounds(trip, track), [trip, track]);
  const [isCameraFree, setIsCameraFree] = useState(false);

  return (
    <MapScreen
      map={{
        bounds,
        isCameraFree,
        accessibilityLabel: "Map of your trip",
        onGesture: () => setIsCameraFree(true),
      }}
      layers={<TripLayers trip={trip} track={track} />}
      controls={
        <>
          <View style={styles.controlGroup}>
            <IconButton icon="chevron-down" label="Minimise trip" onPress={onMinimise} />
            {isCameraFree && <RecentreButton onPress={() => setIsCameraFree(false)} />}
          </View>
          <EmergencyButton />
        </>
      }
      footer={<TripButtons trackedTrip={trackedTrip} />}
    >
      <MapSheetContent>
        <MonitoringNotice trackedTrip={trackedTrip} />
        <TripReadout trackedTrip={trackedTrip} />
        <ReportStatus trackedTrip={trackedTrip} />
        <DeviceWarningBanner trip={trip} />
        {(trip.flagAlpha || isFlagAlphaPending) && (
          <FlagAlphaStatus isRaised={trip.flagAlpha} isPending={isFlagAlphaPending} />
        )}
        <TripActions trip={trip} onEditPlan={onEditPlan} />
      </MapSheetContent>
    </MapScreen>
  );
}

const styles = StyleSheet.create({ controlGroup: { flexDirection: "row", gap: spacing.sm } });
