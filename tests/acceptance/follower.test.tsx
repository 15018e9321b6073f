import { waitFor } from "@testing-library/react-native";

import { confirmEndTrip, renderActiveTrip } from "../support/renderActiveTrip";
import { pressButton } from "../support/renderApp";

it("check 10: the shared link shows each new position, and then Trip ended", async () => {
  const app = await renderActiveTrip();
  await pressButton("Share live link");
  const [shareUrl] = await waitFor(() => /http\S+/.exec(app.listPhoneLog("share")[0].text));
  const waitForPageText = (expected) =>
    waitFor(async () => expect(await (await fetch(shareUrl)).text()).toContain(expected));

  await app.setPhoneState({ position: { ...app.trip.latestFix, lat: 50.775, lon: -1.105 } });
  await app.advanceMinutes(5);
  await waitForPageText("50°46.500′N 001°06.300′W");

  await confirmEndTrip();
  await waitForPageText("Trip ended");
});
