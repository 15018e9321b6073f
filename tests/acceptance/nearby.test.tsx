import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { formatClockTime } from "../../domain/format/localTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/units";
import { pressButton, renderApp, renderSignedInApp } from "../support/renderApp";

const buildPosition = (lat, lon) => ({ lat, lon, accuracyM: 8, speedKn: 0 });
const buildAccess = (overrides) => ({
  locationAccess: { permission: "always", isPrecise: true, isEnabled: true, ...overrides },
});

const OFF_COWES = buildPosition(50.77, -1.29);
const ROW_NAME = /nautical miles|^Channel 16/;

const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));
const selectCategory = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));

async function openNearby(state = {}) {
  const app = await renderSignedInApp({ state });
  await openTab("Nearby");
  return app;
}

async function reopenNearby() {
  await openTab("Profile");
  await openTab("Nearby");
}

async function openNearbyAndDisconnect() {
  const app = await openNearby();
  await screen.findByText("Haslar Marina");
  await app.setPhoneState({ isConnected: false });
  return app;
}

/** Accepts the previous minute too, since it can change between the response and this call. */
function buildTimestampPattern(now) {
  return new RegExp(`saved at (${formatClockTime(now)}|${formatClockTime(now - MINUTE_MS)})`);
}

describe("offline", () => {
  it("check 11: shows the cached ports with their timestamp after a restart", async () => {
    const { phone, services, skipper } = await openNearbyAndDisconnect();
    const expectedTimestamp = buildTimestampPattern(services.clock.now());
    screen.unmount();
    phone.clock.advanceTime(3 * HOUR_MS);

    await renderApp({
      auth: skipper.auth,
      clock: phone.clock,
      storage: phone.services.storage,
      state: { isConnected: false },
    });
    await openTab("Nearby");

    expect(await screen.findByText("Haslar Marina")).toBeOnTheScreen();
    expect(screen.getByText(expectedTimestamp)).toBeOnTheScreen();
  });

  it("keeps a list that is over 7 days old, and says so", async () => {
    const { phone } = await openNearbyAndDisconnect();

    phone.clock.advanceTime(8 * DAY_MS);
    await reopenNearby();

    expect(await screen.findByText("This list may be out of date")).toBeOnTheScreen();
    expect(screen.getByText("Haslar Marina")).toBeOnTheScreen();
  });

  it("measures a neighbouring cell's list from the new position, and calls it incomplete", async () => {
    const { setPhoneState } = await openNearbyAndDisconnect();

    await setPhoneState({ position: OFF_COWES });
    await reopenNearby();

    expect(await screen.findByText("This list may be incomplete")).toBeOnTheScreen();
    expect(screen.getAllByLabelText(ROW_NAME)[0]).toHaveAccessibleName(/^Cowes Harbour/);
  });

  it("shows Channel 16 above Unavailable offline when nothing is cached", async () => {
    await openNearbyAndDisconnect();

    await selectCategory("VHF");

    expect(await screen.findByText("Unavailable offline")).toBeOnTheScreen();
    expect(screen.getByText("Channel 16")).toBeOnTheScreen();
  });

  it("loads the list when the connection returns", async () => {
    const { setPhoneState } = await openNearbyAndDisconnect();
    await selectCategory("Lifeboats");
    await screen.findByText("Unavailable offline");

    await setPhoneState({ isConnected: true });

    expect(await screen.findByText("Portsmouth Lifeboat")).toBeOnTheScreen();
  });
});

describe("online", () => {
  it("heads the VHF list with Channel 16", async () => {
    await openNearby();
    await screen.findByText("Haslar Marina");

    await selectCategory("VHF");
    await screen.findByText("KHM Portsmouth");

    expect(screen.getAllByLabelText(ROW_NAME)[0]).toHaveAccessibleName(/^Channel 16/);
  });

  it("presents a safety-broadcast channel as listen only", async () => {
    await openNearby({ position: buildPosition(50.58, -1.2) });
    await screen.findByTestId("map");
    await selectCategory("VHF");

    await pressButton(/^Boniface Down/);

    expect(await screen.findByText("Listen on channel 63")).toBeOnTheScreen();
    expect(screen.queryByText("Call on VHF")).toBeNull();
  });

  it("dials a marina from its details", async () => {
    const { listPhoneLog } = await openNearby();
    await pressButton(/^Haslar Marina/);

    await pressButton(/Tap to call/);

    await waitFor(() => expect(listPhoneLog("call")).toMatchObject([{ to: "+442392601201" }]));
  });

  it("opens the planner with the POI as its destination", async () => {
    await openNearby({ position: OFF_COWES });
    await pressButton(/^East Cowes Marina/);

    await pressButton("Plan a trip here");
    await pressButton("Next");

    expect(await screen.findByText("Destination · East Cowes Marina")).toBeOnTheScreen();
  });

  it("tells an empty radius from an area outside the coverage", async () => {
    const { setPhoneState } = await openNearby({ position: buildPosition(57.14, -2.05) });
    await screen.findByTestId("map");
    await selectCategory("Diving");
    await screen.findByText("Nothing within 25 km");

    await setPhoneState({ position: buildPosition(43.33, -1.99) });
    await reopenNearby();

    expect(await screen.findByText("We don’t cover this area")).toBeOnTheScreen();
  });
});

describe("without a position", () => {
  it("explains before the permission prompt, and then lists the ports", async () => {
    await openNearby(buildAccess({ permission: "undetermined" }));
    await screen.findByText("See what’s around you");

    await pressButton("Continue");

    expect(await screen.findByText("Haslar Marina")).toBeOnTheScreen();
  });

  it("opens the radio call from Channel 16", async () => {
    await openNearby(buildAccess({ isEnabled: false }));
    await screen.findByText("Location is switched off");
    await selectCategory("VHF");

    await pressButton(/^Channel 16/);

    expect(await screen.findByRole("heading", { name: /Radio call/ })).toBeOnTheScreen();
  });

  it("opens Settings when permission is denied", async () => {
    const { listPhoneLog } = await openNearby(buildAccess({ permission: "denied" }));

    await pressButton("Open Settings");

    await waitFor(() => expect(listPhoneLog("link")).toMatchObject([{ to: "Settings" }]));
  });
});
