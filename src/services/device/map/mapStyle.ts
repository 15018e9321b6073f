import type { MapStyleElement } from "react-native-maps";

import type { Colors } from "../../../theme/colors";

/** Returns a quiet Google Maps style in the theme's colours, on which a route stands out. */
export function buildMapStyle(colors: Colors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.surface }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
  ];
}
