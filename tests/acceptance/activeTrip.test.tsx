import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { endTrip } from "../../api/trips/endTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { getServerState } from "../../dev/simulatorClient";
import { offsetPosition } from "../../domain/geo/geodesy";
import { HOUR_MS } from "../../domain/units";
import { confirmEndTrip, renderActiveTrip } from "../support/renderActiveTrip";
import { pressButton, renderSignedInApp } from "../support/renderApp";
import { buildSailPlanRequest } from "../support/tripRequests";

it("check 4: texts the contacts and pushes to the skipper 15 minutes after the ETA", async () => {
  const app = await renderActiveTrip();
  const earlierEntryCount = (await getServerState()).log.length;

  await app.advanceMinutes(76);

  await screen.findByText("You’re overdue");
  await screen.findByText("Sam: text passed to the network");
  const log = (await getServerState()).log.slice(earlierEntryCount);
  const { pushMessage } = log.find((entry) => entry.pushMessage?.tripId === app.trip.id);
  expect(log.filter(({ kind }) => kind === "text").map(({ to }) => to)).toEqual(
    expect.arrayContaining(["+447700900456", "+447700900789"]),
  );
  expect(app.listPhoneLog("notification").map(({ text }) => text)).toContain(pushMessage.body);
});

it("check 5: stores one PlanChange and offers an SMS when persons on board change", async () => {
  const app = await renderActiveTrip();

  await pressButton("Edit plan");
  await pressButton("More persons on board");
  await pressButton("Save changes");
  await screen.findByText("SMS contacts?");
  await pressButton("Open in Messages");

  await app.waitForServerTrip({ personsOnBoard: 3, etaAt: app.trip.etaAt });
  expect((await app.getDetail()).planChanges).toMatchObject([
    { field: "personsOnBoard", oldValue: "2", newValue: "3" },
  ]);
  expect(app.listPhoneLog("composer")[0].text).toContain("3 on board");
});

it("check 6: records 14 reports at 5 minutes, and the next 30 minutes later", async () => {
  const app = await renderActiveTrip("trackOnly");
  await app.advanceMinutes(60);

  await pressButton("Reporting interval, 5 min");
  fireEvent.press(await screen.findByLabelText("Every 30 minutes"));
  await screen.findByLabelText("Reporting interval, 30 min");
  await app.advanceMinutes(35);

  const expected = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 95];
  await waitFor(async () => expect(await app.listReportMinutes()).toEqual(expected));
});

it("check 7: shows 3 reports pending offline and sends them on reconnecting", async () => {
  const app = await renderActiveTrip("trackOnly");
  await app.setPhoneState({ isConnected: false });
  await app.advanceMinutes(15);
  await screen.findByText("3 reports pending");

  await app.setPhoneState({ isConnected: true });

  await waitFor(() => expect(screen.queryByText(/pending$/)).not.toBeOnTheScreen());
  expect(await app.listReportMinutes()).toEqual([0, 5, 10, 15]);
});

it("check 9: accepts Flag Alpha without an error while location is switched off", async () => {
  const app = await renderActiveTrip("trackOnly");
  await app.setPhoneState({
    locationAccess: { permission: "always", isPrecise: true, isEnabled: false },
  });

  fireEvent.press(screen.getByLabelText("Flag Alpha"));

  await screen.findByText("Diver down: sent");
  await app.waitForServerTrip({ flagAlpha: true });
  expect(app.phone.store.getState().dialog).toBeNull();
  expect(app.listPhoneLog("error")).toEqual([]);
});

it("extends the ETA in two taps, and says so until the server has it", async () => {
  const app = await renderActiveTrip();
  await app.setPhoneState({ isConnected: false });

  await pressButton("Edit plan");
  await pressButton("+1 hour");

  await screen.findByText(/^New ETA \(.+\) not sent yet$/);
  await app.setPhoneState({ isConnected: true });
  await app.waitForServerTrip({ etaAt: app.trip.etaAt + HOUR_MS });
});

it("saves a new destination with an ETA from the boat's position", async () => {
  const app = await renderActiveTrip();
  const destination = offsetPosition(app.trip.latestFix, 12, 150);
  await pressButton("Edit plan");
  await pressButton(/^Destination/);

  fireEvent(await screen.findByLabelText(/^Map for choosing/), "press", destination);
  await pressButton("Save destination and ETA");

  await screen.findByText("SMS contacts?");
  await app.waitForServerTrip({ destination });
  const { trip } = await app.getDetail();
  expect((trip.etaAt - app.services.clock.now()) / HOUR_MS).toBeCloseTo(2, 1);
});

it("ends with a hanging GPS and no signal, and warns that contacts may still be alerted", async () => {
  const app = await renderActiveTrip();
  await app.setPhoneState({ isConnected: false, position: null });

  await confirmEndTrip();

  expect(await screen.findByText(/Sam and Priya may still be alerted/)).toBeOnTheScreen();
});

it("points to the website when the End cannot be saved", async () => {
  const app = await renderActiveTrip();
  jest.spyOn(app.services.storage, "setItem").mockRejectedValue(new Error("Storage is full"));

  await confirmEndTrip();

  expect(await screen.findByLabelText("Couldn’t end the trip")).toHaveTextContent(/website/);
});

it("gives the real cause when the trip ends while End awaits confirmation", async () => {
  const app = await renderActiveTrip();
  await pressButton("End trip");
  await screen.findByLabelText("End this trip?");
  await app.services.tracker.endTrip();

  app.phone.store.getState().dialog.submitAnswer(true);

  expect(await screen.findByText("That trip has already ended.")).toBeOnTheScreen();
});

it("leaves Active Trip when the trip has ended elsewhere", async () => {
  const app = await renderActiveTrip("trackOnly");
  const endedAt = app.services.clock.now();
  await endTrip(app.skipper.api, { tripId: app.trip.id, endedAt, finalReport: null });

  await app.advanceMinutes(5);

  expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen();
});

it("resumes the server's trip after a second trip is refused", async () => {
  const { services, skipper } = await renderSignedInApp();
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, services.clock.now()));
  await services.tracker.startTrip({ mode: "trackOnly", intervalSec: 300 });
  await screen.findByText("Trip not registered");

  await pressButton("Resume that trip");
  await pressButton("Switch");

  expect(await screen.findByText("Sail plan registered")).toBeOnTheScreen();
});

it("shows the position's age when the location task has stalled", async () => {
  const app = await renderActiveTrip("trackOnly");
  await app.setPhoneState({ position: null, isInForeground: false });
  await app.advanceMinutes(40);

  await app.setPhoneState({ isInForeground: true });

  expect(await screen.findByText("No GPS position for 40 min")).toBeOnTheScreen();
});

it("warns about approximate location and links to Settings", async () => {
  const app = await renderActiveTrip("trackOnly");
  const locationAccess = { permission: "always", isPrecise: false, isEnabled: true };
  await app.setPhoneState({ locationAccess, isInForeground: false });
  await app.setPhoneState({ isInForeground: true });

  fireEvent.press(await screen.findByText("Position is only approximate"));
  await pressButton("Open Settings");

  expect(app.listPhoneLog("link")).toMatchObject([{ to: "Settings" }]);
});

it("extends the track on the map without reading it again", async () => {
  const app = await renderActiveTrip("trackOnly");
  const readTrack = jest.spyOn(app.services.tracker, "readTrack");
  const position = { ...offsetPosition(app.trip.latestFix, 0.5, 180), accuracyM: 8, speedKn: 6 };

  await app.setPhoneState({ position });
  await app.advanceMinutes(5);

  expect(screen.getByTestId("map-line").props.positions).toHaveLength(2);
  expect(readTrack).not.toHaveBeenCalled();
});

it("leaves the camera where the user pans it until they recentre", async () => {
  await renderActiveTrip("trackOnly");

  fireEvent(screen.getByTestId("map"), "gesture");
  expect(screen.getByTestId("map")).toHaveProp("isCameraFree", true);

  await pressButton("Recentre map");
  expect(screen.getByTestId("map")).toHaveProp("isCameraFree", false);
});
