import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { pressButton, renderSignedInApp } from "./renderApp";
import { buildSailPlanStart } from "./trackedTrips";
import { getTripDetail } from "../../api/history/getTripDetail";
import { decodeReport } from "../../domain/track/reportCodec";
import { MINUTE_MS } from "../../domain/units";

/** Renders Active Trip once the server has the trip and its first report. */
export async function renderActiveTrip(mode = "sailPlan") {
  const app = await renderSignedInApp();
  const { tracker, clock } = app.services;
  await tracker.startTrip(
    mode === "sailPlan"
      ? buildSailPlanStart(app.skipper.account.vessels[0], clock.now())
      : { mode, intervalSec: 300 },
  );
  await pressButton(/^Trip under way/);
  await screen.findByText(/^Last report/);
  const { trip } = tracker.store.getState().activeTrip;
  const getDetail = () => getTripDetail(app.skipper.api, trip.id);

  return {
    ...app,
    trip,
    getDetail,
    waitForServerTrip: (expected) =>
      waitFor(async () => expect((await getDetail()).trip).toMatchObject(expected)),
    advanceMinutes: (minutes) =>
      act(() => app.simulator.advanceTime(minutes * MINUTE_MS, 5 * MINUTE_MS)),
    async listReportMinutes() {
      const times = (await getDetail()).reports.map((report) => decodeReport(report).recordedAt);
      return times.map((time) => 5 * Math.round((time - times[0]) / (5 * MINUTE_MS)));
    },
  };
}

export async function confirmEndTrip() {
  await pressButton("End trip");
  fireEvent.press(within(await screen.findByLabelText("End this trip?")).getByText("End trip"));
}
