import { deleteTrip } from "./deleteTrip";
import { getTripDetail } from "./getTripDetail";
import { listTrips } from "./listTrips";
import { listTripsRequestSchema } from "../../../domain/history/requests";
import { tripIdRequestSchema } from "../../../domain/trip/requests";
import type { Dependencies } from "../dependencies";
import { defineEndpoint } from "../http/defineEndpoint";

export function createHistoryFunctions(dependencies: Dependencies) {
  return {
    listTrips: defineEndpoint(dependencies, "GET", listTripsRequestSchema, listTrips),
    getTripDetail: defineEndpoint(dependencies, "GET", tripIdRequestSchema, getTripDetail),
    deleteTrip: defineEndpoint(dependencies, "POST", tripIdRequestSchema, deleteTrip),
  };
}
