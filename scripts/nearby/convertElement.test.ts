import { convertElement } from "./convertElement";

const MARINA_TAGS = { leisure: "marina", name: "Tern Marina" };

function convertNode(tags) {
  const element = { type: "node", id: 1, lat: 50.79, lon: -1.12, geometry: [], members: [], tags };
  return convertElement(element);
}

it.each([
  [{ leisure: "marina" }, "ports"],
  [{ "seamark:type": "harbour" }, "ports"],
  [{ harbour: "yes" }, "ports"],
  [{ emergency: "water_rescue" }, "lifeboat"],
  [{ amenity: "lifeboat_station" }, "lifeboat"],
  [{ "seamark:type": "rescue_station" }, "lifeboat"],
  [{ "seamark:calling-in_point:channel": "12" }, "vhf"],
  [{ sport: "swimming; scuba_diving" }, "diving"],
  [{ "scuba_diving:divespot": "yes" }, "diving"],
])("puts %j in %s", (tags, category) => {
  expect(convertNode({ name: "Tern", ...tags })).toMatchObject([{ status: "converted", category }]);
});

it.each([
  [{ harbour: "no", name: "Tern" }, "no tag selects a category"],
  [{ leisure: "marina" }, "ports: no name"],
  [{ ...MARINA_TAGS, proposed: "yes" }, "ports: proposed, under construction or disused"],
  [{ vhf: "156.8" }, "vhf: no valid voice channel"],
  [{ vhf: "70" }, "vhf: no valid voice channel"],
  [{ sport: "scuba_diving", amenity: "dive_centre" }, "diving: dive centre, shop or club"],
  [
    { "seamark:type": "rescue_station", "seamark:rescue_station:category": "first_aid" },
    "lifeboat: rescue station without a lifeboat",
  ],
])("skips %j with the reason %j", (tags, reason) => {
  expect(convertNode(tags)).toEqual([{ status: "skipped", elementId: "node/1", reason }]);
});

it("lists a marina with a channel in both ports and vhf", () => {
  const conversions = convertNode({ ...MARINA_TAGS, vhf: "09" });

  expect(conversions).toMatchObject([
    { category: "ports", poi: { tags: { channel: "9" } } },
    { category: "vhf", poi: { tags: { channel: "9" } } },
  ]);
});

it("gives a weather transmitter no calling channel", () => {
  const [{ poi }] = convertNode({
    "seamark:radio_station:category": "weather",
    "seamark:radio_station:channel": "63",
  });

  expect(poi.tags).toEqual({
    type: "safetyBroadcast",
    broadcastChannel: "63",
    source: expect.stringContaining("OpenStreetMap"),
  });
});

it("reads a national phone number in the country of the element's position", () => {
  const [{ poi }] = convertNode({ ...MARINA_TAGS, phone: "020 7946 0123; 020 7946 0124" });

  expect(poi.tags.phone).toBe("+442079460123");
});

it("shortens a name to the 60 characters of a plan's destination", () => {
  const [{ poi }] = convertNode({ ...MARINA_TAGS, name: "x".repeat(61) });

  expect(poi.name).toBe(`${"x".repeat(59)}…`);
});
