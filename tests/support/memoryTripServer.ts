import { ERROR_STATUSES } from "../../domain/apiEnvelope";
import * as schemas from "../../domain/trip/requests";
import { HttpError } from "../../functions/src/http/httpError";
import { applyEdit } from "../../functions/src/trips/applyEdit";
import { applyEnd } from "../../functions/src/trips/applyEnd";
import { applyRegistration } from "../../functions/src/trips/applyRegistration";
import { buildTripDocument } from "../../functions/src/trips/buildTripDocument";
import { selectLatestFix } from "../../functions/src/trips/selectLatestFix";
import { toTrip, toTripResponse } from "../../functions/src/trips/toTrip";
import { validateReports } from "../../functions/src/trips/validateReports";

/** Serves the trip endpoints of one account from memory, with the server's own pure functions. */
export function createMemoryTripServer(account, getTime) {
  const trips = new Map();
  /** Each trip's reports by `recordedAt`, in order of arrival. */
  const reportsByTripId = new Map();
  const findActiveTrip = () => [...trips.values()].find(({ status }) => status !== "ended");

  function readTrip(tripId) {
    if (!trips.has(tripId)) throw new HttpError("tripNotFound", `tripId ${tripId} is unknown`);
    return trips.get(tripId);
  }

  function mutateTrip(tripId, mutate) {
    if (readTrip(tripId).status !== "ended") trips.set(tripId, mutate(readTrip(tripId)));
    return toTripResponse(readTrip(tripId));
  }

  function storeReports(tripId, reports, latestReport = null) {
    const trip = readTrip(tripId);
    const { validReports, rejectedReports } = validateReports(reports, trip, getTime());
    const validLatestReports = validateReports([latestReport], trip, getTime()).validReports;
    for (const report of validReports) reportsByTripId.get(tripId).set(report[0], report);
    trip.latestFix = selectLatestFix(trip.latestFix, [...validReports, ...validLatestReports]);
    return { ...toTripResponse(trip), rejectedReports };
  }

  const endpoints = {
    registerTrip(body) {
      const request = schemas.registerTripRequestSchema.parse(body);
      if (!trips.has(request.id)) {
        if (request.endedAt === null && findActiveTrip())
          throw new HttpError("tripAlreadyActive", "Another trip has not ended");
        trips.set(request.id, buildTripDocument(request, account, getTime()));
        reportsByTripId.set(request.id, new Map());
      }
      return mutateTrip(request.id, (trip) => applyRegistration(trip, request, getTime()));
    },
    updatePlan(body) {
      const { tripId, edit, changedAt } = schemas.updatePlanRequestSchema.parse(body);
      return mutateTrip(tripId, (trip) => applyEdit(trip, edit, changedAt, getTime()));
    },
    setFlagAlpha(body) {
      const { tripId, flagAlpha, changedAt } = schemas.setFlagAlphaRequestSchema.parse(body);
      return mutateTrip(tripId, (trip) => applyEdit(trip, { flagAlpha }, changedAt, getTime()));
    },
    endTrip(body) {
      const { tripId, endedAt } = schemas.endTripRequestSchema.parse(body);
      return mutateTrip(tripId, (trip) => applyEnd(trip, endedAt, getTime()));
    },
    postReports(body) {
      const { tripId, reports, latestReport } = schemas.postReportsRequestSchema.parse(body);
      return storeReports(tripId, reports, latestReport);
    },
    getTrip: ({ tripId }) => toTripResponse(readTrip(tripId)),
    getActiveTrip: () => ({ trip: findActiveTrip() ? toTrip(findActiveTrip()) : null }),
  };

  function buildRefusal(code) {
    const error = { code, message: code };
    return { status: ERROR_STATUSES[code], data: { serverTime: getTime(), error } };
  }

  function handleRequest(name, body) {
    try {
      return { status: 200, data: { serverTime: getTime(), data: endpoints[name](body) } };
    } catch (error) {
      return buildRefusal(error instanceof HttpError ? error.code : "invalidRequest");
    }
  }

  return {
    ...endpoints,
    trips,
    handleRequest,
    buildRefusal,
    listReportTimes: (tripId) => [...(reportsByTripId.get(tripId)?.keys() ?? [])],
  };
}
