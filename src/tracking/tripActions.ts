import { requestFix } from "./recording/currentFix";
import type { Recorder } from "./recording/recorder";
import { updateTrip } from "./state/localTrip";
import type { LocalTrip, StoredState } from "./state/storedState";
import {
  addTrip,
  discardTrip,
  endRemoteTrip,
  requireActiveTrip,
  resumeRemoteTrip,
  updateActiveTrip,
} from "./state/transitions";
import { addEdit, addEnd, addFlagAlpha, createLocalTrip } from "./state/tripChanges";
import type { SyncLoop } from "./sync/syncLoop";
import type { AccountContext } from "./trackerDependencies";
import type { TripStart } from "./trackerTypes";
import { RefusalError } from "../../api/errors";
import type { TripEdit } from "../../domain/trip/planChange";

/** Returns the skipper's actions. Each resolves once persisted, and waits for neither GPS nor network. */
export function createTripActions(context: AccountContext, recorder: Recorder, syncLoop: SyncLoop) {
  const { tripStore, clock, location, platform } = context;

  async function commitChange(update: (state: StoredState) => StoredState): Promise<void> {
    await tripStore.commitUpdate(update);
    void syncLoop.syncChange();
  }

  async function syncWithPosition(tripId: string): Promise<void> {
    const fix = await requestFix(context);
    if (fix) await recorder.recordUnscheduledFix(tripId, fix);
    await syncLoop.syncChange();
  }

  /** Persists the change before asking for a fix, so that a kill during the wait cannot lose it. */
  async function commitChangeWithPosition(update: (trip: LocalTrip) => LocalTrip): Promise<void> {
    const tripId = requireActiveTrip(tripStore.getState()).base.id;
    await tripStore.commitUpdate((state) => updateActiveTrip(state, update));
    void syncWithPosition(tripId);
  }

  async function startTrip(start: TripStart): Promise<void> {
    const { permission } = await location.getAccess();
    if (permission === "denied" || permission === "undetermined") {
      const message = `The location permission is ${permission}`;
      throw new RefusalError({ code: "locationDenied", message });
    }
    const trip = createLocalTrip(
      start,
      { id: platform.createId(), startedAt: clock.now(), timeZone: platform.getTimeZone() },
      clock.isVerified() ? null : clock.store.getState().clockOffsetMs,
    );
    await commitChange((state) => addTrip(state, trip));
    void recorder.recordCurrentFix().then(syncLoop.syncDue);
  }

  return {
    startTrip,
    editTrip: (edit: TripEdit) =>
      commitChange((state) => updateActiveTrip(state, (trip) => addEdit(trip, edit, clock.now()))),
    setFlagAlpha: (flagAlpha: boolean) =>
      commitChangeWithPosition((trip) => addFlagAlpha(trip, flagAlpha, clock.now())),
    endTrip: () => commitChangeWithPosition((trip) => addEnd(trip, clock.now())),
    async resumeRemoteTrip() {
      await commitChange((state) => resumeRemoteTrip(state, clock.now()));
      void recorder.recordCurrentFix().then(syncLoop.syncDue);
    },
    endRemoteTrip: () => commitChange((state) => endRemoteTrip(state, clock.now())),
    resolveRejection: (tripId: string) =>
      commitChange((state) =>
        updateTrip(state, tripId, (trip) => ({ ...trip, rejections: [], lastResponseAt: null })),
      ),
    discardTrip: (tripId: string) => tripStore.commitUpdate((state) => discardTrip(state, tripId)),
  };
}
