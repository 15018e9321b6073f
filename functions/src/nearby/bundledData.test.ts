import { selectNearbyPois } from "../../../domain/nearby/nearbyPois";
import { CATEGORIES, poiSchema } from "../../../domain/nearby/poi";
import diving from "../../data/nearby/diving.json";
import lifeboat from "../../data/nearby/lifeboat.json";
import ports from "../../data/nearby/ports.json";
import vhf from "../../data/nearby/vhf.json";

const dataset = { ports, vhf, lifeboat, diving };

describe.each(CATEGORIES)("%s.json", (category) => {
  const pois = dataset[category];

  it("holds only the fields of the POI schema", () => {
    expect(poiSchema.array().parse(pois)).toEqual(pois);
  });

  it("has unique ids", () => {
    expect(new Set(pois.map(({ id }) => id)).size).toBe(pois.length);
  });
});

it("gives a calling channel to every VHF station except the safety broadcasts", () => {
  const withoutChannel = vhf.filter(({ tags }) => !tags.channel);

  expect(withoutChannel).toEqual(vhf.filter(({ tags }) => tags.broadcastChannel));
});

it("gives no calling channel to a safety broadcast", () => {
  const callable = vhf.filter(({ tags }) => tags.type === "safetyBroadcast" && tags.channel);

  expect(callable).toEqual([]);
});

// Replace these expectations after importing another coast.
describe("the starter set", () => {
  const SOLENT = { lat: 50.76, lon: -1.2 };

  const REGIONS = {
    "south-west England": ({ lat, lon }) => lat < 51.3 && lon < -3 && lon > -6.5,
    "eastern England": ({ lat, lon }) => lat > 51 && lat < 55 && lon > 0,
    Wales: ({ lat, lon }) => lat > 51.35 && lat < 53.5 && lon < -3 && lon > -5.4,
    Scotland: ({ lat }) => lat > 55.8,
    Ireland: ({ lat, lon }) => lat > 51.3 && lat < 55.35 && lon < -5.4,
  };

  it.each([
    ["ports", 150],
    ["lifeboat", 80],
    ["vhf", 40],
    ["diving", 25],
  ])("has in %s at least %d POIs", (category, minCount) => {
    expect(dataset[category].length).toBeGreaterThanOrEqual(minCount);
  });

  it.each([
    ["ports", 30],
    ["lifeboat", 10],
    ["vhf", 15],
    ["diving", 10],
  ])("has in %s at least %d POIs within 40 km of the Solent", (category, minCount) => {
    expect(selectNearbyPois(dataset[category], SOLENT, 40).length).toBeGreaterThanOrEqual(minCount);
  });

  it.each(CATEGORIES)("has %s in every region", (category) => {
    const regionNames = Object.keys(REGIONS);

    expect(regionNames.filter((name) => dataset[category].some(REGIONS[name]))).toEqual(
      regionNames,
    );
  });

  it("gives a port the channel of the VHF station with the same name", () => {
    const mismatched = ports.filter((port) =>
      vhf.some(({ name, tags }) => name === port.name && tags.channel !== port.tags.channel),
    );

    expect(mismatched).toEqual([]);
  });

  it("has no POI outside the UK and Ireland", () => {
    const outliers = Object.values(dataset)
      .flat()
      .filter(({ lat, lon }) => lat < 49 || lat > 61 || lon < -11 || lon > 2);

    expect(outliers).toEqual([]);
  });
});
