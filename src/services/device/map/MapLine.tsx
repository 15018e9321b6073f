import { useMemo } from "react";
import { PixelRatio, Platform } from "react-native";
import { Polyline } from "react-native-maps";

import { toCoordinate } from "./coordinates";
import { calculatePathNm } from "../../../../domain/geo/geodesy";
import type { LatLng } from "../../../../domain/geo/latLng";
import { METRES_PER_NM } from "../../../../domain/units";
import type { MapLineProps } from "../../componentTypes";

const IOS_DASH_COUNT = 40;

/** Google Maps measures dashes in metres on iOS, and in pixels on Android. */
function calculateDashPattern(positions: readonly LatLng[], width: number): number[] {
  const dashLength =
    Platform.OS === "ios"
      ? Math.max(1, (calculatePathNm(positions) * METRES_PER_NM) / (2 * IOS_DASH_COUNT))
      : PixelRatio.getPixelSizeForLayoutSize(2 * width);
  return [dashLength, dashLength];
}

export function MapLine({ positions, color, width, isDashed }: MapLineProps) {
  const coordinates = useMemo(() => positions.map(toCoordinate), [positions]);
  // iOS ignores empty coordinates and would keep the previous line.
  if (coordinates.length < 2) return null;

  return (
    <Polyline
      geodesic
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      // With a round cap, Android draws each dash as a dot.
      lineCap={isDashed ? "butt" : "round"}
      lineDashPattern={isDashed ? calculateDashPattern(positions, width) : undefined}
    />
  );
}
