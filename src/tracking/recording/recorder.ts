import { requestFix } from "./currentFix";
import type { Delivery } from "./fixTime";
import { processFixes } from "./processFixes";
import type { Fix } from "../../../domain/track/fix";
import { encodeReport } from "../../../domain/track/reportCodec";
import { findActiveTrip, findTrip, isEndAcknowledged, updateTrip } from "../state/localTrip";
import type { LocalTrip, RouteProgress, StoredState } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

export type Recorder = ReturnType<typeof createRecorder>;

function hasPassedMilestone(before: RouteProgress, after: RouteProgress): boolean {
  return before.arrival !== after.arrival || before.hasReachedWaypoint !== after.hasReachedWaypoint;
}

/** Persists the fixes that are due. Its methods never reject: a failure sets `hasStorageError`. */
export function createRecorder(context: AccountContext) {
  const { tripStore, reportQueue, clock, crashReports, publishState } = context;
  let previousDelivery: Delivery | null = null;

  async function appendFixes(
    state: StoredState,
    localTrip: LocalTrip,
    event: { fixes: Fix[]; isUnscheduled: boolean },
  ): Promise<StoredState> {
    const { trip, recordedFixes, delivery } = processFixes(localTrip, {
      ...event,
      ...clock.store.getState(),
      now: clock.now(),
      previousDelivery,
    });
    previousDelivery = delivery;
    // iOS delivers a fix every second, and most of them need no write.
    if (recordedFixes.length === 0 && !hasPassedMilestone(localTrip.progress, trip.progress))
      return state;

    const queue = await reportQueue.appendReports(trip, recordedFixes.map(encodeReport));
    return updateTrip(state, trip.base.id, () => ({ ...trip, queue }));
  }

  function handleStorageError(error: unknown): void {
    publishState({ hasStorageError: true });
    crashReports.captureError(error);
  }

  function recordDueFixes(fixes: Fix[]): Promise<void> {
    return tripStore
      .commitUpdate((state) => {
        const trip = findActiveTrip(state);
        return trip ? appendFixes(state, trip, { fixes, isUnscheduled: false }) : state;
      })
      .catch(handleStorageError);
  }

  return {
    recordDueFixes,

    /** Records a fix that is due without waiting for the location task's next event. */
    async recordCurrentFix(): Promise<void> {
      if (!findActiveTrip(tripStore.getState())) return;
      const fix = await requestFix(context);
      if (fix) await recordDueFixes([fix]);
    },

    recordUnscheduledFix: (tripId: string, fix: Fix) =>
      tripStore
        .commitUpdate((state) => {
          const trip = findTrip(state, tripId);
          if (!trip || isEndAcknowledged(trip)) return state;
          return appendFixes(state, trip, { fixes: [fix], isUnscheduled: true });
        })
        .catch(handleStorageError),
  };
}
