import {
  Accuracy,
  ActivityType,
  type LocationObject,
  type LocationPermissionResponse,
  type LocationTaskOptions,
  type PermissionResponse,
} from "expo-location";

import type { Fix } from "../../../domain/track/fix";
import { KNOTS_PER_METRE_PER_SEC, SECOND_MS } from "../../../domain/units";
import { lightColors } from "../../theme/colors";
import type { LocationAccess, LocationUpdateOptions } from "../locationTypes";

/** Deferred fixes are held in memory, so a longer deferral would lose more of them to a kill. */
const MAX_DEFERRAL_MS = 15 * SECOND_MS;

export function buildTaskOptions({ periodMs }: LocationUpdateOptions): LocationTaskOptions {
  return {
    // The default, Balanced, rarely uses GPS on Android, and there is no Wi-Fi position at sea.
    accuracy: Accuracy.High,
    // iOS ignores timeInterval, so the tracker also samples fixes by recordedAt.
    timeInterval: periodMs,
    // Android's default of 50 m would stop an anchored boat's reports.
    distanceInterval: 0,
    deferredUpdatesInterval: Math.min(periodMs, MAX_DEFERRAL_MS),
    // The native default is true, although the documentation says false.
    pausesUpdatesAutomatically: false,
    activityType: ActivityType.OtherNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: "Shoreward is running",
      notificationBody: "Your trip is sent ashore whenever there is a signal.",
      notificationColor: lightColors.primary,
      killServiceOnDestroy: false,
    },
  };
}

/** A negative accuracy is iOS's mark of an invalid fix; it is kept so that validation drops the fix. */
export function toFix({ coords, timestamp }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // iOS timestamps are fractional.
    recordedAt: Math.round(timestamp),
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedKn:
      coords.speed === null || coords.speed < 0 ? null : coords.speed * KNOTS_PER_METRE_PER_SEC,
  };
}

function toPermission(
  foreground: PermissionResponse,
  background: PermissionResponse,
): LocationAccess["permission"] {
  if (foreground.granted) return background.granted ? "always" : "whileInUse";
  return foreground.canAskAgain ? "undetermined" : "denied";
}

export function toLocationAccess(
  foreground: LocationPermissionResponse,
  background: PermissionResponse,
  isEnabled: boolean,
): LocationAccess {
  return {
    permission: toPermission(foreground, background),
    isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
    isEnabled,
  };
}
