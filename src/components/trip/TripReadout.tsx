import { StyleSheet, View } from "react-native";

import { describeCountdown } from "./describeCountdown";
import { formatMeasurement } from "../../../domain/format/words";
import { isPositionStale } from "../../../domain/trip/interval";
import { useNow } from "../../hooks/common/useNow";
import { spacing } from "../../theme/metrics";
import type { TrackedTrip } from "../../tracking/trackerTypes";
import { AppText } from "../common/AppText";
import { Statistic } from "../common/Statistic";

type Props = { trackedTrip: TrackedTrip };

function formatOptionalMeasurement(value: number | null): string {
  return value === null ? "–" : formatMeasurement(value);
}

export function TripReadout({ trackedTrip }: Props) {
  const now = useNow();
  const { trip, distanceToGoNm } = trackedTrip;
  const { label, duration, color } = describeCountdown(trackedTrip, now);
  const fix = trip.latestFix;
  const speedKn =
    fix && !isPositionStale(now - fix.recordedAt, trip.intervalSec) ? fix.speedKn : null;

  return (
    <View>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View style={styles.row}>
        <AppText variant="readout" color={color}>
          {duration.split(/(\D+)/).map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <AppText key={part} variant="bodyStrong" color="textMuted" style={styles.unit}>
                {part}
              </AppText>
            ),
          )}
        </AppText>
        <View style={styles.statistics}>
          {trip.mode === "sailPlan" && (
            <Statistic label="To go" value={formatOptionalMeasurement(distanceToGoNm)} unit="nm" />
          )}
          <Statistic label="Speed" value={formatOptionalMeasurement(speedKn)} unit="kn" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  unit: { letterSpacing: 0 },
  statistics: { flexDirection: "row", gap: spacing.screen },
});
