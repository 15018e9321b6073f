import { screen } from "@testing-library/react-native";

import { formatTime } from "../../domain/format/localTime";
import { HOUR_MS } from "../../domain/units";
import { openEtaStep } from "../support/planner";
import { renderSignedInApp } from "../support/renderApp";

it("check 2: shows an ETA of now + 1 hour for 6 nm at 6 knots, departing now", async () => {
  const { clock } = (await renderSignedInApp()).services;
  const openedAt = clock.now();

  await openEtaStep("6");

  // The minute can change during the test.
  const expectedLabels = [openedAt, clock.now()].map(
    (now) => `ETA ${formatTime(now + HOUR_MS, now)}`,
  );
  expect(screen.getByText("6.0 nm at 6 kn is 1 h")).toBeOnTheScreen();
  expect(screen.getByLabelText(new RegExp(expectedLabels.join("|")))).toBeOnTheScreen();
});
