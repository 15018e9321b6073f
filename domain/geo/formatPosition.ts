import type { LatLng } from "./latLng";

/** Rounds before splitting, so that 59.9996 minutes carries into the degrees. */
function splitDegrees(value: number, minuteDecimals: number) {
  const totalMinutes = Number((Math.abs(value) * 60).toFixed(minuteDecimals));
  return {
    degrees: Math.floor(totalMinutes / 60),
    minutes: (totalMinutes % 60).toFixed(minuteDecimals),
    isNegative: value < 0 && totalMinutes > 0,
  };
}

function formatAxis(
  value: number,
  degreeDigits: number,
  positive: string,
  negative: string,
): string {
  const { degrees, minutes, isNegative } = splitDegrees(value, 3);
  const paddedDegrees = String(degrees).padStart(degreeDigits, "0");
  return `${paddedDegrees}°${minutes.padStart(6, "0")}′${isNegative ? negative : positive}`;
}

function formatSpokenAxis(value: number, positive: string, negative: string): string {
  const { degrees, minutes, isNegative } = splitDegrees(value, 1);
  const unit = degrees === 1 ? "degree" : "degrees";
  return `${degrees} ${unit} ${minutes} minutes ${isNegative ? negative : positive}`;
}

/** Example: `50°45.540′N 001°13.080′W`. */
export function formatDegreesMinutes({ lat, lon }: LatLng): string {
  return `${formatAxis(lat, 2, "N", "S")} ${formatAxis(lon, 3, "E", "W")}`;
}

/** Example: `50 degrees 45.5 minutes north, 1 degree 13.1 minutes west`. */
export function formatSpokenPosition({ lat, lon }: LatLng): string {
  return `${formatSpokenAxis(lat, "north", "south")}, ${formatSpokenAxis(lon, "east", "west")}`;
}

/** Example: `50.76000, -0.50000`, in every locale. */
export function formatDecimalDegrees({ lat, lon }: LatLng): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
