import { useNavigation } from "@react-navigation/native";

import { DeviceWarningBanner } from "./DeviceWarningBanner";
import { MonitoringNotice } from "./MonitoringNotice";
import { TripButtons } from "./TripButtons";
import { TripReadout } from "./TripReadout";
import { formatRouteTitle } from "../../../domain/trip/sailPlan";
import { spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";

type Props = { trackedTrip: TrackedTrip };

export function ActiveTripCard({ trackedTrip }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { trip } = trackedTrip;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={trip.mode === "sailPlan" ? "boat" : "navigate"}
        title="Trip under way"
        subtitle={
          trip.mode === "sailPlan"
            ? `${formatRouteTitle(trip)} · ${trip.vessel.name}`
            : "Open the map"
        }
        onPress={() => navigation.navigate("ActiveTrip")}
      />
      <MonitoringNotice trackedTrip={trackedTrip} />
      <DeviceWarningBanner trip={trip} />
      <TripReadout trackedTrip={trackedTrip} />
      <TripButtons
        trackedTrip={trackedTrip}
        onEnded={() => navigation.navigate("TripSummary", { tripId: trip.id })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingTop: spacing.sm,
    gap: spacing.md,
    borderColor: colors.waveMiddle,
    boxShadow: `0 4px 12px ${colors.waveBack}`,
  },
}));
