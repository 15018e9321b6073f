import { Fragment, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import GoogleMapView, { type MapPressEvent, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { listFitCoordinates, toCoordinate, toLatLng } from "./coordinates";
import { buildMapStyle } from "./mapStyle";
import { MAP_FIT_MARGIN } from "../../../theme/metrics";
import { useTheme } from "../../../theme/useTheme";
import type { MapViewProps } from "../../componentTypes";

const { horizontal, vertical } = MAP_FIT_MARGIN;
const EDGE_PADDING = { top: vertical, bottom: vertical, left: horizontal, right: horizontal };

export function MapView({
  bounds,
  insets,
  isCameraFree,
  accessibilityLabel,
  onPress,
  onGesture,
  children,
}: MapViewProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<GoogleMapView>(null);
  // Android creates the map again each time its screen returns, and restores every line with its
  // initial coordinates. Keying the children by this count replaces those lines.
  const [creationCount, setCreationCount] = useState(0);
  const [hasLayout, setHasLayout] = useState(false);
  // Android's map throws if it gets padding before it exists, or bounds before it has a size.
  const isReady = creationCount > 0 && hasLayout;

  useEffect(() => {
    if (!isReady || isCameraFree) return;
    mapRef.current?.fitToCoordinates(listFitCoordinates(bounds), {
      edgePadding: EDGE_PADDING,
      animated: !isMotionReduced,
    });
  }, [isReady, creationCount, isCameraFree, bounds, insets.top, insets.bottom, isMotionReduced]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== "marker-press") onPress?.(toLatLng(nativeEvent.coordinate));
  }

  return (
    <GoogleMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      customMapStyle={buildMapStyle(colors)}
      initialRegion={{
        ...toCoordinate(bounds.centre),
        latitudeDelta: 2 * bounds.latSpanDeg,
        longitudeDelta: bounds.lonSpanDeg,
      }}
      // Padding also keeps Google's logo above the sheet, as its terms require.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setCreationCount((count) => count + 1)}
      onLayout={() => setHasLayout(true)}
      onPress={handlePress}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGesture?.()}
    >
      {isReady && <Fragment key={creationCount}>{children}</Fragment>}
    </GoogleMapView>
  );
}
