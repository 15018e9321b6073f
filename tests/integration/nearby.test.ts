import { getNearby } from "../../api/nearby/getNearby";
import { selectNearbyPois } from "../../domain/nearby/nearbyPois";
import ports from "../../functions/data/nearby/ports.json";
import { startTestServer } from "../support/testServer";

const REQUEST = { category: "ports", lat: 50.8, lon: -1.1, radiusKm: 25 };

let server, api;

beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await server.signUp());
});

afterAll(() => server.close());

it("returns every POI within radiusKm, nearest first", async () => {
  const { items } = await getNearby(api, REQUEST);

  expect(items.map(({ id }) => id)).toEqual(selectNearbyPois(ports, REQUEST).map(({ id }) => id));
});

it("returns id, name, lat, lon and tags", async () => {
  const { items } = await getNearby(api, REQUEST);

  expect(items).toContainEqual({
    id: expect.any(String),
    name: "Cowes Harbour",
    lat: 50.763,
    lon: -1.297,
    tags: expect.objectContaining({ type: "port", channel: "69" }),
  });
});

it("defaults radiusKm to 25", async () => {
  const response = await getNearby(api, { ...REQUEST, radiusKm: undefined });

  expect(response).toEqual(await getNearby(api, REQUEST));
});

it("reports Aberdeen as covered although it has no dive site", async () => {
  const response = await getNearby(api, { ...REQUEST, category: "diving", lat: 57.14, lon: -2.07 });

  expect(response).toEqual({ items: [], isCovered: true });
});

it("reports Calais as outside the coverage", async () => {
  const response = await getNearby(api, { ...REQUEST, lat: 50.97, lon: 1.85 });

  expect(response).toEqual({ items: [], isCovered: false });
});

it.each([
  ["category", "pubs"],
  ["lat", 91],
  ["lat", ""],
  ["lat", "50,8"],
  ["lon", undefined],
  ["radiusKm", 0],
  ["radiusKm", 51],
])("refuses %s=%j and names the parameter", async (name, value) => {
  await expect(getNearby(api, { ...REQUEST, [name]: value })).rejects.toMatchObject({
    code: "invalidRequest",
    message: expect.stringContaining(name),
  });
});

it("refuses a request without an ID token", async () => {
  const response = await fetch(`${server.functionsUrl}/getNearby?${new URLSearchParams(REQUEST)}`);

  expect(response.status).toBe(401);
});
