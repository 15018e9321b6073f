import "leaflet/dist/leaflet.css";

import {
  divIcon,
  type LeafletMouseEvent,
  type Map as LeafletMap,
  marker as createMarker,
  polyline,
} from "leaflet";
import { createContext, use, useCallback, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import { wrapLongitude } from "../../domain/geo/geodesy";
import type { LatLng } from "../../domain/geo/latLng";
import type { MapLineProps, MapMarkerProps, MapViewProps } from "../../src/services/componentTypes";
import { MAP_FIT_MARGIN } from "../../src/theme/metrics";
import { useTheme } from "../../src/theme/useTheme";
import { createCoastlineMap } from "../map/coastlineMap";

const MapContext = createContext<LeafletMap | null>(null);

function useMap(): LeafletMap {
  const map = use(MapContext);
  if (!map) throw new Error("A map layer requires a MapView ancestor");
  return map;
}

/** Leaflet does not wrap, so a longitude is moved to the copy of the world that is in view. */
function toLeafletPosition(map: LeafletMap, { lat, lon }: LatLng): [number, number] {
  const centreLon = map.getCenter().lng;
  return [lat, centreLon + wrapLongitude(lon - centreLon)];
}

const toLatLng = ({ lat, lng }: { lat: number; lng: number }): LatLng => ({
  lat,
  lon: wrapLongitude(lng),
});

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
  const [map, setMap] = useState<LeafletMap | null>(null);

  const attachMap = useCallback(
    (element: HTMLDivElement) => {
      const createdMap = createCoastlineMap(element, colors);
      // A theme change replaces the map, which keeps the previous one's camera.
      setMap((previousMap) =>
        previousMap
          ? createdMap.setView(previousMap.getCenter(), previousMap.getZoom(), { animate: false })
          : createdMap,
      );
      return () => void setTimeout(() => createdMap.remove());
    },
    [colors],
  );

  useEffect(() => {
    if (isCameraFree) return;
    const { centre, latSpanDeg, lonSpanDeg } = bounds;
    const { horizontal, vertical } = MAP_FIT_MARGIN;
    map?.invalidateSize().fitBounds(
      [
        [centre.lat - latSpanDeg / 2, centre.lon - lonSpanDeg / 2],
        [centre.lat + latSpanDeg / 2, centre.lon + lonSpanDeg / 2],
      ],
      {
        paddingTopLeft: [horizontal, insets.top + vertical],
        paddingBottomRight: [horizontal, insets.bottom + vertical],
        animate: false,
      },
    );
  }, [map, isCameraFree, bounds, insets.top, insets.bottom]);

  useEffect(() => {
    const handlers = {
      click: (event: LeafletMouseEvent) => onPress?.(toLatLng(event.latlng)),
      dragstart: () => onGesture?.(),
    };
    map?.on(handlers);
    return () => void map?.off(handlers);
  }, [map, onPress, onGesture]);

  return (
    <>
      <div
        key={colors.mapWater}
        ref={attachMap}
        role="application"
        aria-label={accessibilityLabel}
        style={{ position: "absolute", inset: 0, zIndex: 0 }}
      />
      <MapContext value={map}>{map && children}</MapContext>
    </>
  );
}

export function MapMarker({
  position,
  accessibilityLabel,
  size,
  zIndex = 0,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const map = useMap();
  const [element] = useState(() => document.createElement("div"));
  const [marker] = useState(() =>
    createMarker([0, 0], {
      icon: divIcon({ html: element, className: "", iconSize: [size, size] }),
      title: accessibilityLabel,
      draggable: Boolean(onDragEnd),
      interactive: Boolean(onDragEnd ?? onPress),
      zIndexOffset: zIndex * 1000,
    }),
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    const updatePosition = () => marker.setLatLng(toLeafletPosition(map, position));
    updatePosition();
    map.on("viewreset", updatePosition);
    return () => void map.off("viewreset", updatePosition);
  }, [map, marker, position]);

  useEffect(() => {
    const handlers = {
      click: () => onPress?.(),
      dragend: () => onDragEnd?.(toLatLng(marker.getLatLng())),
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, onPress, onDragEnd]);

  return createPortal(
    <div style={{ width: size, height: size, display: "grid", placeItems: "center" }}>
      {children}
    </div>,
    element,
  );
}

export function MapLine({ positions, color, width, isDashed }: MapLineProps) {
  const map = useMap();

  useEffect(() => {
    const dashArray = isDashed ? [width, width * 2.5] : undefined;
    const line = polyline([], { color, weight: width, dashArray, interactive: false }).addTo(map);
    const updatePositions = () =>
      line.setLatLngs(positions.map((position) => toLeafletPosition(map, position)));
    updatePositions();
    map.on("viewreset", updatePositions);
    return () => void map.off("viewreset", updatePositions).removeLayer(line);
  }, [map, positions, color, width, isDashed]);

  return null;
}
