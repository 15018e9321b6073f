import { createStore, type StoreApi } from "zustand/vanilla";

import type { Fix } from "../../domain/track/fix";
import type { LocationAccess, LocationUpdateOptions } from "../../src/services/locationTypes";
import type { ConfirmationRequest } from "../../src/services/types";
import type { LogEntry } from "../logEntry";

/** The simulated phone's sensors and settings, and what the app has asked of it. */
export type PhoneState = {
  os: "ios" | "android";
  isConnected: boolean;
  isInForeground: boolean;
  batteryPercent: number;
  locationAccess: LocationAccess;
  /** The most that the simulated user grants when the app asks. */
  permissionAnswer: LocationAccess["permission"];
  hasNotificationPermission: boolean;
  /** Null is a GPS that never answers. */
  position: Omit<Fix, "recordedAt"> | null;
  /** Null while the location task is stopped. */
  locationUpdates: LocationUpdateOptions | null;
  /** A dialog without `cancelLabel` has one button. */
  dialog: (ConfirmationRequest & { submitAnswer(isConfirmed: boolean): void }) | null;
  log: LogEntry[];
};

export type PhoneStore = StoreApi<PhoneState>;

const PORTSMOUTH_HARBOUR_ENTRANCE = { lat: 50.785, lon: -1.108 };

export function createPhoneStore(overrides: Partial<PhoneState>): PhoneStore {
  return createStore<PhoneState>(() => ({
    os: "ios",
    isConnected: true,
    isInForeground: true,
    batteryPercent: 82,
    locationAccess: { permission: "always", isPrecise: true, isEnabled: true },
    permissionAnswer: "always",
    hasNotificationPermission: true,
    position: { ...PORTSMOUTH_HARBOUR_ENTRANCE, accuracyM: 8, speedKn: 0 },
    locationUpdates: null,
    dialog: null,
    log: [],
    ...overrides,
  }));
}

export function appendPhoneLog(
  store: PhoneStore,
  kind: LogEntry["kind"],
  to: string,
  text = "",
): void {
  store.setState(({ log }) => ({ log: [...log, { kind, to, text, loggedAt: Date.now() }] }));
}
