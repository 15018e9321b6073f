import { StyleSheet, View } from "react-native";

import { THUMBNAIL_SIZE } from "./TripCard";
import { radii, spacing } from "../../theme/metrics";
import { Card } from "../common/Card";
import { Skeleton } from "../common/Skeleton";

type Props = { cardCount: number; label: string };

export function TripListSkeleton({ cardCount, label }: Props) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.button} />
          <View style={styles.lines}>
            <Skeleton width="80%" height={16} />
            <Skeleton width="60%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm, gap: spacing.md },
  card: { padding: spacing.md, flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
