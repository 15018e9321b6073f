import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "./renderApp";
import { buildSailPlanStart } from "./trackedTrips";

/** Fills the inputs of the topmost screen. `values` is keyed by label. */
export async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  }
}

export async function submitRegistration({ email, password }) {
  await pressButton("Create an account");
  await fillFields({
    "Full name": "Jo Marsh",
    "Mobile number": "07700 900123",
    Email: email,
    Password: password,
  });
  await pressButton("Create account");
}

/** Opens the Profile tab and presses each of `buttonNames` in turn. */
export async function pressInProfile(...buttonNames) {
  fireEvent.press(await screen.findByLabelText("Profile"));
  for (const name of buttonNames) await pressButton(name);
}

export function startSailPlan({ services, skipper }) {
  const start = buildSailPlanStart(skipper.account.vessels[0], services.clock.now());
  return services.tracker.startTrip(start);
}
