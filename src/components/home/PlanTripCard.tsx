import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { radii, sizes, spacing } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { onPress(): void };

const DESCRIPTION = "Set a route and an ETA. Your contacts get a text if you’re late.";

const WAVE_PATHS = [
  "M0 14C60-4 120 2 180 12S300 22 350 2V64H0Z",
  "M0 42C70 22 130 28 190 42S300 48 350 34V64H0Z",
];

export function PlanTripCard({ onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={`Plan trip, ${DESCRIPTION}`}
      onPress={() => onPress()}
      style={styles.card}
    >
      <LinearGradient
        colors={[colors.brand, colors.brandDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        <View aria-hidden style={styles.waves}>
          <Svg width="100%" height={64} viewBox="0 0 350 64" preserveAspectRatio="none">
            {WAVE_PATHS.map((path) => (
              <Path key={path} d={path} fill={colors.onSolid} fillOpacity={0.08} />
            ))}
          </Svg>
        </View>
        <Icon name="map" size={34} color="onSolid" />
        <View style={styles.row}>
          <View style={styles.text}>
            <AppText variant="title" color="onSolid">
              Plan trip
            </AppText>
            <AppText variant="secondary" color="onSolid">
              {DESCRIPTION}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="brand" />
          </View>
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radii.card, boxShadow: `0 8px 18px ${colors.brand}40` },
  gradient: {
    padding: spacing.screen,
    gap: spacing.md,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  waves: { position: "absolute", left: 0, right: 0, bottom: 0 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.lg },
  text: { flex: 1, paddingBottom: spacing.lg },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.onSolid,
  },
}));
