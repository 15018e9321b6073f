import { divIcon, geoJSON, map as createMap, type Map as LeafletMap, marker } from "leaflet";

import land from "./land.json";
import type { Colors } from "../../src/theme/colors";

const TOWNS: [name: string, lat: number, lon: number][] = [
  ["Portsmouth", 50.812, -1.085],
  ["Southampton", 50.915, -1.4],
  ["Cowes", 50.75, -1.302],
  ["Ryde", 50.718, -1.165],
  ["Lymington", 50.765, -1.56],
  ["Yarmouth", 50.692, -1.47],
  ["Selsey", 50.745, -0.79],
  ["Poole", 50.735, -1.96],
];

const MIN_TOWN_LABEL_ZOOM = 9.5;

/** Returns a Leaflet map of the English Channel and Brittany that needs no tiles. */
export function createCoastlineMap(element: HTMLElement, colors: Colors): LeafletMap {
  const map = createMap(element, {
    zoomControl: false,
    zoomSnap: 0,
    zoomAnimation: false,
    maxZoom: 15,
  });
  map.attributionControl.setPrefix("© OpenStreetMap contributors");
  Object.assign(element.style, { background: colors.mapWater, fontFamily: "inherit" });

  const style = { fillColor: colors.mapLand, fillOpacity: 1, color: colors.mapCoast, weight: 1 };
  geoJSON(land as GeoJSON.GeoJsonObject, { style, interactive: false }).addTo(map);

  const labelPane = map.createPane("towns");
  Object.assign(labelPane.style, {
    zIndex: 450,
    color: colors.textMuted,
    fontWeight: 600,
    textAlign: "center",
  });
  for (const [html, lat, lon] of TOWNS) {
    const icon = divIcon({ html, className: "", iconSize: [100, 16] });
    marker([lat, lon], { icon, pane: "towns", interactive: false, keyboard: false }).addTo(map);
  }
  map.on("zoomend", () => (labelPane.hidden = map.getZoom() < MIN_TOWN_LABEL_ZOOM));

  return map.setView([50.77, -1.2], 11);
}
