import { StyleSheet, View } from "react-native";

import { formatMeasurement } from "../../../domain/format/words";
import { formatDurationReadout, getTripDurationMs } from "../../../domain/history/tripText";
import type { TripTrack } from "../../../domain/history/tripTrack";
import { calculateAverageSpeedKn } from "../../../domain/track/trackStatistics";
import type { Trip } from "../../../domain/trip/trip";
import { spacing } from "../../theme/metrics";
import { Statistic } from "../common/Statistic";

type Props = { trip: Trip; track: TripTrack };

export function TripStatistics({ trip, track }: Props) {
  const durationMs = getTripDurationMs(trip);
  const averageSpeedKn = calculateAverageSpeedKn(track.distanceNm, track.durationMs);
  const formatReadout = (value: number, unit: string) =>
    track.durationMs > 0 ? { value: formatMeasurement(value), unit } : { value: "–" };

  return (
    <View style={styles.row}>
      <Statistic label="Distance" {...formatReadout(track.distanceNm, "nm")} />
      <Statistic label="Time" {...formatDurationReadout(durationMs)} />
      <Statistic label="Average" {...formatReadout(averageSpeedKn, "kn")} />
      <Statistic label="Top" {...formatReadout(track.topSpeedKn, "kn")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: spacing.xs },
});
