import { parse } from "papaparse";

import type { Fix } from "../../domain/track/fix";

type Row = Partial<Record<"recordedAt" | "lat" | "lon" | "speedKn", string>>;

/** Parses `recordedAt,lat,lon,speedKn` rows, with ISO times, and shifts them to begin at `startAt`. */
export function parseTrackCsv(text: string, startAt: number): Fix[] {
  const { data: rows } = parse<Row>(text, { header: true, skipEmptyLines: "greedy" });
  const shiftMs = startAt - Date.parse(rows[0]?.recordedAt ?? "");

  return rows.map(({ recordedAt = "", lat, lon, speedKn }, index) => {
    const fix = {
      recordedAt: Date.parse(recordedAt) + shiftMs,
      lat: Number(lat),
      lon: Number(lon),
    };
    if (Object.values(fix).some(Number.isNaN)) {
      throw new Error(
        `Row ${index + 1} has recordedAt "${recordedAt}", lat "${lat}" and lon "${lon}"; expected an ISO time and two numbers`,
      );
    }
    return { ...fix, accuracyM: null, speedKn: speedKn ? Number(speedKn) : null };
  });
}
