import { loadUserStores } from "./userStores";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { resolvePlan } from "../../domain/plan/resolvePlan";
import storedValues from "../../tests/fixtures/userStores.v1.json";
import { buildDraft } from "../../tests/support/planDrafts";

const VESSEL_ID = "0b0e7a52-5f0c-4d55-9d0b-6c1f3c1f7a11";
const ITEM_ID = "7d1c2f0e-8a43-4b6e-a1d9-2f5b8c9e0d34";

function createServices(values = {}) {
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return {
    storage: createMemoryStorage(new Map(entries)),
    crashReports: { captureError: jest.fn() },
  };
}

it("restores a draft after a restart", async () => {
  const services = createServices();
  (await loadUserStores(services, "jo")).planDraft.setState({ draft: buildDraft() });

  const { planDraft } = await loadUserStores(services, "jo");

  expect(planDraft.getState().draft).toEqual(buildDraft());
});

describe("storage format version 1", () => {
  it("opens a draft as the same plan", async () => {
    const account = { vessels: [{ id: VESSEL_ID }], checklist: [{ id: ITEM_ID }] };
    const { planDraft } = await loadUserStores(createServices(storedValues), "jo");

    const result = resolvePlan(
      planDraft.getState().draft,
      account,
      Date.parse("2027-06-12T09:00Z"),
    );

    expect(result).toEqual({
      vessel: { id: VESSEL_ID },
      checkedItemIds: [ITEM_ID],
      plan: {
        vesselId: VESSEL_ID,
        activity: "fishing",
        personsOnBoard: 3,
        start: { lat: 50.785, lon: -1.108, name: "Portsmouth" },
        waypoint: { lat: 50.668, lon: -0.952, name: "Nab Tower" },
        destination: { lat: 50.785, lon: -1.108, name: "Portsmouth" },
        departureAt: Date.parse("2027-06-12T10:00Z"),
        etaAt: Date.parse("2027-06-12T16:00Z"),
        speedKn: 5.5,
        timeOnSiteMin: 120,
        note: "Blue van at Eastney slipway",
      },
    });
  });

  it("opens the preferences", async () => {
    const { preferences } = await loadUserStores(createServices(storedValues), "jo");

    expect(preferences.getState()).toMatchObject({
      lastIntervalSec: 1800,
      hasSeenBatteryWarning: true,
      hasAcceptedDisclaimer: true,
      hasRequestedReview: true,
    });
  });
});
