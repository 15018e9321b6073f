import type { StoreApi } from "zustand/vanilla";

import type { Contact } from "../../domain/account/account";
import type { Vessel } from "../../domain/account/vessel";
import type { Fix } from "../../domain/track/fix";
import type { IntervalSec } from "../../domain/trip/interval";
import type { TripEdit } from "../../domain/trip/planChange";
import type { SailPlan } from "../../domain/trip/sailPlan";
import type { AlertDelivery, Trip } from "../../domain/trip/trip";
import type { LocationAccess } from "../services/locationTypes";

/** What the server has acknowledged that it will do. Never derived from a pending change. */
export type ScheduledAlert = { etaAt: number; alertAt: number; recipients: Contact[] };

export type Rejection = {
  request: "registration" | "edit" | "flagAlpha" | "end" | "reports";
  /** The server's error code. */
  code: string;
};

export type MonitoringStatus =
  | { kind: "monitored"; alert: ScheduledAlert }
  | { kind: "registrationPending" }
  /** `pendingEtaAt` is null when the pending edit leaves the ETA as it is. */
  | { kind: "changePending"; alert: ScheduledAlert; pendingEtaAt: number | null }
  /** `deliveries` is null when the alert time has passed but the server has not confirmed it. */
  | {
      kind: "overdue";
      alert: ScheduledAlert;
      pendingEtaAt: number | null;
      deliveries: AlertDelivery[] | null;
    }
  /** `alert` is null for a track-only trip, an unacknowledged registration and an acknowledged end. */
  | { kind: "endPending"; alert: ScheduledAlert | null }
  | { kind: "rejected"; alert: ScheduledAlert | null; rejection: Rejection }
  | { kind: "trackOnly"; isRegistered: boolean };

export type TrackedTrip = {
  /** The skipper's view: the acknowledged copy with the pending changes and the phone's latest fix. */
  trip: Trip;
  status: MonitoringStatus;
  pendingReportCount: number;
  /** `recordedAt` of the newest position that the server has acknowledged. */
  lastReportAt: number | null;
  isFlagAlphaPending: boolean;
  /** The server has the end, so only reports are left to send. */
  isEndAcknowledged: boolean;
  /** The boat has been away from the destination and is now near it. */
  hasArrived: boolean;
  /** Along the remaining route, through the waypoint until it is passed. Null without a plan or fix. */
  distanceToGoNm: number | null;
};

export type TrackerState = {
  /** `failed`: storage could not be read, so an active trip may exist that is not shown. */
  loadStatus: "loading" | "loaded" | "failed";
  activeTrip: TrackedTrip | null;
  /** Trips ended on this phone whose end or reports are unsent, oldest first. */
  endedTrips: TrackedTrip[];
  /** A trip that is active on the server and that this phone is not tracking. */
  remoteTrip: Trip | null;
  /** Null until first checked. Rechecked on foregrounding. */
  locationAccess: LocationAccess | null;
  batteryPercent: number | null;
  /** The latest write to storage failed, so fixes are not being saved. */
  hasStorageError: boolean;
  isSyncing: boolean;
  /** Set while the sync is backing off after a failure. */
  nextAttemptAt: number | null;
};

export type TripStart =
  | { mode: "trackOnly"; intervalSec: IntervalSec }
  | {
      mode: "sailPlan";
      intervalSec: IntervalSec;
      plan: SailPlan;
      vessel: Vessel;
      checkedItemIds: string[];
    };

/**
 * Records and synchronises the signed-in account's trips. An action resolves once its change is
 * persisted, without waiting for the network, and rejects if it could not be persisted.
 */
export type Tracker = {
  store: StoreApi<TrackerState>;
  startTrip(start: TripStart): Promise<void>;
  editTrip(edit: TripEdit): Promise<void>;
  setFlagAlpha(flagAlpha: boolean): Promise<void>;
  endTrip(): Promise<void>;
  resumeRemoteTrip(): Promise<void>;
  endRemoteTrip(): Promise<void>;
  /** Sends a rejected request again where that can help, and otherwise clears the rejection. */
  resolveRejection(tripId: string): Promise<void>;
  /** Removes an ended trip and its unsent reports. Does nothing while its End awaits a signal. */
  discardTrip(tripId: string): Promise<void>;
  /** Ignores the backoff, and reloads after a failed load. Never rejects. */
  syncNow(): Promise<void>;
  /** Rechecks location access and restarts location updates if a trip needs them. */
  refreshLocationAccess(): Promise<LocationAccess>;
  /** Resolves within 3 s, with or without a trip: a new fix, else the last one, else null. */
  getBestFix(): Promise<Fix | null>;
  /** Returns every fix that this phone holds for the trip, sent or not, in time order. */
  readTrack(tripId: string): Promise<Fix[]>;
  /** The location task's handler. */
  recordFixes(fixes: Fix[]): Promise<void>;
};
