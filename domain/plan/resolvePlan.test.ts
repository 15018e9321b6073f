import { resolvePlan } from "./resolvePlan";
import { buildDraft } from "../../tests/support/planDrafts";
import { sailPlanSchema } from "../trip/sailPlan";
import { HOUR_MS } from "../units";

const NOW = Date.parse("2027-06-12T10:00:00Z");
const VESSEL_ID = "0b0e7a52-5f0c-4d55-9d0b-6c1f3c1f7a11";
const ACCOUNT = { vessels: [{ id: VESSEL_ID }], checklist: [{ id: "fuel" }, { id: "radio" }] };

describe("resolvePlan", () => {
  it("returns a plan that the request schema accepts unchanged", () => {
    const draft = buildDraft({ vesselId: VESSEL_ID, note: " Blue van \n" });

    const { plan } = resolvePlan(draft, ACCOUNT, NOW);

    expect(sailPlanSchema.parse(plan)).toEqual(plan);
  });

  it("refuses a deleted vessel instead of substituting another", () => {
    const draft = buildDraft({ vesselId: "deleted" });

    expect(resolvePlan(draft, ACCOUNT, NOW).error.field).toBe("vessel");
  });

  it("refuses an ETA override that has passed since it was set", () => {
    const draft = buildDraft({ vesselId: VESSEL_ID, etaOverride: { kind: "time", etaAt: NOW } });

    expect(resolvePlan(draft, ACCOUNT, NOW + HOUR_MS).error.field).toBe("eta");
  });

  it("omits ticks of deleted checklist items", () => {
    const draft = buildDraft({ vesselId: VESSEL_ID, checkedItemIds: ["deleted", "radio"] });

    expect(resolvePlan(draft, ACCOUNT, NOW).checkedItemIds).toEqual(["radio"]);
  });
});
