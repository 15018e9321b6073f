import { useTransition } from "react";
import { useStore } from "zustand";

import { formatDuration } from "../../../domain/format/duration";
import { calculateAlertAt } from "../../../domain/trip/eta";
import { listRoutePositions, type SailPlan } from "../../../domain/trip/sailPlan";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../domain/units";
import type { Tracker } from "../../../src/tracking/trackerTypes";
import type { Simulator } from "../../simulator";
import { generateTrack } from "../../tracks/generateTrack";
import { parseTrackCsv } from "../../tracks/parseTrackCsv";

type Props = { simulator: Simulator; tracker: Tracker };

export function TripControls({ simulator, tracker }: Props) {
  const { clock } = simulator.phone;
  const trip = useStore(tracker.store, (state) => state.activeTrip?.trip);
  const plan = trip?.mode === "sailPlan" ? trip : null;
  const [isAdvancing, startTransition] = useTransition();
  const advanceTime = (durationMs: number) =>
    startTransition(() => simulator.advanceTime(durationMs));

  function sailPlan({ speedKn, ...route }: SailPlan) {
    simulator.followTrack(
      generateTrack({
        route: listRoutePositions(route),
        speedKn,
        startAt: clock.now(),
        periodMs: 5 * SECOND_MS,
      }),
    );
  }

  function sailTrackFile(file: File | undefined) {
    file
      ?.text()
      .then((text) => simulator.followTrack(parseTrackCsv(text, clock.now())))
      .catch(alert);
  }

  return (
    <>
      <section>
        <h2>GPS</h2>
        <button disabled={!plan} onClick={() => plan && sailPlan(plan)}>
          Sail the plan
        </button>
        <button onClick={() => simulator.followTrack([])}>Stop the boat</button>
        <label>
          Sail a track file{" "}
          <input
            type="file"
            accept=".csv"
            onChange={({ target }) => sailTrackFile(target.files?.[0])}
          />
        </label>
      </section>
      <section>
        <h2>Clock, for the app and the server</h2>
        {[MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS, 3 * HOUR_MS].map((durationMs) => (
          <button key={durationMs} disabled={isAdvancing} onClick={() => advanceTime(durationMs)}>
            +{formatDuration(durationMs)}
          </button>
        ))}
        <button
          disabled={isAdvancing || !plan}
          onClick={() =>
            plan && advanceTime(calculateAlertAt(plan.etaAt) + MINUTE_MS - clock.now())
          }
        >
          Past ETA + 15 min
        </button>
      </section>
    </>
  );
}
