import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listTrips } from "../../api/history/listTrips";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { uploadTrack } from "../../dev/seed/uploadTrack";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { DAY_MS, MINUTE_MS } from "../../domain/units";
import { buildStraightTrack, createPastTrip } from "../support/pastTrips";
import { confirmEndTrip } from "../support/renderActiveTrip";
import { pressButton, renderApp } from "../support/renderApp";
import { testComponents } from "../support/testComponents";

const startAt = Date.now() - DAY_MS;
const fixes = buildStraightTrack({ fixCount: 241, startAt });
const PAST_TRIP_CARD = /^Portsmouth to Cowes, .*nm · 1 h$/;
const TRACKED_TRIP_CARD = /Track only, 1\.0 nm/;

const getBoatLon = () => screen.getByLabelText("Boat").props.position.lon;
const openHistory = async () => fireEvent.press(await screen.findByLabelText("History"));

/** Renders the app for a new account that has one past trip for each of `tracks`. */
async function renderWithPastTrips(tracks, phoneOptions = {}) {
  const skipper = await createSkipper(createUniqueLogin());
  const trips = [];
  for (const track of tracks) trips.push(await createPastTrip(skipper, startAt, { fixes: track }));
  const app = await renderApp({ auth: skipper.auth, ...phoneOptions });
  await screen.findByLabelText("Home");
  return { ...app, skipper, trips };
}

async function openPastTrip() {
  await openHistory();
  await pressButton(PAST_TRIP_CARD);
  await screen.findByLabelText("Boat");
}

/** Records 1 nm in 10 minutes. */
async function recordTrip({ services, simulator, advanceTime, setPhoneState }) {
  const track = buildStraightTrack({ fixCount: 41, startAt: services.clock.now() });
  await setPhoneState({ position: track[0] });
  await act(() => services.tracker.startTrip({ mode: "trackOnly", intervalSec: 0 }));
  simulator.followTrack(track.slice(1));
  await advanceTime(10 * MINUTE_MS);
}

async function endTripFromHome() {
  await confirmEndTrip();
  await screen.findByRole("button", { name: "Done" });
}

it("check 8: lists an ended trip in History, and Replay moves the marker along its track", async () => {
  await recordTrip(await renderWithPastTrips([]));
  await endTripFromHome();
  await pressButton("Done");

  await openHistory();
  await pressButton(TRACKED_TRIP_CARD);
  await pressButton("Play replay");

  await waitFor(() => expect(getBoatLon()).toBeGreaterThan(fixes[2].lon));
  expect(screen.getByLabelText("Boat").props.position.lat).toBeCloseTo(fixes[0].lat, 3);
});

describe("Trip Detail", () => {
  it("does not render the screen again while the marker moves", async () => {
    const MapView = jest.fn(testComponents.MapView);
    await renderWithPastTrips([fixes], { components: { ...testComponents, MapView } });
    await openPastTrip();
    await pressButton("Play replay");
    await waitFor(() => expect(getBoatLon()).toBeGreaterThan(fixes[1].lon));
    const earlierLon = getBoatLon();
    MapView.mockClear();

    await waitFor(() => expect(getBoatLon()).toBeGreaterThan(earlierLon + 0.002));

    expect(MapView).not.toHaveBeenCalled();
  });

  it("moves the marker to the scrubber's time", async () => {
    await renderWithPastTrips([fixes]);
    await openPastTrip();

    fireEvent(screen.getByLabelText("Replay position"), "valueChange", 0.5);

    await waitFor(() => expect(getBoatLon()).toBeCloseTo(fixes[120].lon, 4));
  });

  it("shows reports that arrived after it was cached", async () => {
    const { skipper, trips } = await renderWithPastTrips([fixes.slice(0, 121)]);
    await openPastTrip();
    await pressButton("Back");
    await uploadTrack(skipper.api, trips[0].id, fixes);

    await act(() => screen.getByLabelText("Past trips").props.refreshControl.props.onRefresh());
    await pressButton(PAST_TRIP_CARD);

    expect(await screen.findByText("6.0 nm")).toBeOnTheScreen();
  });

  it("opens offline after a restart", async () => {
    const storage = createMemoryStorage();
    const { skipper } = await renderWithPastTrips([fixes], { storage });
    await openPastTrip();
    await waitFor(async () => expect(String(await storage.getAllKeys())).toContain("tripDetail-"));
    screen.unmount();

    await renderApp({ auth: skipper.auth, storage, state: { isConnected: false } });
    await openPastTrip();

    expect(screen.getByText("6.0 nm")).toBeOnTheScreen();
  });

  it("deletes the trip from the server and the phone after confirmation", async () => {
    const { services, skipper, trips } = await renderWithPastTrips([fixes]);
    await openPastTrip();

    await pressButton("Delete trip");
    await pressButton("Delete");

    await screen.findByText("No trips yet");
    expect((await listTrips(skipper.api)).trips).toEqual([]);
    expect(String(await services.storage.getAllKeys())).not.toContain(trips[0].id);
  });
});

describe("a trip that was ended offline", () => {
  let app;

  beforeEach(async () => {
    app = await renderWithPastTrips([]);
    await recordTrip(app);
    await app.setPhoneState({ isConnected: false });
    await endTripFromHome();
    await screen.findByText("1.0 nm");
  });

  it("has a summary that warns until the end is sent", async () => {
    expect(screen.getByText("End of trip not sent yet")).toBeOnTheScreen();

    await app.setPhoneState({ isConnected: true });

    await screen.findByText(/your live link is closed/);
    expect(screen.getByText("1.0 nm")).toBeOnTheScreen();
  });

  it("is marked in History, and listed once after the end is sent", async () => {
    await pressButton("Done");
    await openHistory();
    await screen.findByText("End not sent yet");

    await app.setPhoneState({ isConnected: true });

    await waitFor(() => expect(app.services.tracker.store.getState().endedTrips).toEqual([]));
    expect(screen.getByRole("button", { name: TRACKED_TRIP_CARD })).not.toHaveTextContent(/sent/);
  });

  it("cannot be deleted", async () => {
    await pressButton("Replay trip");

    await pressButton("Delete trip");

    expect(await screen.findByText("This trip can’t be deleted yet")).toBeOnTheScreen();
  });
});

it("asks for a store review after the third trip", async () => {
  const app = await renderWithPastTrips([[], []]);
  await recordTrip(app);

  await endTripFromHome();

  await waitFor(() => expect(app.listPhoneLog("review")).toHaveLength(1));
});
