import type { CreateMap } from "./mapTypes";
import type { LatLng } from "../../domain/geo/latLng";
import { getElement } from "../getElement";

let apiLoad: Promise<void> | undefined;

function loadMapsApi(key: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const parameters = new URLSearchParams({
      key,
      v: "quarterly",
      loading: "async",
      libraries: "maps,marker",
      callback: "handleMapsLoaded",
      // By default Google receives the page's path, which holds the token.
      auth_referrer_policy: "origin",
    });
    Object.assign(window, { handleMapsLoaded: resolve });
    const script = document.createElement("script");
    script.src = `https://maps.googleapis.com/maps/api/js?${parameters}`;
    script.onerror = reject;
    document.head.append(script);
  });
}

function toLiteral({ lat, lon }: LatLng): google.maps.LatLngLiteral {
  return { lat, lng: lon };
}

export const createGoogleMap: CreateMap = async (element, { colors, isDark, onFailure }) => {
  const { browserKey = "", mapId } = getElement("map").dataset;
  Object.assign(window, { gm_authFailure: onFailure });
  await (apiLoad ??= loadMapsApi(browserKey));

  const map = new google.maps.Map(element, {
    mapId,
    colorScheme: isDark ? "DARK" : "LIGHT",
    backgroundColor: colors.mapWater,
    disableDefaultUI: true,
    zoomControl: true,
    clickableIcons: false,
  });
  const dash = { path: "M 0,-1 0,1", strokeColor: colors.textMuted, strokeOpacity: 1, scale: 2 };
  const routeLine = new google.maps.Polyline({
    map,
    geodesic: true,
    strokeOpacity: 0,
    icons: [{ icon: dash, repeat: "10px" }],
  });
  const trackLine = new google.maps.Polyline({
    map,
    geodesic: true,
    strokeColor: colors.primary,
    strokeWeight: 4,
  });
  let drawnMarkers: google.maps.marker.AdvancedMarkerElement[] = [];

  return {
    drawScene({ route, track, markers }) {
      routeLine.setPath(route.map(toLiteral));
      trackLine.setPath(track.map(toLiteral));
      for (const marker of drawnMarkers) marker.map = null;
      drawnMarkers = markers.map(
        ({ position, element: content }, zIndex) =>
          new google.maps.marker.AdvancedMarkerElement({
            map,
            position: toLiteral(position),
            content,
            zIndex,
            anchorTop: "-50%",
          }),
      );
    },
    fitBounds({ centre, latSpanDeg, lonSpanDeg }, paddingPx) {
      // LatLng wraps longitudes, and a box whose west exceeds its east crosses the antimeridian.
      const bounds = new google.maps.LatLngBounds(
        new google.maps.LatLng(centre.lat - latSpanDeg / 2, centre.lon - lonSpanDeg / 2),
        new google.maps.LatLng(centre.lat + latSpanDeg / 2, centre.lon + lonSpanDeg / 2),
      );
      map.fitBounds(bounds, paddingPx);
    },
  };
};
