import {
  type RegisterTripRequest,
  type TripResponse,
  tripResponseSchema,
} from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function registerTrip(
  api: ApiClient,
  request: RegisterTripRequest,
  options?: RequestOptions,
): Promise<TripResponse> {
  return api.post("registerTrip", request, tripResponseSchema, options);
}
