import { setTimeout as waitForMs } from "node:timers/promises";

import { QueryClient } from "@tanstack/react-query";

import { createNearbyCache } from "./nearbyCache";
import { createNearbyLookup } from "./nearbyLookup";
import { TransientError } from "../../../api/errors";
import { createAdjustableClock } from "../../../dev/standIns/adjustableClock";
import { createMemoryStorage } from "../../../dev/standIns/memoryStorage";
import { offsetPosition } from "../../../domain/geo/geodesy";
import { getGridCell } from "../../../domain/nearby/gridCell";
import { DAY_MS } from "../../../domain/units";
import { createQueryPersisters } from "../../store/queryPersisters";

const cell = getGridCell({ lat: 50.76, lon: -1.3 });
const getPositionEast = (distanceKm) => offsetPosition(cell.centre, distanceKm / 1.852, 90);
const port = { id: "p1", name: "Cowes Harbour", ...getPositionEast(2), tags: { type: "port" } };

let api, clock, storage;

beforeEach(() => {
  api = { get: jest.fn().mockResolvedValue({ items: [port], isCovered: true }) };
  clock = createAdjustableClock(() => Date.parse("2027-06-12T10:00:00Z"));
  storage = createMemoryStorage();
});

/** Each call has an empty memory and the same storage, as after a restart. */
function createCache() {
  return createNearbyCache(
    { api, clock },
    { queryClient: new QueryClient(), persisters: createQueryPersisters(storage, "user") },
  );
}

async function storeCell(gridCell = cell) {
  await createCache().refreshCell("ports", gridCell);
  // The persister writes in a zero-delay timer.
  await waitForMs(0);
  api.get.mockClear();
}

const disconnectNetwork = () => api.get.mockRejectedValue(new TransientError("Network Error"));

describe("refreshCell", () => {
  it("requests 30 km around the cell's centre", async () => {
    await createCache().refreshCell("ports", cell);

    expect(api.get.mock.calls[0][1]).toEqual({ category: "ports", ...cell.centre, radiusKm: 30 });
  });

  it("makes no request within 7 days of the stored response", async () => {
    await storeCell();
    clock.advanceTime(7 * DAY_MS - 1);

    await createCache().refreshCell("ports", cell);

    expect(api.get).not.toHaveBeenCalled();
  });

  it("requests the cell again after 7 days", async () => {
    await storeCell();
    clock.advanceTime(7 * DAY_MS);

    await createCache().refreshCell("ports", cell);

    expect(api.get).toHaveBeenCalledTimes(1);
  });

  it("keeps each category separately", async () => {
    await storeCell();

    await createCache().refreshCell("diving", cell);

    expect(api.get).toHaveBeenCalledTimes(1);
  });
});

describe("readSurroundingCells", () => {
  it("returns each POI once, with the oldest cell's timestamp", async () => {
    const fetchedAt = clock.now();
    await storeCell();
    clock.advanceTime(DAY_MS);
    await storeCell(getGridCell(getPositionEast(10)));

    const merged = await createCache().readSurroundingCells(
      "ports",
      getGridCell(getPositionEast(5)),
    );

    expect(merged).toEqual({ items: [port], isCovered: true, fetchedAt });
  });

  it("returns null far from every stored cell", async () => {
    await storeCell();

    const merged = await createCache().readSurroundingCells(
      "ports",
      getGridCell(getPositionEast(80)),
    );

    expect(merged).toBeNull();
  });
});

describe("findNearestPortName", () => {
  const findName = (position) => createNearbyLookup(createCache()).findNearestPortName(position);

  it("names a port within 2 km", async () => {
    expect(await findName(getPositionEast(0.1))).toBe("Cowes Harbour");
  });

  it("returns null when the nearest port is beyond 2 km", async () => {
    expect(await findName(getPositionEast(4.1))).toBeNull();
  });

  it("uses the neighbouring cell when offline", async () => {
    await storeCell();
    disconnectNetwork();

    expect(await findName(getPositionEast(3))).toBe("Cowes Harbour");
  });

  it("returns null when offline with nothing stored", async () => {
    disconnectNetwork();

    expect(await findName(port)).toBeNull();
  });
});

describe("prefetchNearby", () => {
  it("requests each category once per distinct cell", async () => {
    createNearbyLookup(createCache()).prefetchNearby([port, getPositionEast(20), port]);
    await waitForMs(0);

    expect(api.get).toHaveBeenCalledTimes(8);
  });

  it("stops at the first failure", async () => {
    disconnectNetwork();

    createNearbyLookup(createCache()).prefetchNearby([port, getPositionEast(20)]);
    await waitForMs(0);

    expect(api.get).toHaveBeenCalledTimes(1);
  });
});
