import type { Readings, TripView } from "./followerUpdate";
import { formatAge, formatDuration } from "../format/duration";
import { formatMeasurement } from "../format/words";
import { formatZonedTime } from "../format/zonedTime";
import { formatDegreesMinutes, formatSpokenPosition } from "../geo/formatPosition";
import { MINUTE_MS } from "../units";

export type LiveTexts = ReturnType<typeof formatLiveTexts>;

const UNKNOWN_TEXT = "unknown";

/**
 * Returns the follower page's texts that change with each report or with time. The server renders
 * them and the browser refreshes them, so this module must not import zod.
 */
export function formatLiveTexts(
  { fix, batteryPercent }: Readings,
  { timeZone, etaAt }: Pick<TripView, "timeZone" | "etaAt">,
  now: number,
) {
  const speedKn = fix?.speedKn ?? null;
  return {
    position: fix ? formatDegreesMinutes(fix) : "",
    spokenPosition: fix ? formatSpokenPosition(fix) : "",
    positionTime: fix ? formatZonedTime(fix.recordedAt, timeZone, now) : "",
    positionAge: fix ? formatAge(now - fix.recordedAt) : "",
    speed: speedKn === null ? UNKNOWN_TEXT : `${formatMeasurement(speedKn)} kn`,
    battery: batteryPercent === null ? UNKNOWN_TEXT : `${batteryPercent}%`,
    /** The time until the ETA or since it. */
    etaDifference: etaAt === null ? "" : formatDuration(Math.max(Math.abs(now - etaAt), MINUTE_MS)),
  };
}
