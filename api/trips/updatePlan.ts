import {
  type UpdatePlanRequest,
  type TripResponse,
  tripResponseSchema,
} from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function updatePlan(
  api: ApiClient,
  request: UpdatePlanRequest,
  options?: RequestOptions,
): Promise<TripResponse> {
  return api.post("updatePlan", request, tripResponseSchema, options);
}
