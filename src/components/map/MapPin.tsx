import { View } from "react-native";

import type { MapMarkerProps } from "../../services/componentTypes";
import { useServices } from "../../store/ServicesContext";
import { radii, sizes } from "../../theme/metrics";
import { createThemedStyles, useTheme } from "../../theme/useTheme";
import { Icon, type IconName } from "../common/Icon";

type Props = Omit<MapMarkerProps, "size" | "children"> & {
  icon: IconName;
  color?: "text" | "primary";
  diameter?: number;
};

/** A round marker with an icon, inside a thumb-sized touch area. */
export function MapPin({ icon, color = "text", diameter = 32, ...markerProps }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapMarker } = useServices().components;

  return (
    <MapMarker key={`${icon}/${color}/${diameter}`} size={sizes.touchTarget} {...markerProps}>
      <View
        style={[styles.pin, { width: diameter, height: diameter, backgroundColor: colors[color] }]}
      >
        <Icon name={icon} size={diameter * 0.45} color="surface" />
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.surface,
    alignItems: "center",
    justifyContent: "center",
  },
}));
