import type * as CountryCoder from "@rapideditor/country-coder";

import { getEmergencyNumber, getPhoneCountry } from "../country";
import type { LatLng } from "../geo/latLng";

/** Returns null on the open ocean. A territory counts as a country: Bermuda does not use 999. */
function findCountry({ lat, lon }: LatLng): string | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It indexes every border as it loads, which an import would add to each cold start.
  const countryCoder: typeof CountryCoder = require("@rapideditor/country-coder");
  return countryCoder.iso1A2Code([lon, lat], { level: "territory" });
}

/** Returns the number of the country at `position`, else of the country of `mobile`, else 112. */
export function findEmergencyNumber(position: LatLng | null, mobile: string | null): string {
  const positionCountry = position && findCountry(position);
  return getEmergencyNumber(positionCountry ?? (mobile && getPhoneCountry(mobile)));
}
