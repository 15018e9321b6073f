import { createStore } from "zustand/vanilla";

import { type AccountLoader, createAccountLoader } from "./accountLoader";
import type { AccountTracker } from "./accountTracker";
import { getBestFix } from "./recording/currentFix";
import { createLocationUpdates } from "./recording/locationUpdates";
import type { TrackerDependencies } from "./trackerDependencies";
import type { Tracker, TrackerState } from "./trackerTypes";
import { RefusalError } from "../../api/errors";
import type { LocationAccess } from "../services/locationTypes";

const INITIAL_ACCOUNT_STATE: Omit<TrackerState, "locationAccess" | "batteryPercent"> = {
  loadStatus: "loading",
  activeTrip: null,
  endedTrips: [],
  remoteTrip: null,
  hasStorageError: false,
  isSyncing: false,
  nextAttemptAt: null,
};

/** Returns a tracker that follows the session and delegates to the signed-in account's tracker. */
export function createTracker(dependencies: TrackerDependencies): Tracker {
  const { session, clock, location, platform, crashReports } = dependencies;
  const store = createStore<TrackerState>(() => ({
    ...INITIAL_ACCOUNT_STATE,
    locationAccess: null,
    batteryPercent: null,
  }));
  const locationUpdates = createLocationUpdates(dependencies);
  let account: AccountLoader | null = null;

  const started = Promise.all([session.loaded, clock.loaded]).then(() => {
    session.store.subscribe(followSession);
    platform.onForeground(handleForeground);
    followSession();
    readLocationAccess().catch(crashReports.captureError);
  });

  function followSession(): void {
    const { status, user } = session.store.getState();
    // The session stays `loading` if it could not be read, and a trip may be active.
    if (status === "loading" || (user && user.id === account?.userId)) return;

    account?.closeAccount();
    account =
      user && createAccountLoader(dependencies, { userId: user.id, store, locationUpdates });
    store.setState({ ...INITIAL_ACCOUNT_STATE, loadStatus: account ? "loading" : "loaded" });
    void (account ? findAccountTracker() : locationUpdates.setPeriod(null));
  }

  function handleForeground(): void {
    refreshLocationAccess().catch(crashReports.captureError);
  }

  async function requireAccountTracker(): Promise<AccountTracker> {
    await started;
    if (account) return account.loadTracker();
    throw new RefusalError({ code: "unauthenticated", message: "session.user is null" });
  }

  /** Resolves with undefined if nobody is signed in or the load fails. */
  async function findAccountTracker(): Promise<AccountTracker | undefined> {
    await started;
    return account?.loadTracker().catch((error) => void crashReports.captureError(error));
  }

  async function readLocationAccess(): Promise<LocationAccess> {
    const locationAccess = await location.getAccess();
    store.setState({ locationAccess });
    return locationAccess;
  }

  async function refreshLocationAccess(): Promise<LocationAccess> {
    await locationUpdates.invalidatePeriod();
    await (await findAccountTracker())?.updateLocationTask();
    return readLocationAccess();
  }

  return {
    store,
    startTrip: async (start) => (await requireAccountTracker()).startTrip(start),
    editTrip: async (edit) => (await requireAccountTracker()).editTrip(edit),
    setFlagAlpha: async (flagAlpha) => (await requireAccountTracker()).setFlagAlpha(flagAlpha),
    endTrip: async () => (await requireAccountTracker()).endTrip(),
    resumeRemoteTrip: async () => (await requireAccountTracker()).resumeRemoteTrip(),
    endRemoteTrip: async () => (await requireAccountTracker()).endRemoteTrip(),
    resolveRejection: async (tripId) => (await requireAccountTracker()).resolveRejection(tripId),
    discardTrip: async (tripId) => (await requireAccountTracker()).discardTrip(tripId),
    readTrack: async (tripId) => (await requireAccountTracker()).readTrack(tripId),
    syncNow: async () => (await findAccountTracker())?.syncNow(),
    recordFixes: async (fixes) => (await findAccountTracker())?.recordFixes(fixes),
    refreshLocationAccess,
    getBestFix: () => getBestFix(dependencies, store.getState().activeTrip?.trip.latestFix ?? null),
  };
}
