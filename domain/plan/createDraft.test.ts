import { createDraft, createDraftFromPlan } from "./createDraft";
import { applyDraftChanges } from "./planDraft";
import { resolvePlan } from "./resolvePlan";
import { calculateSchedule } from "./schedule";
import { buildDraft } from "../../tests/support/planDrafts";
import { DAY_MS, HOUR_MS } from "../units";

const NOW = Date.parse("2027-06-12T10:00:00Z");
const KAYAK = { id: "skerry", type: "kayak" };
const YACHT = { id: "tern", type: "sailingBoat" };
const PAST_PLAN = resolvePlan(
  buildDraft({ activity: "fishing", personsOnBoard: 3 }),
  { vessels: [YACHT], checklist: [] },
  NOW - 7 * DAY_MS,
).plan;
const OVERRIDDEN_PLAN = { ...PAST_PLAN, etaAt: PAST_PLAN.departureAt + 6 * HOUR_MS };

describe("createDraft", () => {
  it("defaults to the last trip's vessel, activity and speed", () => {
    expect(createDraft([KAYAK, YACHT], [PAST_PLAN])).toMatchObject({
      vesselId: "tern",
      activity: "fishing",
      speedText: "6",
    });
  });

  it("does not give another vessel the speed of a deleted one", () => {
    expect(createDraft([KAYAK], [PAST_PLAN])).toMatchObject({
      vesselId: "skerry",
      activity: "paddling",
      speedText: "2.5",
    });
  });
});

describe("createDraftFromPlan", () => {
  it("leaves now, with a calculated ETA and a cleared checklist", () => {
    expect(createDraftFromPlan({ ...PAST_PLAN, checkedItemIds: ["fuel"] })).toMatchObject({
      personsOnBoard: 3,
      departureAt: null,
      etaOverride: null,
      checkedItemIds: [],
    });
  });

  it("keeps the duration of an overridden ETA", () => {
    const draft = createDraftFromPlan(OVERRIDDEN_PLAN);

    expect(calculateSchedule(draft, NOW).etaAt).toBe(NOW + 6 * HOUR_MS);
  });

  it("counts the kept duration from a changed departure", () => {
    const draft = applyDraftChanges(createDraftFromPlan(OVERRIDDEN_PLAN), {
      departureAt: NOW + HOUR_MS,
    });

    expect(calculateSchedule(draft, NOW).etaAt).toBe(NOW + 7 * HOUR_MS);
  });

  it("recalculates the ETA once the speed changes", () => {
    const draft = applyDraftChanges(createDraftFromPlan(OVERRIDDEN_PLAN), { speedText: "3" });

    expect(calculateSchedule(draft, NOW).etaAt).toBe(NOW + 2 * HOUR_MS);
  });
});
