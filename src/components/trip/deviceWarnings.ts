import { formatDuration } from "../../../domain/format/duration";
import { isApproximate } from "../../../domain/track/fix";
import { INTERVALS_SEC, isPositionStale } from "../../../domain/trip/interval";
import type { Trip } from "../../../domain/trip/trip";
import { MINUTE_MS } from "../../../domain/units";
import type { TrackerState } from "../../tracking/trackerTypes";
import type { IconName } from "../common/Icon";

export type Remedy =
  "openSettings" | "requestLocation" | "restartTracking" | "changeInterval" | "textContacts";

export type DeviceWarning = {
  icon: IconName;
  title: string;
  message: string;
  remedy?: Remedy;
};

type DeviceState = Pick<TrackerState, "locationAccess" | "batteryPercent" | "hasStorageError"> & {
  trip: Pick<Trip, "mode" | "startedAt" | "intervalSec" | "latestFix">;
  clockOffsetMs: number;
  hasNotificationPermission: boolean;
  areAlertsDelayed: boolean;
  now: number;
};

const LOW_BATTERY_PERCENT = 20;
const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

function checkAlerts({ trip, areAlertsDelayed }: DeviceState): DeviceWarning | null {
  if (trip.mode === "trackOnly" || !areAlertsDelayed) return null;
  return {
    icon: "hourglass",
    title: "Alerts may be late",
    message:
      "Shoreward is having trouble sending overdue texts. Tell your contacts your plan yourself.",
    remedy: "textContacts",
  };
}

function checkStorage({ hasStorageError }: DeviceState): DeviceWarning | null {
  if (!hasStorageError) return null;
  return {
    icon: "save",
    title: "Positions aren’t being saved",
    message: "Your phone’s storage may be full. Free some space and recording carries on.",
  };
}

/** Returns the first reason why no new position is coming, since each one explains the next. */
function checkPositionSource({ locationAccess, trip, now }: DeviceState): DeviceWarning | null {
  if (locationAccess?.isEnabled === false) {
    return {
      icon: "location",
      title: "Location is switched off",
      message: "Your position isn’t being recorded. Switch location on in your phone’s settings.",
      remedy: "openSettings",
    };
  }
  if (locationAccess?.permission === "denied" || locationAccess?.permission === "undetermined") {
    return {
      icon: "location",
      title: "Location isn’t allowed",
      message: "Your position isn’t being recorded. Allow Shoreward to use your location.",
      remedy: locationAccess.permission === "denied" ? "openSettings" : "requestLocation",
    };
  }
  const ageMs = now - (trip.latestFix?.recordedAt ?? trip.startedAt);
  if (!isPositionStale(ageMs, trip.intervalSec)) return null;
  return {
    icon: "locate",
    title: `No GPS position for ${formatDuration(ageMs)}`,
    message: "Nobody can see where you are now. Give your phone a clear view of the sky.",
    remedy: "restartTracking",
  };
}

function checkPrecision({ locationAccess, trip }: DeviceState): DeviceWarning | null {
  const isGranted =
    locationAccess?.permission === "always" || locationAccess?.permission === "whileInUse";
  if (!isGranted) return null;
  if (!locationAccess.isPrecise) {
    return {
      icon: "scan",
      title: "Position is only approximate",
      message: "It can be miles out. Turn on Precise Location for Shoreward.",
      remedy: "openSettings",
    };
  }
  if (!trip.latestFix || !isApproximate(trip.latestFix)) return null;
  return {
    icon: "scan",
    title: "Weak GPS signal",
    message: "Your position is only approximate. Give your phone a clear view of the sky.",
  };
}

function checkBackgroundAccess({ locationAccess }: DeviceState): DeviceWarning | null {
  if (locationAccess?.permission !== "whileInUse") return null;
  return {
    icon: "phone-portrait",
    title: "Tracking only while the app is open",
    message: "Set Shoreward’s location access to Always to keep tracking with the screen off.",
    remedy: "openSettings",
  };
}

function checkBattery({ batteryPercent, trip }: DeviceState): DeviceWarning | null {
  if (batteryPercent === null || batteryPercent > LOW_BATTERY_PERCENT) return null;
  const warning: DeviceWarning = {
    icon: "battery-dead",
    title: `Battery at ${batteryPercent}%`,
    message: "Charge your phone if you can. You need it to end the trip.",
  };
  if (trip.intervalSec === Math.max(...INTERVALS_SEC)) return warning;
  const message = `${warning.message} A longer interval uses less power.`;
  return { ...warning, message, remedy: "changeInterval" };
}

function checkNotifications({
  trip,
  hasNotificationPermission,
}: DeviceState): DeviceWarning | null {
  if (trip.mode === "trackOnly" || hasNotificationPermission) return null;
  return {
    icon: "notifications-off",
    title: "Notifications are off",
    message: "You’ll get no reminder before your contacts are alerted.",
    remedy: "openSettings",
  };
}

function checkClock({ clockOffsetMs }: DeviceState): DeviceWarning | null {
  if (Math.abs(clockOffsetMs) <= MAX_CLOCK_OFFSET_MS) return null;
  const direction = clockOffsetMs > 0 ? "slow" : "fast";
  return {
    icon: "time",
    title: `Phone clock is ${formatDuration(Math.abs(clockOffsetMs))} ${direction}`,
    message: "Shoreward shows the correct time. Set your phone’s date and time to automatic.",
  };
}

const CHECKS_BY_URGENCY = [
  checkAlerts,
  checkStorage,
  checkPositionSource,
  checkPrecision,
  checkBattery,
  checkBackgroundAccess,
  checkNotifications,
  checkClock,
];

/** Returns what threatens the trip's tracking or alert, most urgent first. */
export function listDeviceWarnings(state: DeviceState): DeviceWarning[] {
  return CHECKS_BY_URGENCY.flatMap((check) => check(state) ?? []);
}
