import type { Fix } from "../../domain/track/fix";

export type LocationAccess = {
  permission: "undetermined" | "denied" | "whileInUse" | "always";
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isEnabled: boolean;
};

export type LocationUpdateOptions = {
  /** How often the app needs an event. The OS may deliver fixes more often. */
  periodMs: number;
};

/** Fixes are in domain units but not validated: any field can be out of range or badly dated. */
export type LocationService = {
  getAccess(): Promise<LocationAccess>;
  requestWhileInUsePermission(): Promise<void>;
  requestAlwaysPermission(): Promise<void>;
  /** May reject, or never settle. */
  getCurrentFix(): Promise<Fix>;
  getLastKnownFix(): Promise<Fix | null>;
  /** Starts the background task, or changes its options. Android rejects this in the background. */
  startUpdates(options: LocationUpdateOptions): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Defines the background task. Must be called while the entry module loads. */
  setFixHandler(handler: (fixes: Fix[]) => Promise<void>): void;
};
