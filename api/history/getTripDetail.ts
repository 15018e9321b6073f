import { type TripDetail, tripDetailSchema } from "../../domain/history/pastTrip";
import { MINUTE_MS } from "../../domain/units";
import type { ApiClient } from "../client";

/** The track of a long passage is several megabytes. */
const DOWNLOAD_TIMEOUT_MS = MINUTE_MS;

export function getTripDetail(api: ApiClient, tripId: string): Promise<TripDetail> {
  return api.get("getTripDetail", { tripId }, tripDetailSchema, { timeoutMs: DOWNLOAD_TIMEOUT_MS });
}
