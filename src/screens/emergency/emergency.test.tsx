import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { Platform, Text } from "react-native";

import { App } from "../../../App";
import { SimulatedDialog } from "../../../dev/standIns/SimulatedDialog";
import { createSimulatedPhone } from "../../../dev/standIns/simulatedPhone";
import { MINUTE_MS } from "../../../domain/units";
import { testComponents } from "../../../tests/support/testComponents";
import {
  buildSailPlanStart,
  CONTACTS,
  STARTED_AT,
  TERN,
} from "../../../tests/support/trackedTrips";
import { CrashBoundary } from "../../components/emergency/CrashBoundary";
import { createAppServices } from "../../services/appServices";
import { ServicesContext } from "../../store/ServicesContext";

const USER = { id: "jo", email: "jo@example.com" };
const PROFILE = {
  ...USER,
  name: "Jo Marsh",
  mobile: "+447700900123",
  assistanceNumber: null,
  disclaimerAcceptedAt: STARTED_AT,
  registrationComplete: true,
  createdAt: STARTED_AT,
};

let phone;
let services;

/** Every other request fails, as it does at sea. */
async function serveAccountOnly(config) {
  if (config.url !== "getAccount") throw new Error("Network Error");
  const data = { profile: PROFILE, vessels: [TERN], contacts: CONTACTS, checklist: [] };
  return { config, status: 200, headers: {}, data: { serverTime: phone.clock.now(), data } };
}

beforeEach(async () => {
  phone = createSimulatedPhone({
    auth: { getIdToken: async () => "token", onUserChanged: (listener) => listener(USER) },
    components: testComponents,
    httpAdapter: serveAccountOnly,
    state: { os: Platform.OS, position: { lat: 50.76, lon: -0.5, accuracyM: 8, speedKn: 0 } },
  });
  services = createAppServices(phone.services);
  await services.tracker.startTrip(buildSailPlanStart(TERN, services.clock.now()));
  await waitFor(() => expect(getTrip().latestFix).not.toBeNull());
});

afterEach(() => phone.clock.stopTimers());

function getTrip() {
  return services.tracker.store.getState().activeTrip?.trip;
}

function listLog(...kinds) {
  return phone.store.getState().log.filter(({ kind }) => kinds.includes(kind));
}

function renderWithDialog(element) {
  render(
    <ServicesContext value={services}>
      {element}
      <SimulatedDialog store={phone.store} />
    </ServicesContext>,
  );
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function pressEmergencyButton() {
  renderWithDialog(<App services={services} />);
  await pressText("Trip under way");
  await screen.findByText("Flag Alpha");
  await pressText("Emergency");
}

async function waitForCall(phoneNumber) {
  await waitFor(() => expect(listLog("call")).toMatchObject([{ to: phoneNumber }]));
}

if (Platform.OS === "ios") {
  describe("Emergency on iPhone", () => {
    it("texts every contact and then dials", async () => {
      await pressEmergencyButton();

      await pressText(/then call 999/);

      await waitForCall("999");
      expect(listLog("composer", "call")[0]).toMatchObject({
        to: "+447700900456, +447700900789",
        text: expect.stringMatching(
          /^EMERGENCY from Jo Marsh on Tern: 50\.76000, -0\.50000 \(±8 m\) at .*\d\d:\d\d UTC$/,
        ),
      });
    });

    it("dials when the composer fails, and says that nobody was texted", async () => {
      jest.spyOn(services.sms, "openComposer").mockRejectedValue(new Error("SMS is unavailable"));
      await pressEmergencyButton();

      await pressText(/then call 999/);

      await waitForCall("999");
      expect(await screen.findByText("Your contacts were not texted")).toBeOnTheScreen();
    });

    it("goes on with the last fix after 3 s when the GPS hangs", async () => {
      phone.store.setState({ position: null });
      phone.clock.advanceTime(40 * MINUTE_MS);
      await pressEmergencyButton();
      await screen.findByText(/^Last known position.*40 min ago$/);

      await pressText(/then call 999/);
      await waitFor(() => expect(listLog("haptic")).toHaveLength(2));
      await act(async () => phone.clock.advanceTime(3000));

      expect(listLog("composer")[0].text).toContain("50.76000, -0.50000");
    });

    it("asks for an unset assistance number and dials it", async () => {
      await pressEmergencyButton();

      await pressText("Assistance");
      const input = await screen.findByDisplayValue("");
      fireEvent.changeText(input, "020 7946 0123");
      fireEvent(input, "submitEditing");

      await waitForCall("+442079460123");
    });
  });
} else {
  it("opens Radio call from the Emergency button on Android", async () => {
    await pressEmergencyButton();

    expect(await screen.findByText("This is Tern, Tern, Tern")).toBeOnTheScreen();
    expect(screen.getByText("50°45.600′N 000°30.000′W")).toBeOnTheScreen();
    expect(screen.getByText("Call 999 for the Coastguard")).toBeOnTheScreen();
  });
}

describe("notification actions", () => {
  async function pressNotificationAction(action, tripId = getTrip().id) {
    renderWithDialog(<App services={services} />);
    await screen.findByText("Trip under way");
    await act(async () => phone.respondToNotification({ action, tripId }));
  }

  it("extends the ETA from the response that launched the app", async () => {
    const { id, etaAt } = getTrip();
    jest.spyOn(services.notifications, "onResponse").mockImplementationOnce((listener) => {
      listener({ action: "extend30Min", tripId: id });
    });

    renderWithDialog(<App services={services} />);

    await screen.findByText("SMS contacts?");
    expect(getTrip().etaAt).toBe(etaAt + 30 * MINUTE_MS);
  });

  it("asks before ending the trip", async () => {
    await pressNotificationAction("endTrip");

    expect(await screen.findByText("End this trip?")).toBeOnTheScreen();
  });

  it("ignores a notification of another trip", async () => {
    const { etaAt } = getTrip();

    await pressNotificationAction("extend1Hour", "another-trip");

    expect(getTrip().etaAt).toBe(etaAt);
  });
});

describe("after a render error", () => {
  let shouldThrow;

  function FailingScreen() {
    if (shouldThrow) throw new Error("Render failed");
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, "error").mockImplementation(() => {});
    renderWithDialog(
      <CrashBoundary>
        <FailingScreen />
      </CrashBoundary>,
    );
  });

  afterEach(() => console.error.mockRestore());

  it("reports the error", () => {
    expect(listLog("error")).toMatchObject([{ text: "Error: Render failed" }]);
  });

  it("shows the distress call script and the emergency number", () => {
    expect(screen.getByText("This is Tern, Tern, Tern")).toBeOnTheScreen();
    expect(screen.getByText("Call 999 for the Coastguard")).toBeOnTheScreen();
  });

  it("ends the trip and says that the end is unsent", async () => {
    await pressText("End trip");
    fireEvent.press(within(await screen.findByLabelText("End this trip?")).getByText("End trip"));

    expect(await screen.findByText("End of trip not sent yet")).toBeOnTheScreen();
  });

  it("renders the app again on Try again", async () => {
    shouldThrow = false;

    await pressText("Try again");

    expect(await screen.findByText("Recovered")).toBeOnTheScreen();
  });
});
