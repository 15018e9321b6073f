import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import { toCoordinate, toLatLng } from "./coordinates";
import type { Colors } from "../../../theme/colors";
import { useTheme } from "../../../theme/useTheme";
import type { MapMarkerProps } from "../../componentTypes";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/** Long enough for layout and for the icon font to load. */
const DRAW_DURATION_MS = 1500;

export function MapMarker({
  position,
  accessibilityLabel,
  size,
  zIndex,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const { colors } = useTheme();
  const [drawnColors, setDrawnColors] = useState<Colors | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnColors(colors), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [colors]);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      accessibilityLabel={accessibilityLabel}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      // While this is true, the map renders the marker to a bitmap on every frame.
      tracksViewChanges={drawnColors !== colors}
      draggable={Boolean(onDragEnd)}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toLatLng(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={[styles.frame, { width: size, height: size }]}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
