import { calculateRouteNm, toDraftRoute } from "./draftRoute";
import { EMPTY_PLAN_DRAFT, type PlanDraft } from "./planDraft";
import type { Vessel, VesselType } from "../account/vessel";
import { calculateEta } from "../trip/eta";
import type { SailPlan } from "../trip/sailPlan";
import { MINUTE_MS } from "../units";

/** The speeds are low for each type, since an ETA that is too early causes a false alert. */
const DEFAULTS_BY_VESSEL_TYPE: Record<VesselType, Pick<SailPlan, "activity" | "speedKn">> = {
  sailingBoat: { activity: "sailing", speedKn: 5 },
  motorboat: { activity: "motoring", speedKn: 8 },
  rib: { activity: "motoring", speedKn: 15 },
  dinghy: { activity: "sailing", speedKn: 3 },
  kayak: { activity: "paddling", speedKn: 2.5 },
  paddleboard: { activity: "paddling", speedKn: 2 },
  personalWatercraft: { activity: "motoring", speedKn: 15 },
  other: { activity: "other", speedKn: 4 },
};

/** Returns the activity and speed of the vessel's last plan, or of its type. `pastPlans` is newest first. */
export function getVesselDefaults(vessel: Vessel, pastPlans: readonly SailPlan[]) {
  const { activity, speedKn } =
    pastPlans.find((plan) => plan.vesselId === vessel.id) ?? DEFAULTS_BY_VESSEL_TYPE[vessel.type];
  return { vesselId: vessel.id, activity, speedText: String(speedKn) };
}

export function createDraft(vessels: readonly Vessel[], pastPlans: readonly SailPlan[]): PlanDraft {
  const vessel = vessels.find(({ id }) => id === pastPlans[0]?.vesselId) ?? vessels[0];
  return { ...EMPTY_PLAN_DRAFT, ...(vessel && getVesselDefaults(vessel, pastPlans)) };
}

/** Returns `plan` as a draft that departs now, with the checklist cleared. */
export function createDraftFromPlan(plan: SailPlan): PlanDraft {
  const calculatedEtaAt = calculateEta({ ...plan, routeNm: calculateRouteNm(plan) });
  const durationMs = plan.etaAt - plan.departureAt;
  const wasOverridden = Math.abs(plan.etaAt - calculatedEtaAt) >= MINUTE_MS;

  return {
    ...EMPTY_PLAN_DRAFT,
    vesselId: plan.vesselId,
    activity: plan.activity,
    personsOnBoard: plan.personsOnBoard,
    route: toDraftRoute(plan),
    speedText: String(plan.speedKn),
    timeOnSiteMin: plan.timeOnSiteMin,
    etaOverride: wasOverridden && durationMs > 0 ? { kind: "duration", durationMs } : null,
    note: plan.note,
  };
}
