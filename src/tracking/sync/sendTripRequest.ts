import type { TripRequest } from "./nextRequest";
import type { RequestOptions } from "../../../api/client";
import { endTrip } from "../../../api/trips/endTrip";
import { getTrip } from "../../../api/trips/getTrip";
import { postReports } from "../../../api/trips/postReports";
import { registerTrip } from "../../../api/trips/registerTrip";
import { setFlagAlpha } from "../../../api/trips/setFlagAlpha";
import { updatePlan } from "../../../api/trips/updatePlan";
import { encodeReport, type Report } from "../../../domain/track/reportCodec";
import type {
  PostReportsRequest,
  RegisterTripRequest,
  TripResponse,
} from "../../../domain/trip/requests";
import { sailPlanSchema } from "../../../domain/trip/sailPlan";
import { clientTripFieldsSchema } from "../../../domain/trip/trip";
import { refreshBatteryPercent } from "../batteryLevel";
import { buildTripView } from "../state/localTrip";
import type { LocalTrip } from "../state/storedState";
import type { AccountContext } from "../trackerDependencies";

function buildFieldChangedAt({ pendingEdits, pendingFlagAlpha }: LocalTrip) {
  const entries = pendingEdits.flatMap(({ edit, changedAt }) =>
    Object.keys(edit).map((field) => [field, changedAt] as const),
  );
  if (pendingFlagAlpha) entries.push(["flagAlpha", pendingFlagAlpha.changedAt]);
  return Object.fromEntries(entries);
}

/** Carries the pending changes, so that a trip extended or ended offline raises no false alert. */
function buildRegistration(trip: LocalTrip): RegisterTripRequest {
  const view = buildTripView(trip);
  const commonFields = {
    ...clientTripFieldsSchema.parse(view),
    changedAt: trip.lastChangedAt,
    fieldChangedAt: buildFieldChangedAt(trip),
  };
  if (view.mode === "trackOnly") return { ...commonFields, mode: "trackOnly" };
  const { checkedItemIds } = trip;
  return { ...commonFields, ...sailPlanSchema.parse(view), mode: "sailPlan", checkedItemIds };
}

function encodeLatestFix({ latestFix }: LocalTrip): Report | null {
  return latestFix && encodeReport(latestFix);
}

async function buildUpload(
  context: AccountContext,
  trip: LocalTrip,
  endIndex: number,
): Promise<PostReportsRequest> {
  return {
    tripId: trip.base.id,
    reports: await context.reportQueue.readReports(trip, trip.queue.sentCount, endIndex),
    latestReport: endIndex < trip.queue.recordedCount ? encodeLatestFix(trip) : undefined,
    batteryPercent: await refreshBatteryPercent(context),
  };
}

export async function sendTripRequest(
  context: AccountContext,
  request: TripRequest,
  options: RequestOptions,
): Promise<TripResponse> {
  const { api } = context;
  const { trip } = request;
  const tripId = trip.base.id;
  const latestReport = encodeLatestFix(trip);
  switch (request.kind) {
    case "registration":
      return registerTrip(api, buildRegistration(trip), options);
    case "end":
      return endTrip(api, { tripId, endedAt: request.endedAt, finalReport: latestReport }, options);
    case "edit":
      return updatePlan(api, { tripId, changedAt: request.changedAt, edit: request.edit }, options);
    case "flagAlpha": {
      const { changedAt, flagAlpha } = request;
      return setFlagAlpha(api, { tripId, changedAt, flagAlpha, position: latestReport }, options);
    }
    case "reports":
      return postReports(api, await buildUpload(context, trip, request.endIndex), options);
    case "refresh":
      return getTrip(api, tripId, options);
  }
}
