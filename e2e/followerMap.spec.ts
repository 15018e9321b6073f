import { expect, test } from "@playwright/test";
import { build } from "esbuild";

import { registerServerTrip } from "./support/serverTrips";
import { createSkipper, createUniqueLogin } from "../dev/seed/createSkipper";

/** Records what the page draws. It shows that the adapter runs, not that Google accepts its calls. */
function installMapsStandIn() {
  window.drawn = { pathLengths: [], markerClasses: [] };
  class Inert {
    fitBounds() {}
  }
  class Polyline {
    setPath(path) {
      window.drawn.pathLengths.push(path.length);
    }
  }
  function AdvancedMarkerElement({ content }) {
    window.drawn.markerClasses.push(content.className);
  }
  const marker = { AdvancedMarkerElement };
  window.google = { maps: { Map: Inert, LatLng: Inert, LatLngBounds: Inert, Polyline, marker } };
  window.handleMapsLoaded();
}

let shareUrl;
let productionScript;

test.beforeAll(async () => {
  ({ shareUrl } = await registerServerTrip(await createSkipper(createUniqueLogin())));
  const options = { entryPoints: ["website/follower/index.ts"], bundle: true, outdir: "follower" };
  productionScript = (await build({ ...options, write: false })).outputFiles[0].text;
});

/** Runs the production entry with `mapsScript` in place of Google's, and returns its request. */
async function openProductionPage(page, mapsScript) {
  const contentType = "text/javascript";
  await page.route("**/index.js", (route) =>
    route.fulfill({ contentType, body: productionScript }),
  );
  await page.route(/^https:/, (route) => route.fulfill({ contentType, body: mapsScript }));
  const [mapsRequest] = await Promise.all([page.waitForRequest(/^https:/), page.goto(shareUrl)]);
  return mapsRequest;
}

test("keeps the token from Google Maps", async ({ page }) => {
  const request = await openProductionPage(page, "");

  expect(request.url()).toContain("auth_referrer_policy=origin");
  expect(request.headers().referer).toBe(`${new URL(shareUrl).origin}/`);
});

test("hands the track and the boat to the Maps API", async ({ page }) => {
  await openProductionPage(page, `(${installMapsStandIn})()`);

  await expect
    .poll(() => page.evaluate(() => window.drawn))
    .toEqual({
      pathLengths: expect.arrayContaining([35]),
      markerClasses: expect.arrayContaining(["boat-marker current"]),
    });
});

test("falls back to text when Google refuses the key", async ({ page }) => {
  await openProductionPage(page, "gm_authFailure()");

  await expect(page.getByText("The map can’t be shown")).toBeVisible();
});

test("draws a route across the antimeridian the short way", async ({ page }) => {
  const trip = await registerServerTrip(await createSkipper(createUniqueLogin()), {
    reportedMin: 0,
    start: { lat: -16.8, lon: 179.99, name: null },
    destination: { lat: -16.8, lon: -179.99, name: null },
  });

  await page.goto(trip.shareUrl);

  await page.locator("#map .route-marker").first().waitFor();
  const [startX, destinationX] = await page.evaluate(() =>
    Array.from(
      document.querySelectorAll("#map .route-marker"),
      (marker) => marker.getBoundingClientRect().x,
    ),
  );
  expect(startX).toBeLessThan(destinationX);
});
