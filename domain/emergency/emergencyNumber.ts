import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";

import { getEmergencyNumber, getPhoneCountry } from "../country";
// Written by `npm run build:regions`.
import emergencyRegions from "./emergencyRegions.json";
import type { LatLng } from "../geo/latLng";

/** Returns null on the open ocean. */
function findRegionNumber({ lat, lon }: LatLng): string | null {
  const region = emergencyRegions.find(({ coordinates }) =>
    booleanPointInPolygon([lon, lat], { type: "MultiPolygon", coordinates }),
  );
  return region?.emergencyNumber ?? null;
}

/** Returns the number of the country at `position`, else of the country of `mobile`, else 112. */
export function findEmergencyNumber(position: LatLng | null, mobile: string | null): string {
  const regionNumber = position && findRegionNumber(position);
  return regionNumber ?? getEmergencyNumber(mobile && getPhoneCountry(mobile));
}
