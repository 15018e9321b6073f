import { fireEvent, screen } from "@testing-library/react-native";

import { DESTINATION_POSITION, START_POSITION } from "./planDrafts";
import { pressButton } from "./renderApp";

export async function openRouteStep() {
  await pressButton(/^Plan trip/);
  await pressButton("Next");
}

export function pressMap(position) {
  fireEvent(screen.getByLabelText("Route map"), "press", position);
}

/** Goes from Home to the ETA step, with a route of 6 nm. */
export async function openEtaStep(speedText = "6") {
  await openRouteStep();
  pressMap(START_POSITION);
  pressMap(DESTINATION_POSITION);
  await pressButton("Next");
  fireEvent.changeText(await screen.findByLabelText("Average speed"), speedText);
}

/** Goes from the ETA step to the summary, leaving the checklist as it is. */
export async function advanceToSummary() {
  await pressButton("Next");
  await screen.findByText("Ready to go?");
  await pressButton("Next");
  await screen.findByText("Your sail plan");
}

/** Opens the ETA sheet from the ETA step and picks `etaAt`, without saving it. */
export async function pickEta(etaAt) {
  await pressButton("Set your own ETA");
  fireEvent(await screen.findByLabelText("ETA time"), "change", etaAt);
}
