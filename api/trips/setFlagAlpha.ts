import {
  type SetFlagAlphaRequest,
  type TripResponse,
  tripResponseSchema,
} from "../../domain/trip/requests";
import type { ApiClient, RequestOptions } from "../client";

export function setFlagAlpha(
  api: ApiClient,
  request: SetFlagAlphaRequest,
  options?: RequestOptions,
): Promise<TripResponse> {
  return api.post("setFlagAlpha", request, tripResponseSchema, options);
}
