import { applyRefusal } from "./applyRefusal";
import { applyRemoteCheck, applyTripResponse } from "./applyResponse";
import { increaseBackoff } from "./backoff";
import type { SyncRequest } from "./nextRequest";
import { sendTripRequest } from "./sendTripRequest";
import { RefusalError, TransientError } from "../../../api/errors";
import { getActiveTrip } from "../../../api/trips/getActiveTrip";
import { showPushMessage } from "../notifications/notices";
import { correctTripClocks } from "../state/clockCorrection";
import { clearRejectionsByCode } from "../state/localTrip";
import type { StoredState } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

function applyAnswer(
  { tripStore }: AccountContext,
  update: (state: StoredState) => StoredState,
): Promise<void> {
  return tripStore.applyUpdate((state) => ({ ...update(state), backoff: null }));
}

/** The server has accepted the token, so the requests that a 401 refused can be sent again. */
function applySuccess(
  context: AccountContext,
  update: (state: StoredState) => StoredState,
): Promise<void> {
  return applyAnswer(context, (state) => clearRejectionsByCode(update(state), "unauthenticated"));
}

async function sendRequest(context: AccountContext, request: SyncRequest, signal: AbortSignal) {
  const { api, clock } = context;
  if (request.kind === "clockCheck" || request.kind === "remoteCheck") {
    const activeTrip = await getActiveTrip(api, { signal });
    const { clockOffsetMs } = clock.store.getState();
    const now = clock.now();
    await applySuccess(context, (state) =>
      correctTripClocks(applyRemoteCheck(state, activeTrip, now), clockOffsetMs, now),
    );
    return;
  }

  const { trip, pushMessage } = await sendTripRequest(context, request, { signal });
  await applySuccess(context, (state) => applyTripResponse(state, request, trip, clock.now()));
  if (pushMessage) await showPushMessage(context, pushMessage);
}

/** Sends `request` and stores its outcome. Resolves with false if the sync must back off. */
export async function performRequest(
  context: AccountContext,
  request: SyncRequest,
  signal: AbortSignal,
): Promise<boolean> {
  const { tripStore, clock, crashReports } = context;
  try {
    await sendRequest(context, request, signal);
    return true;
  } catch (error) {
    if (signal.aborted) return true;
    if (error instanceof RefusalError) {
      await applyAnswer(context, (state) => applyRefusal(state, request, error.code, clock.now()));
      return true;
    }
    if (!(error instanceof TransientError)) crashReports.captureError(error);
    await tripStore.applyUpdate((state) => ({
      ...state,
      backoff: increaseBackoff(state.backoff, clock.now()),
    }));
    return false;
  }
}
