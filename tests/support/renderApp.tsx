import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { testComponents } from "./testComponents";
import { createAuthService } from "../../api/auth/authService";
import { App } from "../../App";
import { createEmulatorAuth } from "../../dev/emulatorAuth";
import { createSkipper, createUniqueLogin } from "../../dev/seed/createSkipper";
import { createSimulator } from "../../dev/simulator";
import { SimulatedDialog } from "../../dev/standIns/SimulatedDialog";
import { createAppServices } from "../../src/services/appServices";

const runningPhones = [];

afterEach(() => {
  for (const phone of runningPhones.splice(0)) {
    phone.store.setState({ isConnected: false });
    phone.clock.stopTimers();
  }
});

/** Renders the real app on a fresh simulated phone that talks to the emulators. */
export async function renderApp(phoneOptions = {}) {
  const simulator = await createSimulator({
    auth: createAuthService(createEmulatorAuth()),
    components: testComponents,
    ...phoneOptions,
  });
  const { phone } = simulator;
  const services = createAppServices(phone.services);
  runningPhones.push(phone);

  render(
    <>
      <App services={services} />
      <SimulatedDialog store={phone.store} />
    </>,
  );

  return {
    phone,
    services,
    simulator,
    advanceTime: (durationMs) => act(() => simulator.advanceTime(durationMs)),
    setPhoneState: (state) => act(async () => phone.store.setState(state)),
    listPhoneLog: (kind) => phone.store.getState().log.filter((entry) => entry.kind === kind),
  };
}

/** Renders the app, signed in to a new and complete account, and waits for the tabs. */
export async function renderSignedInApp(phoneOptions = {}) {
  const skipper = await createSkipper(createUniqueLogin());
  const app = await renderApp({ auth: skipper.auth, ...phoneOptions });
  await screen.findByLabelText("Home");
  return { ...app, skipper };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}
