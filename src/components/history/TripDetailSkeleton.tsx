import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, sizes, spacing } from "../../theme/metrics";
import { Skeleton } from "../common/Skeleton";

const STATISTIC_COUNT = 4;

export function TripDetailSkeleton() {
  const { height } = useWindowDimensions();
  return (
    <View accessible role="progressbar" aria-label="Loading the trip" style={styles.blocks}>
      <Skeleton height={height * 0.4} radius={radii.card} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="50%" height={14} />
      <View style={styles.statistics}>
        {Array.from({ length: STATISTIC_COUNT }, (_, index) => (
          <Skeleton key={index} width="22%" height={sizes.touchTarget} />
        ))}
      </View>
      <Skeleton height={2 * sizes.button} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  statistics: { flexDirection: "row", justifyContent: "space-between" },
});
