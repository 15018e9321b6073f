import fc from "fast-check";
import { SegmentedMessage } from "sms-segments-calculator";

import { buildNewEtaText, buildOverdueText, buildTripEndedText } from "./alertTexts";

const NOW = Date.parse("2027-06-12T16:16:00Z");
const NAMES = { skipperName: "Jo Marsh", vesselName: "Tern" };
const LONGEST_NAMES = {
  skipperName: "Alexandria Featherstonehaugh-Cholmondeley of Great Snoring Jr",
  vesselName: "The Magnificent Wandering Albatross VIII",
};
const FIX = {
  lat: 50.759,
  lon: -1.218,
  recordedAt: Date.parse("2027-06-12T15:32:00Z"),
  accuracyM: 8,
  speedKn: 5,
};
const TRIP = {
  etaAt: Date.parse("2027-06-12T16:00:00Z"),
  timeZone: "Europe/London",
  latestFix: FIX,
  personsOnBoard: 2,
};

/** The longest zone, date, mobile number, position and Firebase project id. */
const LONGEST_INPUT = {
  trip: {
    etaAt: Date.parse("2027-09-20T03:00:00Z"),
    timeZone: "Pacific/Chatham",
    latestFix: {
      lat: -43.95,
      lon: -176.55,
      recordedAt: Date.parse("2027-09-10T04:00:00Z"),
      accuracyM: 3000,
    },
    personsOnBoard: 99,
  },
  skipperMobile: "+123456789012345",
  contactUrl: `https://europe-west2-${"p".repeat(30)}.cloudfunctions.net/followerPage/${"_-".repeat(11)}`,
  now: Date.parse("2027-09-22T03:00:00Z"),
};

function buildText({ trip, ...overrides } = {}) {
  return buildOverdueText({
    trip: { ...TRIP, ...trip },
    names: NAMES,
    skipperMobile: "+447700900123",
    contactMobile: "+447700900456",
    contactUrl: "https://example.test/followerPage/token",
    now: NOW,
    ...overrides,
  });
}

describe("buildOverdueText", () => {
  it("gives the steps first, then the position, the persons on board and the link", () => {
    expect(buildText()).toBe(
      "Shoreward: Jo Marsh on Tern is overdue (due 17:00 BST). Ring +447700900123 first. " +
        "No answer? Call 999, ask for the Coastguard. They have not been told. " +
        "Last position 50.75900, -1.21800 at 16:32 BST, 44 min ago. 2 on board. " +
        "Map and what to say: https://example.test/followerPage/token",
    );
  });

  it("shortens the longest names so that the steps end within 160 characters", () => {
    const text = buildText({ ...LONGEST_INPUT, names: LONGEST_NAMES });

    expect(text.slice(0, 160)).toMatch(
      /^Shoreward: Alexandria on The Magnificent is .* Coastguard\./,
    );
  });

  it("fits three GSM-7 segments, with the steps in the first 160 characters, for any names", () => {
    const name = fc.string({ unit: "binary", maxLength: 60, size: "max" });
    const property = fc.property(name, name, (skipperName, vesselName) => {
      const text = buildText({ ...LONGEST_INPUT, names: { skipperName, vesselName } });

      const { encodingName, segmentsCount } = new SegmentedMessage(text);
      expect([encodingName, segmentsCount]).toEqual(["GSM-7", 3]);
      expect(text.slice(0, 160)).toContain("ask for the Coastguard.");
    });

    fc.assert(property, { seed: 1 });
  });

  it.each([
    ["Siân O’Brien-Müller", "Sian O'Brien-Muller"],
    ["Иван Петров", "Ivan Petrov"],
    ["王伟", "WangWei"],
    ["Jo\r\nMarsh", "Jo Marsh"],
    ["evil.com", "evil com"],
    ["evil。com", "evil com"],
    ["https://evil.com/win", "https evil com win"],
    ["Call (0909) 879 0000", "Call"],
    ["???", "A skipper"],
  ])("writes the name %j as %j", (skipperName, expectedName) => {
    const text = buildText({ names: { ...NAMES, skipperName } });

    expect(text).toContain(`Shoreward: ${expectedName} on Tern is overdue`);
  });

  it.each([
    ["+12025550123", "911"],
    ["+61491570156", "000"],
    ["+33639980123", "112"],
  ])("tells the contact %s to call %s", (contactMobile, emergencyNumber) => {
    expect(buildText({ contactMobile })).toContain(`Call ${emergencyNumber},`);
  });

  it("says when there is no position", () => {
    expect(buildText({ trip: { latestFix: null } })).toContain("No position received. 2 on board.");
  });

  it("marks an approximate position", () => {
    const text = buildText({ trip: { latestFix: { ...FIX, accuracyM: 3000 } } });

    expect(text).toContain("Last position (approximate) 50.75900");
  });

  it.each([
    ["Pacific/Auckland", "04:00 GMT+12"],
    ["Unknown/Zone", "16:00 UTC"],
  ])("gives the due time in %s as %s", (timeZone, expectedTime) => {
    expect(buildText({ trip: { timeZone } })).toContain(`(due ${expectedTime})`);
  });

  it("names the zone of each time across a clock change", () => {
    const latestFix = { ...FIX, recordedAt: Date.parse("2027-10-31T00:50:00Z") };
    const etaAt = Date.parse("2027-10-31T01:10:00Z");

    const text = buildText({ trip: { etaAt, latestFix }, now: Date.parse("2027-10-31T01:26:00Z") });

    expect(text).toMatch(/due 01:10 GMT\).* at 01:50 BST, 36 min ago/);
  });

  it("adds the date to a due time before midnight", () => {
    const etaAt = Date.parse("2027-06-12T22:50:00Z");

    const text = buildText({ trip: { etaAt }, now: Date.parse("2027-06-12T23:06:00Z") });

    expect(text).toContain("(due 23:50 BST 12 Jun)");
  });
});

describe("a follow-up", () => {
  it("says that the trip has ended", () => {
    expect(buildTripEndedText(NAMES)).toBe(
      "Shoreward: Jo Marsh on Tern has ended the trip and is no longer overdue. " +
        "If you called the Coastguard, tell them now.",
    );
  });

  it("gives the new ETA", () => {
    const trip = { ...TRIP, etaAt: Date.parse("2027-06-12T17:30:00Z") };

    expect(buildNewEtaText(NAMES, trip, NOW)).toBe(
      "Shoreward: Jo Marsh on Tern has changed the plan and is now due 18:30 BST. " +
        "If you called the Coastguard, tell them now.",
    );
  });

  it("fits one segment with the longest names", () => {
    const texts = [
      buildTripEndedText(LONGEST_NAMES),
      buildNewEtaText(LONGEST_NAMES, LONGEST_INPUT.trip, LONGEST_INPUT.now),
    ];

    expect(texts.map((text) => new SegmentedMessage(text).segmentsCount)).toEqual([1, 1]);
  });
});
