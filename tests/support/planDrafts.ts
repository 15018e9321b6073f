import { offsetPosition } from "../../domain/geo/geodesy";
import { EMPTY_PLAN_DRAFT } from "../../domain/plan/planDraft";

export const START_POSITION = { lat: 50.785, lon: -1.108 };
/** 6 nm from `START_POSITION`. */
export const DESTINATION_POSITION = offsetPosition(START_POSITION, 6, 150);

/** Returns a complete draft of 6 nm at 6 kn that leaves now. */
export function buildDraft(overrides = {}, routeOverrides = {}) {
  return {
    ...EMPTY_PLAN_DRAFT,
    vesselId: "tern",
    activity: "sailing",
    speedText: "6",
    route: {
      start: { ...START_POSITION, name: "Portsmouth", isNameTyped: false },
      waypoint: null,
      destination: { ...DESTINATION_POSITION, name: "The wreck", isNameTyped: true },
      isOutAndBack: false,
      ...routeOverrides,
    },
    ...overrides,
  };
}
