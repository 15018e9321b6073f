import { activeTripResponseSchema } from "../../domain/trip/requests";
import type { Trip } from "../../domain/trip/trip";
import type { ApiClient, RequestOptions } from "../client";

export async function getActiveTrip(
  api: ApiClient,
  options?: RequestOptions,
): Promise<Trip | null> {
  const { trip } = await api.get("getActiveTrip", {}, activeTripResponseSchema, options);
  return trip;
}
