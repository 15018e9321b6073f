import { fireEvent, screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "../../domain/units";
import { DESTINATION_POSITION, START_POSITION } from "../support/planDrafts";
import {
  advanceToSummary,
  openEtaStep,
  openRouteStep,
  pickEta,
  pressMap,
} from "../support/planner";
import { pressButton, renderSignedInApp } from "../support/renderApp";

const OFFSHORE_POSITION = { lat: 50.5, lon: -1 };

async function enterDestination(positionText) {
  await pressButton(/^Destination/);
  fireEvent.changeText(await screen.findByLabelText("Position"), positionText);
  await pressButton("Save");
}

describe("the route step", () => {
  it("sets the start, the destination and then the waypoint, without moving the camera", async () => {
    await renderSignedInApp();
    await openRouteStep();

    [START_POSITION, DESTINATION_POSITION, OFFSHORE_POSITION].forEach(pressMap);

    expect(screen.getByTestId("map-line").props.positions).toMatchObject([
      START_POSITION,
      OFFSHORE_POSITION,
      DESTINATION_POSITION,
    ]);
    expect(screen.getByLabelText("Route map")).toHaveProp("isCameraFree", true);
  });

  it("shows the direct distance again once the waypoint is removed", async () => {
    await renderSignedInApp();
    await openRouteStep();
    [START_POSITION, DESTINATION_POSITION, OFFSHORE_POSITION].forEach(pressMap);

    await pressButton("Remove waypoint");

    expect(screen.getByText("6.0 nm")).toBeOnTheScreen();
  });

  it("drops a suggested port name when the point is dragged offshore", async () => {
    await renderSignedInApp();
    await openRouteStep();
    pressMap(START_POSITION);
    await screen.findByText(/^Start · /);

    fireEvent(screen.getByLabelText("Start marker"), "dragEnd", OFFSHORE_POSITION);

    expect(screen.getByLabelText("Start, 50°30.000′N 001°00.000′W")).toBeOnTheScreen();
  });

  it("uses the phone's position after explaining the permission", async () => {
    const locationAccess = { permission: "undetermined", isPrecise: true, isEnabled: true };
    await renderSignedInApp({ state: { locationAccess } });
    await openRouteStep();

    await pressButton("Use my position");
    await pressButton("Continue");

    expect(await screen.findByText("50°47.100′N 001°06.480′W")).toBeOnTheScreen();
  });

  it("shows a position typed with decimal commas in degrees and minutes", async () => {
    await renderSignedInApp();
    await openRouteStep();

    await enterDestination("50,76; -0,5");

    expect(await screen.findByText("50°45.600′N 000°30.000′W")).toBeOnTheScreen();
  });

  it("names the cause when a typed position is out of range", async () => {
    await renderSignedInApp();
    await openRouteStep();

    await enterDestination("50 75 N 1 13 W");

    expect(await screen.findByText("Minutes and seconds must be less than 60.")).toBeOnTheScreen();
  });
});

describe("the ETA step", () => {
  it("keeps a speed typed as 5,5 after going back a step", async () => {
    await renderSignedInApp();
    await openEtaStep("5,5");

    await pressButton("Back");
    await pressButton("Next");

    expect(await screen.findByText("6.0 nm at 5.5 kn is 1 h 5 min")).toBeOnTheScreen();
  });

  it("refuses an ETA in the past", async () => {
    const { services } = await renderSignedInApp();
    await openEtaStep();

    await pickEta(services.clock.now() - 5 * MINUTE_MS);

    expect(await screen.findByText("That time has passed. Choose a later ETA.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("returns to the calculated ETA when the override is reset", async () => {
    const { services } = await renderSignedInApp();
    await openEtaStep();
    await pickEta(services.clock.now() + 5 * HOUR_MS);
    await pressButton("Save");

    await pressButton("Use the calculated ETA");
    await advanceToSummary();

    expect(screen.getByText("Leaving now · 1 h · 6 kn")).toBeOnTheScreen();
  });
});

it("returns to the summary from a step that was opened there", async () => {
  await renderSignedInApp();
  await openEtaStep();
  await advanceToSummary();

  await pressButton(/^Checklist/);
  fireEvent.press(await screen.findByRole("checkbox", { name: "VHF radio charged" }));
  await pressButton("Done");

  expect(await screen.findByText("Checklist · 1 of 4 ticked")).toBeOnTheScreen();
});

it("asks before a new plan replaces an unfinished one", async () => {
  await renderSignedInApp();
  await openRouteStep();
  pressMap(START_POSITION);
  await pressButton("Back");
  await pressButton("Back");

  await pressButton(/^Plan trip/);
  await pressButton("Keep it");

  expect(await screen.findByText("Continue your plan")).toBeOnTheScreen();
});
