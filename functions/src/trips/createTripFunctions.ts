import { endTrip } from "./endTrip";
import { getActiveTrip } from "./getActiveTrip";
import { getTrip } from "./getTrip";
import { postReports } from "./postReports";
import { registerTrip } from "./registerTrip";
import { setFlagAlpha } from "./setFlagAlpha";
import { updatePlan } from "./updatePlan";
import { emptyRequestSchema } from "../../../domain/primitives";
import {
  endTripRequestSchema,
  postReportsRequestSchema,
  registerTripRequestSchema,
  setFlagAlphaRequestSchema,
  tripIdRequestSchema,
  updatePlanRequestSchema,
} from "../../../domain/trip/requests";
import type { Dependencies } from "../dependencies";
import { defineEndpoint } from "../http/defineEndpoint";

export function createTripFunctions(dependencies: Dependencies) {
  return {
    registerTrip: defineEndpoint(dependencies, "POST", registerTripRequestSchema, registerTrip),
    postReports: defineEndpoint(dependencies, "POST", postReportsRequestSchema, postReports),
    updatePlan: defineEndpoint(dependencies, "POST", updatePlanRequestSchema, updatePlan),
    setFlagAlpha: defineEndpoint(dependencies, "POST", setFlagAlphaRequestSchema, setFlagAlpha),
    endTrip: defineEndpoint(dependencies, "POST", endTripRequestSchema, endTrip),
    getTrip: defineEndpoint(dependencies, "GET", tripIdRequestSchema, getTrip),
    getActiveTrip: defineEndpoint(dependencies, "GET", emptyRequestSchema, getActiveTrip),
  };
}
