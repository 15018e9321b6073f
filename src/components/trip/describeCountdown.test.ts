import { describeCountdown } from "./describeCountdown";
import { HOUR_MS, MINUTE_MS } from "../../../domain/units";
import { buildActiveTrip } from "../../../tests/support/trackedTrips";

const trip = buildActiveTrip();
const alert = { etaAt: trip.etaAt };
const now = trip.etaAt - 28 * MINUTE_MS;

it("counts down to the acknowledged ETA while a later one is unsent", () => {
  const trackedTrip = {
    trip: { ...trip, etaAt: trip.etaAt + HOUR_MS },
    status: { kind: "changePending", alert },
  };

  expect(describeCountdown(trackedTrip, now)).toMatchObject({
    label: "Due at Cowes 17:00",
    duration: "28 min",
  });
});

it("counts down to the phone's ETA until the trip is registered", () => {
  const status = { kind: "registrationPending" };

  expect(describeCountdown({ trip, status }, now).duration).toBe("28 min");
});

it("counts up after the ETA", () => {
  const status = { kind: "overdue", alert };

  expect(describeCountdown({ trip, status }, now + HOUR_MS).duration).toBe("32 min late");
});

it("shows the elapsed time of a track-only trip", () => {
  const trackedTrip = { trip: { ...trip, mode: "trackOnly" }, status: { kind: "trackOnly" } };

  expect(describeCountdown(trackedTrip, now).duration).toBe("32 min");
});
