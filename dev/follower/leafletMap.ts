import "leaflet/dist/leaflet.css";

import { divIcon, type LatLngTuple, layerGroup, marker, polyline } from "leaflet";

import { wrapLongitude } from "../../domain/geo/geodesy";
import type { LatLng } from "../../domain/geo/latLng";
import type { CreateMap } from "../../website/follower/mapTypes";
import { createCoastlineMap } from "../map/coastlineMap";

/** Stands in for the follower page's Google map. */
export const createLeafletMap: CreateMap = async (container, { colors }) => {
  const map = createCoastlineMap(container, colors);
  const layers = layerGroup().addTo(map);

  return {
    drawScene({ route, track, markers, bounds: { centre } }) {
      // Leaflet would draw a leg across the antimeridian the long way round.
      const toTuple = ({ lat, lon }: LatLng): LatLngTuple => [
        lat,
        centre.lon + wrapLongitude(lon - centre.lon),
      ];
      const routeStyle = { color: colors.textMuted, weight: 2, dashArray: "3 7" };
      const trackStyle = { color: colors.primary, weight: 4, className: "track-line" };

      layers.clearLayers();
      polyline(route.map(toTuple), { ...routeStyle, interactive: false }).addTo(layers);
      polyline(track.map(toTuple), { ...trackStyle, interactive: false }).addTo(layers);
      for (const { position, element } of markers) {
        element.style.translate = "-50% -50%";
        const icon = divIcon({ html: element, className: "", iconSize: [0, 0] });
        marker(toTuple(position), { icon, interactive: false, keyboard: false }).addTo(layers);
      }
    },
    fitBounds({ centre, latSpanDeg, lonSpanDeg }, paddingPx) {
      map.invalidateSize().fitBounds(
        [
          [centre.lat - latSpanDeg / 2, centre.lon - lonSpanDeg / 2],
          [centre.lat + latSpanDeg / 2, centre.lon + lonSpanDeg / 2],
        ],
        { padding: [paddingPx, paddingPx], animate: false },
      );
    },
  };
};
