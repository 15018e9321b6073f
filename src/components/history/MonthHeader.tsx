import { View } from "react-native";

import { formatCount, formatMeasurement } from "../../../domain/format/words";
import type { MonthSection } from "../../../domain/history/tripList";
import { spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";

type Props = {
  section: MonthSection;
  /** False while the next page may hold more of the month, which would make its totals wrong. */
  isComplete: boolean;
};

export function MonthHeader({ section, isComplete }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {section.key}
      </AppText>
      {isComplete && (
        <AppText variant="caption" color="textMuted">
          {formatCount(section.data.length, "trip")} · {formatMeasurement(section.distanceNm)} nm
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingVertical: spacing.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    backgroundColor: colors.background,
  },
}));
