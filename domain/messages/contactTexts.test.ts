import { SegmentedMessage } from "sms-segments-calculator";

import { buildContactText } from "./contactTexts";
import { buildActiveTrip, CONTACTS, SOLENT_FIX } from "../../tests/support/trackedTrips";
import { DAY_MS } from "../units";

const trip = buildActiveTrip();
const context = {
  contacts: CONTACTS,
  functionsUrl: "https://example.com",
  now: SOLENT_FIX.recordedAt,
};

it("gives the plan with its time zone and the live link", () => {
  expect(buildContactText("plan", trip, context)).toBe(
    "My sail plan: Tern, 2 on board, from Portsmouth to Cowes, due 17:00 BST. Follow my trip live: https://example.com/followerPage/token",
  );
});

it("names the day of an ETA that is not today", () => {
  const passage = { ...trip, etaAt: trip.etaAt + DAY_MS };

  expect(buildContactText("updatedPlan", passage, context)).toContain("due 17:00 BST 13 Jun.");
});

it("gives the coordinates of an unnamed turning point", () => {
  const waypoint = { lat: 50.668, lon: -0.953, name: null };
  const outAndBack = { ...trip, waypoint, destination: trip.start };

  expect(buildContactText("plan", outAndBack, context)).toContain(
    "from Portsmouth via (50.66800, -0.95300) and back",
  );
});

it("tells the contacts of an unregistered plan when and how to raise the alarm", () => {
  expect(buildContactText("unregisteredPlan", trip, context)).toContain(
    "If you haven't heard from me by 17:15 BST, ring me. No answer: call 999 and ask for the Coastguard.",
  );
});

it("gives the emergency number of each contact's country", () => {
  const contacts = [...CONTACTS, { name: "Luc", mobile: "+33639981234" }];

  expect(buildContactText("unsentEta", trip, { ...context, contacts })).toContain("999 or 112");
});

it("warns of a false alert after an unsent end", () => {
  expect(buildContactText("unsentEnd", trip, context)).toContain("may still text you");
});

it("gives only the position for an unregistered track-only trip", () => {
  const trackOnly = { ...trip, mode: "trackOnly", shareToken: null };

  expect(buildContactText("unregisteredPlan", trackOnly, context)).toBe(
    "I'm out on the water. My position at 16:32 BST: 50.75900, -1.21800.",
  );
});

it.each(["plan", "updatedPlan", "unregisteredPlan", "unsentEta", "runningLate", "unsentEnd"])(
  "encodes the %s text as GSM-7",
  (kind) => {
    expect(new SegmentedMessage(buildContactText(kind, trip, context)).encodingName).toBe("GSM-7");
  },
);
