import {
  type EndTripRequest,
  type TripResponse,
  tripResponseSchema,
} from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function endTrip(
  api: ApiClient,
  request: EndTripRequest,
  options?: RequestOptions,
): Promise<TripResponse> {
  return api.post("endTrip", request, tripResponseSchema, options);
}
