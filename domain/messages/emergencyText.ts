import { formatDecimalDegrees } from "../geo/formatPosition";
import type { Fix } from "../track/fix";

type EmergencyDetails = { name: string; vesselName: string | null; fix: Fix | null; now: number };

/** Examples: `14:32 UTC`, or `2027-06-11 14:32 UTC` when `instant` is not on the UTC day of `now`. */
function formatUtcTime(instant: number, now: number): string {
  const timestamp = new Date(instant).toISOString();
  const date = timestamp.slice(0, 10);
  const time = `${timestamp.slice(11, 16)} UTC`;
  return new Date(now).toISOString().startsWith(date) ? time : `${date} ${time}`;
}

function describeFix(fix: Fix, now: number): string {
  const accuracy = fix.accuracyM === null ? "" : ` (±${Math.round(fix.accuracyM)} m)`;
  return `${formatDecimalDegrees(fix)}${accuracy} at ${formatUtcTime(fix.recordedAt, now)}`;
}

export function buildEmergencyText({ name, vesselName, fix, now }: EmergencyDetails): string {
  const sender = vesselName ? `${name} on ${vesselName}` : name;
  return `EMERGENCY from ${sender}: ${fix ? describeFix(fix, now) : "position unavailable"}`;
}
