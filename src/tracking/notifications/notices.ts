import type { PushMessage } from "../../../domain/push";
import { findActiveTrip, findTrip, isEndAcknowledged } from "../state/localTrip";
import type { StoredState } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

/** The server repeats only each trip's latest push, so older ids can be forgotten. */
const MAX_SHOWN_PUSH_COUNT = 20;

function showNotice(
  { notifications, tripStore, crashReports }: AccountContext,
  notice: PushMessage,
): Promise<void> {
  const hasTripActions = findActiveTrip(tripStore.getState())?.base.id === notice.tripId;
  return notifications
    .scheduleNotification({ ...notice, delayMs: 0, hasTripActions })
    .catch(crashReports.captureError);
}

/** Shows `message` unless its id has been shown, whether it came by push or in a response. */
export async function showPushMessage(
  context: AccountContext,
  message: PushMessage,
): Promise<void> {
  let isNew = false;
  await context.tripStore.applyUpdate((state) => {
    isNew = !state.shownPushIds.includes(message.id);
    const shownPushIds = [...state.shownPushIds, message.id].slice(-MAX_SHOWN_PUSH_COUNT);
    return isNew ? { ...state, shownPushIds } : state;
  });
  if (isNew) await showNotice(context, message);
}

/** Tells a skipper who did not end the active trip on this phone that it is no longer monitored. */
export async function announceRemoteEnd(
  context: AccountContext,
  state: StoredState,
  previousState: StoredState,
): Promise<void> {
  const tripId = findActiveTrip(previousState)?.base.id;
  if (!tripId) return;
  const trip = findTrip(state, tripId);
  if (trip && !isEndAcknowledged(trip)) return;
  await showNotice(context, {
    id: `${tripId}/remoteEnd`,
    tripId,
    title: "Your trip was ended on another device",
    body: "Tracking has stopped and nobody will be alerted. If you’re still out, start a new trip.",
  });
}
