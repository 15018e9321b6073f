import {
  type NearbyRequest,
  type NearbyResponse,
  nearbyResponseSchema,
} from "../../domain/nearby/requests";
import type { ApiClient } from "../client";

export function getNearby(api: ApiClient, request: NearbyRequest): Promise<NearbyResponse> {
  return api.get("getNearby", request, nearbyResponseSchema);
}
