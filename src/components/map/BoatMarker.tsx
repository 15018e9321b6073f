import { View } from "react-native";

import type { LatLng } from "../../../domain/geo/latLng";
import { useServices } from "../../store/ServicesContext";
import { radii } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";

type Props = { position: LatLng; label: string; color?: "primary" | "danger" | "textMuted" };

const HALO_SIZE = 48;

export function BoatMarker({ position, label, color = "primary" }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapMarker } = useServices().components;

  return (
    <MapMarker
      key={color}
      position={position}
      accessibilityLabel={label}
      size={HALO_SIZE}
      zIndex={2}
    >
      <View style={[styles.halo, { backgroundColor: `${colors[color]}33` }]}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
}));
