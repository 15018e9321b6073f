import { formatDuration } from "../../../domain/format/duration";
import type { Freshness } from "../../../domain/nearby/nearbyList";
import { isApproximate } from "../../../domain/track/fix";
import { MINUTE_MS } from "../../../domain/units";
import type { KnownPosition } from "../../hooks/nearby/useNearbyPosition";

type ListWarning = { title: string; message: string; canRetry?: boolean };

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

function describeCacheWarning(freshness: Freshness): ListWarning | null {
  if (freshness === "incomplete") {
    return {
      title: "This list may be incomplete",
      message:
        "Can’t reach Shoreward. This was saved for a nearby area, so closer places may be missing.",
      canRetry: true,
    };
  }
  if (freshness === "expired") {
    return {
      title: "This list may be out of date",
      message: "Can’t reach Shoreward. This was saved over a week ago.",
      canRetry: true,
    };
  }
  return null;
}

function describePositionWarning({ fix, fixAgeMs }: KnownPosition): ListWarning | null {
  if (fixAgeMs > MAX_FIX_AGE_MS) {
    return {
      title: `Your position is ${formatDuration(fixAgeMs)} old`,
      message: "This list is measured from where you were then.",
    };
  }
  if (isApproximate(fix)) {
    return {
      title: "Your position is approximate",
      message: "This list’s distances and bearings may be well out.",
    };
  }
  return null;
}

/** Returns at most one warning, so that banners never stack above the list. */
export function describeListWarning(
  freshness: Freshness,
  position: KnownPosition,
): ListWarning | null {
  const cacheWarning = describeCacheWarning(freshness);
  const positionWarning = describePositionWarning(position);
  if (!cacheWarning || !positionWarning) return cacheWarning ?? positionWarning;
  return {
    ...cacheWarning,
    title: positionWarning.title,
    message: `${positionWarning.message} ${cacheWarning.message}`,
  };
}
