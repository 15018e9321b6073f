import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { NoTrackNotice } from "./NoTrackNotice";
import { PlanAgainButton } from "./PlanAgainButton";
import { ReplayBoat } from "./ReplayBoat";
import { ReplayControls } from "./ReplayControls";
import { TripEndpoints } from "./TripEndpoints";
import { TripHeading } from "./TripHeading";
import { TripLogButton } from "./TripLogButton";
import { TripStatistics } from "./TripStatistics";
import { TripToolbar } from "./TripToolbar";
import { calculateBounds } from "../../../domain/geo/bounds";
import type { TripDetail } from "../../../domain/history/pastTrip";
import { prepareTripTrack } from "../../../domain/history/tripTrack";
import { listRoutePositions } from "../../../domain/trip/sailPlan";
import { useUnsentTrip } from "../../hooks/history/useUnsentTrip";
import { spacing } from "../../theme/metrics";
import { IconButton } from "../common/IconButton";
import { Illustration } from "../common/Illustration";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { MapScreen } from "../map/MapScreen";
import { MapSheetContent } from "../map/MapSheetContent";
import { PlannedRoute } from "../map/PlannedRoute";
import { MonitoringNotice } from "../trip/MonitoringNotice";

type Props = { detail: TripDetail; onBack(): void };

export function TripDetailView({ detail, onBack }: Props) {
  const { trip, reports } = detail;
  const unsentTrip = useUnsentTrip(trip.id);
  const progress = useSharedValue(0);
  const track = useMemo(() => prepareTripTrack(reports), [reports]);
  const isReplayable = track.durationMs > 0;
  const fallbackRoute = trip.mode === "sailPlan" && !isReplayable ? trip : null;
  const bounds = useMemo(
    () =>
      calculateBounds([...track.line, ...(fallbackRoute ? listRoutePositions(fallbackRoute) : [])]),
    [track, fallbackRoute],
  );

  const content = (
    <>
      <View style={styles.header}>
        <TripHeading trip={trip} variant="heading" />
        <TripLogButton detail={detail} fixes={track.fixes} />
      </View>
      {unsentTrip && <MonitoringNotice trackedTrip={unsentTrip} />}
      <TripStatistics trip={trip} track={track} />
      {isReplayable && <ReplayControls track={track} progress={progress} />}
      {!isReplayable && !unsentTrip && <NoTrackNotice fixCount={track.fixes.length} />}
    </>
  );

  if (!bounds) {
    return (
      <Screen header={<ScreenHeader trailing={<TripToolbar trip={trip} fixes={track.fixes} />} />}>
        <Illustration name="location" />
        {content}
      </Screen>
    );
  }

  return (
    <MapScreen
      map={{ bounds, accessibilityLabel: "Map of the trip" }}
      layers={
        <>
          {fallbackRoute && <PlannedRoute route={fallbackRoute} />}
          <TripEndpoints line={track.line} />
          <ReplayBoat track={track} progress={progress} />
        </>
      }
      controls={
        <>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          <TripToolbar trip={trip} fixes={track.fixes} />
        </>
      }
      footer={trip.mode === "sailPlan" && <PlanAgainButton trip={trip} />}
    >
      <MapSheetContent>{content}</MapSheetContent>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
