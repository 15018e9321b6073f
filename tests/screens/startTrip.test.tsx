import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getActiveTrip } from "../../api/trips/getActiveTrip";
import { registerTrip } from "../../api/trips/registerTrip";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { formatTime } from "../../domain/format/localTime";
import { calculateAlertAt } from "../../domain/trip/eta";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/units";
import { getUserKey } from "../../src/session/storageKeys";
import { INITIAL_PLAN_DRAFT_STATE } from "../../src/store/planDraft";
import { advanceToSummary, openEtaStep, pickEta } from "../support/planner";
import { pressButton, renderApp, renderSignedInApp } from "../support/renderApp";
import { buildSailPlanRequest, buildTrackOnlyRequest } from "../support/tripRequests";

const buildAccess = (permission, isEnabled = true) => ({ permission, isEnabled, isPrecise: true });
const getLocalTrip = ({ services }) => services.tracker.store.getState().activeTrip;

async function waitForLocalTrip(app) {
  await waitFor(() => expect(getLocalTrip(app)).not.toBeNull());
  return getLocalTrip(app);
}

async function waitForServerTrip(app) {
  await waitFor(() => expect(getLocalTrip(app)?.status.kind).toBe("monitored"));
  return getActiveTrip(app.skipper.api);
}

/** Renders the app for a skipper who has started a trip on this phone before, a week ago. */
async function renderAppWithPastTrip({ lastIntervalSec = 300, state = {} } = {}) {
  const skipper = await createSkipper(createUniqueLogin());
  const startedAt = Date.now() - 7 * DAY_MS;
  const pastPlan = { etaAt: startedAt + 6 * HOUR_MS, endedAt: startedAt + 5 * HOUR_MS };
  await registerTrip(skipper.api, buildSailPlanRequest(skipper, startedAt, pastPlan));
  const storage = createMemoryStorage();
  await storage.setItem(
    getUserKey(skipper.account.profile.id, "preferences"),
    JSON.stringify({ version: 1, state: { hasSeenBatteryWarning: true, lastIntervalSec } }),
  );
  return { ...(await renderApp({ auth: skipper.auth, storage, state })), skipper };
}

async function readStoredState({ services, skipper }, storeName) {
  const json = await services.storage.getItem(getUserKey(skipper.account.profile.id, storeName));
  return JSON.parse(json).state;
}

async function pressStartTracking() {
  await pressButton(/^Track only/);
  await pressButton("Start tracking");
}

describe("Track only", () => {
  it("starts in 2 taps from Home, at the last interval", async () => {
    const app = await renderAppWithPastTrip({ lastIntervalSec: 1800 });

    await pressButton(/^Track only/);
    await pressButton("Start tracking");

    expect((await waitForLocalTrip(app)).trip).toMatchObject({
      mode: "trackOnly",
      intervalSec: 1800,
    });
  });

  it("remembers the chosen interval", async () => {
    const app = await renderAppWithPastTrip();
    await pressButton(/^Track only/);
    fireEvent.press(await screen.findByRole("radio", { name: "Every 10 minutes" }));

    await pressButton("Start tracking");

    await screen.findByRole("button", { name: "End trip" });
    expect(await readStoredState(app, "preferences")).toMatchObject({ lastIntervalSec: 600 });
  });

  it("starts once for a double tap", async () => {
    const app = await renderAppWithPastTrip();
    const startTrip = jest.spyOn(app.services.tracker, "startTrip");
    await pressButton(/^Track only/);
    const button = await screen.findByRole("button", { name: "Start tracking" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitForLocalTrip(app);
    expect(startTrip).toHaveBeenCalledTimes(1);
  });

  it("says so when the trip cannot be saved", async () => {
    const app = await renderAppWithPastTrip();
    await screen.findByText("Go again");
    jest.spyOn(app.services.storage, "setItem").mockRejectedValue(new Error("Storage is full"));

    await pressStartTracking();

    expect(await screen.findByText("Your trip hasn’t started")).toBeOnTheScreen();
  });

  it("warns about the battery and Android's optimisation on the first start", async () => {
    await renderSignedInApp({ state: { os: "android" } });

    await pressStartTracking();

    expect(await screen.findByText(/drains the battery.*Battery optimisation/s)).toBeOnTheScreen();
  });

  it("is refused once a trip has started on another phone", async () => {
    const { services, skipper } = await renderSignedInApp();
    await pressButton(/^Track only/);
    await registerTrip(skipper.api, buildTrackOnlyRequest(services.clock.now()));
    await act(() => services.tracker.syncNow());

    await pressButton("Start tracking");

    expect(await screen.findByText("You already have a trip under way")).toBeOnTheScreen();
  });
});

describe("location permission at Start", () => {
  it("explains each permission before it is requested", async () => {
    const { phone } = await renderSignedInApp({
      state: { locationAccess: buildAccess("undetermined") },
    });
    const permissions = [];

    await pressStartTracking();
    for (const [title, buttonLabel] of [
      ["Allow your location", "Continue"],
      ["Keep tracking in your pocket", "Continue"],
      ["Tracking uses battery", "OK"],
    ]) {
      await screen.findByText(title);
      permissions.push(phone.store.getState().locationAccess.permission);
      await pressButton(buttonLabel);
    }

    expect(permissions).toEqual(["undetermined", "whileInUse", "always"]);
  });

  it.each([
    ["Location isn’t allowed", buildAccess("denied")],
    ["Location is switched off", buildAccess("always", false)],
  ])("blocks with “%s” and a settings link", async (title, locationAccess) => {
    const app = await renderSignedInApp({ state: { locationAccess } });

    await pressStartTracking();
    await pressButton("Open Settings");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.listPhoneLog("link")).toMatchObject([{ to: "Settings" }]);
    expect(getLocalTrip(app)).toBeNull();
  });

  it("continues after the user allows location in Settings", async () => {
    const app = await renderAppWithPastTrip({ state: { locationAccess: buildAccess("denied") } });
    await pressStartTracking();
    await pressButton("Open Settings");

    await app.setPhoneState({ isInForeground: false, locationAccess: buildAccess("always") });
    await app.setPhoneState({ isInForeground: true });
    await pressButton("Continue");

    expect((await waitForLocalTrip(app)).trip.mode).toBe("trackOnly");
  });
});

describe("a sail plan", () => {
  it("is repeated in 2 taps from Home, with its overridden duration", async () => {
    const app = await renderAppWithPastTrip();

    await pressButton(/^Portsmouth to Cowes/);
    await pressButton("Start trip");

    const trip = await waitForServerTrip(app);
    expect(trip).toMatchObject({ personsOnBoard: 2, etaAt: trip.departureAt + 6 * HOUR_MS });
  });

  it("registers the alert time that the summary shows after 20 minutes there", async () => {
    const app = await renderAppWithPastTrip();
    await openEtaStep();
    await advanceToSummary();
    // Ends early in a minute, so that the minute cannot change before Start.
    await app.advanceTime(20.1 * MINUTE_MS - (app.services.clock.now() % MINUTE_MS));
    const noticeText = screen.getByText(/Sam and Priya get a text at/).props.children;

    await pressButton("Start trip");

    const { etaAt, startedAt } = await waitForServerTrip(app);
    expect(noticeText).toContain(
      `a text at ${formatTime(calculateAlertAt(etaAt), startedAt)} unless`,
    );
    expect((etaAt - startedAt) / MINUTE_MS).toBeCloseTo(60, 0);
  });

  it("clears its draft once it has started", async () => {
    const app = await renderAppWithPastTrip();
    await pressButton(/^Portsmouth to Cowes/);

    await pressButton("Start trip");

    await waitForServerTrip(app);
    expect(await readStoredState(app, "planDraft")).toEqual(INITIAL_PLAN_DRAFT_STATE);
  });

  it("is refused if its ETA passes while a prompt is open", async () => {
    const app = await renderSignedInApp();
    await openEtaStep();
    await pickEta(app.services.clock.now() + 5 * MINUTE_MS);
    await pressButton("Save");
    await advanceToSummary();
    await pressButton("Start trip");

    await app.advanceTime(6 * MINUTE_MS);
    await pressButton("OK");

    expect(await screen.findByText("Your trip hasn’t started")).toBeOnTheScreen();
    expect(getLocalTrip(app)).toBeNull();
  });

  it("says at Start that notifications are off", async () => {
    await renderAppWithPastTrip({ state: { hasNotificationPermission: false } });

    await pressButton(/^Portsmouth to Cowes/);
    await pressButton("Start trip");

    expect(await screen.findByText("Notifications are off")).toBeOnTheScreen();
  });

  it("starts from the stored draft and profile after a cold start with no signal", async () => {
    const { services, skipper, setPhoneState } = await renderSignedInApp();
    await openEtaStep();
    await setPhoneState({ isConnected: false });
    screen.unmount();
    const { storage } = services;
    const app = await renderApp({ auth: skipper.auth, storage, state: { isConnected: false } });

    await pressButton(/^Continue your plan/);
    await pressButton("Start trip");
    await pressButton("OK");

    expect((await waitForLocalTrip(app)).status.kind).toBe("registrationPending");
  });
});

it("offers the radio call but no new trip on Home during a trip", async () => {
  const { services } = await renderSignedInApp();

  await act(() => services.tracker.startTrip({ mode: "trackOnly", intervalSec: 300 }));

  expect(screen.getByRole("button", { name: /^Radio call/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Plan trip|Track only, Record)/)).toBeNull();
});
