import { groupTripsByMonth, isReviewDue, mergeTrips, selectDistinctPlans } from "./tripList";

function buildPastTrip(id, { wasOverdue = false, distanceNm = 5, ...tripFields } = {}) {
  const route = {
    start: { lat: 50.79, lon: -1.11 },
    waypoint: null,
    destination: { lat: 50.77, lon: -1.3 },
  };
  return {
    trip: { id, mode: "sailPlan", startedAt: 0, ...route, ...tripFields },
    summary: { distanceNm },
    wasOverdue,
  };
}

describe("mergeTrips", () => {
  it("lists a trip that is in both lists once, from the preferred list", () => {
    const onPhone = buildPastTrip("a", { distanceNm: 8 });

    expect(mergeTrips([onPhone], [buildPastTrip("a", { distanceNm: 2 })])).toEqual([onPhone]);
  });

  it("sorts newest first", () => {
    const older = buildPastTrip("a", { startedAt: 1 });
    const newer = buildPastTrip("b", { startedAt: 2 });

    expect(mergeTrips([older], [newer])).toEqual([newer, older]);
  });
});

describe("groupTripsByMonth", () => {
  it("totals each month in the phone's time zone", () => {
    const trips = ["2027-06-12T10:00Z", "2027-05-31T23:30Z", "2027-05-31T22:30Z"].map((time) =>
      buildPastTrip(time, { startedAt: Date.parse(time) }),
    );

    expect(groupTripsByMonth(trips)).toMatchObject([
      { key: "June 2027", distanceNm: 10 },
      { key: "May 2027", distanceNm: 5 },
    ]);
  });
});

describe("selectDistinctPlans", () => {
  it("treats destinations 100 m apart as one route", () => {
    const trips = [
      buildPastTrip("latest"),
      buildPastTrip("repeat", { destination: { lat: 50.771, lon: -1.3 } }),
      buildPastTrip("other", { destination: { lat: 50.71, lon: -1.5 } }),
    ];

    expect(selectDistinctPlans(trips).map(({ id }) => id)).toEqual(["latest", "other"]);
  });

  it("leaves out track-only trips", () => {
    expect(selectDistinctPlans([buildPastTrip("a", { mode: "trackOnly" })])).toEqual([]);
  });
});

describe("isReviewDue", () => {
  it.each([
    ["the third normal trip", [false, false, false], true],
    ["the second normal trip", [false, false, true], false],
    ["an overdue trip", [true, false, false, false], false],
    ["a trip that the server has not confirmed", [null, false, false, false], false],
  ])("after %s, with wasOverdue %j, is %s", (_, overdueFlags, expected) => {
    const trips = overdueFlags.map((wasOverdue, index) =>
      buildPastTrip(`trip-${index}`, { wasOverdue }),
    );

    expect(isReviewDue(trips, "trip-0")).toBe(expected);
  });
});
