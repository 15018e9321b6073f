import { View } from "react-native";

import { formatMeasurement } from "../../../domain/format/words";
import { formatBearing, summarisePoi } from "../../../domain/nearby/describePoi";
import type { NearbyPoi } from "../../../domain/nearby/nearbyPois";
import { spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { IconCircle } from "../common/IconCircle";
import { Touchable } from "../common/Touchable";

type Props = { poi: NearbyPoi; icon: IconName; onPress(): void };

export function PoiRow({ poi, icon, onPress }: Props) {
  const styles = useStyles();
  const summary = summarisePoi(poi);
  const distance = formatMeasurement(poi.distanceNm);
  const bearing = formatBearing(poi.bearingDeg);

  return (
    <Touchable
      aria-label={`${poi.name}, ${summary}, ${distance} nautical miles, bearing ${bearing} true`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconCircle name={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{poi.name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {summary}
        </AppText>
      </View>
      <View style={styles.range}>
        <AppText variant="bodyStrong" isNumeric>
          {distance}
          <AppText variant="caption" color="textMuted">
            {" nm"}
          </AppText>
        </AppText>
        <View style={styles.bearing}>
          <View style={{ transform: [{ rotate: `${poi.bearingDeg}deg` }] }}>
            <Icon name="arrow-up" size={14} color="primary" />
          </View>
          <AppText variant="secondary" color="textMuted" isNumeric>
            {`${bearing}T`}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  range: { alignItems: "flex-end" },
  bearing: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
