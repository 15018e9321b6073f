import type { LatLng as Coordinate } from "react-native-maps";

import type { Bounds } from "../../../../domain/geo/bounds";
import { wrapLongitude } from "../../../../domain/geo/geodesy";
import type { LatLng } from "../../../../domain/geo/latLng";

export function toCoordinate({ lat, lon }: LatLng): Coordinate {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toLatLng({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lon: longitude };
}

/** Returns two corners, and the centre between them so that Google's bounds grow the right way round. */
export function listFitCoordinates({ centre, latSpanDeg, lonSpanDeg }: Bounds): Coordinate[] {
  return [-0.5, 0, 0.5].map((fraction) =>
    toCoordinate({
      lat: centre.lat + fraction * latSpanDeg,
      lon: centre.lon + fraction * lonSpanDeg,
    }),
  );
}
