import { type TripResponse, tripResponseSchema } from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function getTrip(
  api: ApiClient,
  tripId: string,
  options?: RequestOptions,
): Promise<TripResponse> {
  return api.get("getTrip", { tripId }, tripResponseSchema, options);
}
