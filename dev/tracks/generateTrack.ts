import { calculateBearingDeg, calculateDistanceNm, offsetPosition } from "../../domain/geo/geodesy";
import type { LatLng } from "../../domain/geo/latLng";
import type { Fix } from "../../domain/track/fix";
import { HOUR_MS, MINUTE_MS } from "../../domain/units";

type Options = { route: readonly LatLng[]; speedKn: number; startAt: number; periodMs: number };

/** Returns the fixes of a boat that steers along `route` with a varying heading and speed. */
export function generateTrack({ route, speedKn, startAt, periodMs }: Options): Fix[] {
  const [start, ...targets] = route;
  if (!start) return [];

  let fix: Fix = { lat: start.lat, lon: start.lon, recordedAt: startAt, accuracyM: 8, speedKn: 0 };
  const fixes = [fix];
  const arrivalNm = (1.5 * speedKn * periodMs) / HOUR_MS;
  for (const target of targets) {
    while (calculateDistanceNm(fix, target) > arrivalNm) {
      const elapsedMin = (fix.recordedAt - startAt) / MINUTE_MS;
      const currentSpeedKn =
        speedKn * (1 + 0.14 * Math.sin(elapsedMin / 9) + 0.07 * Math.sin(elapsedMin / 2.3));
      const headingDeg = calculateBearingDeg(fix, target) + 12 * Math.sin(elapsedMin / 4);
      const position = offsetPosition(fix, (currentSpeedKn * periodMs) / HOUR_MS, headingDeg);
      fix = {
        ...position,
        recordedAt: fix.recordedAt + periodMs,
        accuracyM: 8,
        speedKn: currentSpeedKn,
      };
      fixes.push(fix);
    }
  }
  return [...fixes, { ...fix, recordedAt: fix.recordedAt + periodMs, speedKn: 0 }];
}
