import { StyleSheet, View } from "react-native";

import { Skeleton } from "./Skeleton";
import { radii, spacing } from "../../theme/metrics";

type Props = { rowCount: number; label: string };

/** The loading state of a list of ListRows. */
export function SkeletonRows({ rowCount, label }: Props) {
  return (
    <View accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.pill} />
          <View style={styles.text}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
