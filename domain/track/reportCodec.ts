import * as z from "zod";

import { type Fix, fixSchema } from "./fix";

const { recordedAt, lat, lon, accuracyM, speedKn } = fixSchema.shape;

/** A fix as it is sent and stored. */
export const reportSchema = z.tuple([recordedAt, lat, lon, accuracyM, speedKn]);
export type Report = z.infer<typeof reportSchema>;

function roundToDecimals(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  return Math.round(value * factor) / factor;
}

/** Keeps 5 decimals of a degree (1.1 m), whole metres of accuracy and tenths of a knot. */
export function encodeReport(fix: Fix): Report {
  return [
    fix.recordedAt,
    roundToDecimals(fix.lat, 5),
    roundToDecimals(fix.lon, 5),
    fix.accuracyM === null ? null : Math.round(fix.accuracyM),
    fix.speedKn === null ? null : roundToDecimals(fix.speedKn, 1),
  ];
}

export function decodeReport(report: Report): Fix {
  return {
    recordedAt: report[0],
    lat: report[1],
    lon: report[2],
    accuracyM: report[3],
    speedKn: report[4],
  };
}
