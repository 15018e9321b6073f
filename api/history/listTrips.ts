import { type TripPage, tripPageSchema } from "../../domain/history/requests";
import type { ApiClient } from "../client";

/** Returns the newest ended trips, or the page that follows a page's `nextCursor`. */
export function listTrips(api: ApiClient, cursor?: string): Promise<TripPage> {
  return api.get("listTrips", { cursor }, tripPageSchema);
}
