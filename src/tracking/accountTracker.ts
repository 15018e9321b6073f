import { refreshBatteryPercent } from "./batteryLevel";
import { announceRemoteEnd, showPushMessage } from "./notifications/notices";
import { createReminderScheduler } from "./notifications/reminderScheduler";
import { type LocationUpdates, selectUpdatePeriodMs } from "./recording/locationUpdates";
import { createRecorder } from "./recording/recorder";
import { correctTripClocks } from "./state/clockCorrection";
import { clearRejectionsByCode, findTrip } from "./state/localTrip";
import type { StoredState } from "./state/storedState";
import { buildTrackerState, getNextStatusChangeAt } from "./state/trackerState";
import { createSyncLoop } from "./sync/syncLoop";
import { createTimer, resolveWithin } from "./timers";
import type { AccountContext } from "./trackerDependencies";
import { createTripActions } from "./tripActions";
import type { Fix } from "../../domain/track/fix";
import { decodeReport } from "../../domain/track/reportCodec";
import { SECOND_MS } from "../../domain/units";
import type { SessionState } from "../session/session";

export type AccountTracker = ReturnType<typeof startAccountTracker>;

/** Android ends a location job after 15 s. */
const TASK_TIMEOUT_MS = 10 * SECOND_MS;

/** Connects one account's loaded trips to the screens, the OS and the server, until it signs out. */
export function startAccountTracker(context: AccountContext, locationUpdates: LocationUpdates) {
  const { tripStore, reportQueue, clock, platform, push, publishState } = context;
  const recorder = createRecorder(context);
  const syncLoop = createSyncLoop(context);
  const { updateReminders, reissueReminders } = createReminderScheduler(context);
  const scheduleStatusTimer = createTimer(clock, publishTrips);

  function publishTrips(): void {
    const now = clock.now();
    publishState({ ...buildTrackerState(tripStore.getState(), now), loadStatus: "loaded" });
    scheduleStatusTimer(getNextStatusChangeAt(tripStore.getState(), now));
  }

  async function updateLocationTask(): Promise<void> {
    if (context.accountSignal.aborted) return;
    await locationUpdates.setPeriod(selectUpdatePeriodMs(tripStore.getState()));
  }

  function handleStateChanged(state: StoredState, previousState: StoredState): void {
    publishTrips();
    // Stopping the task lets the OS suspend the app, so reminders are cancelled first.
    void updateReminders().then(updateLocationTask);
    if (selectUpdatePeriodMs(state) !== null) void updateLocationTask();
    void announceRemoteEnd(context, state, previousState);
  }

  async function handleClockChanged({ clockOffsetMs }: { clockOffsetMs: number }): Promise<void> {
    await tripStore.applyUpdate((state) => correctTripClocks(state, clockOffsetMs, clock.now()));
    await reissueReminders();
  }

  async function handleSessionChanged({ status }: SessionState): Promise<void> {
    if (status !== "signedIn") return;
    await tripStore.applyUpdate((state) => clearRejectionsByCode(state, "unauthenticated"));
    await syncLoop.syncDue();
  }

  function handleConnectivityChanged(isConnected: boolean): void {
    if (!isConnected) return;
    // A request that left on the previous connection would hang until its timeout.
    syncLoop.abortRequest();
    void syncLoop.syncAll();
  }

  function handleForeground(): void {
    publishTrips();
    void refreshBatteryPercent(context);
    void reissueReminders();
    void syncLoop.syncAll();
    void recorder.recordCurrentFix().then(syncLoop.syncDue);
  }

  async function recordFixes(fixes: Fix[]): Promise<void> {
    const previousState = tripStore.getState();
    await recorder.recordDueFixes(fixes);
    if (tripStore.getState() !== previousState) void refreshBatteryPercent(context);
    const sync = syncLoop.syncDue().then(updateReminders).then(updateLocationTask);
    await resolveWithin(clock, TASK_TIMEOUT_MS, Promise.all([updateReminders(), sync]));
  }

  async function readTrack(tripId: string): Promise<Fix[]> {
    const trip = findTrip(tripStore.getState(), tripId);
    const reports = trip ? await reportQueue.readReports(trip, 0, trip.queue.recordedCount) : [];
    return reports.map(decodeReport).sort((a, b) => a.recordedAt - b.recordedAt);
  }

  const unsubscribers = [
    tripStore.subscribe(handleStateChanged),
    clock.store.subscribe(handleClockChanged),
    context.session.store.subscribe(handleSessionChanged),
    context.network.onConnectivityChanged(handleConnectivityChanged),
    platform.onForeground(handleForeground),
    push.onMessage((message) => void showPushMessage(context, message).then(syncLoop.syncAll)),
  ];
  context.accountSignal.addEventListener("abort", () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    scheduleStatusTimer(Infinity);
    syncLoop.stopLoop();
  });

  publishTrips();
  void updateLocationTask();
  if (platform.isInForeground()) {
    handleForeground();
    void handleSessionChanged(context.session.store.getState());
    push.register().catch(context.crashReports.captureError);
  }

  const actions = createTripActions(context, recorder, syncLoop);
  return { ...actions, recordFixes, readTrack, updateLocationTask, syncNow: syncLoop.syncAll };
}
