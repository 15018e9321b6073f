import { XMLParser } from "fast-xml-parser";

import { buildGpxFile } from "./gpxFile";

const startedAt = Date.parse("2027-06-12T10:00:00Z");
const fix = { lat: 50.76, lon: -1.3, recordedAt: startedAt, accuracyM: 8, speedKn: 6 };
const trip = {
  mode: "sailPlan",
  startedAt,
  vessel: { name: "Tern" },
  start: { lat: 50.79, lon: -1.11, name: "Portsmouth" },
  destination: { lat: 50.77, lon: -1.3, name: "Cowes" },
};

function parseGpx({ content }) {
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: "" }).parse(content).gpx;
}

describe("buildGpxFile", () => {
  it("declares GPX 1.1", () => {
    expect(parseGpx(buildGpxFile(trip, [fix]))).toMatchObject({
      version: "1.1",
      xmlns: "http://www.topografix.com/GPX/1/1",
    });
  });

  it("writes a fix with its UTC time", () => {
    const { trkpt } = parseGpx(buildGpxFile(trip, [fix])).trk.trkseg;

    expect(trkpt).toEqual({ lat: "50.76000", lon: "-1.30000", time: "2027-06-12T10:00:00.000Z" });
  });

  it("writes longitude 180 as -180", () => {
    const { trkpt } = parseGpx(buildGpxFile(trip, [{ ...fix, lon: 180 }])).trk.trkseg;

    expect(trkpt.lon).toBe("-180.00000");
  });

  it("keeps markup in a vessel's name as text", () => {
    const file = buildGpxFile({ ...trip, vessel: { name: "Tom & <Jerry>" } }, [fix]);

    expect(parseGpx(file).trk.desc).toBe("Tom & <Jerry>");
  });

  it("drops only the characters that XML cannot hold", () => {
    const file = buildGpxFile({ ...trip, vessel: { name: "T\u0000é\u001Br\uD800n 🐬" } }, [fix]);

    expect(parseGpx(file).trk.desc).toBe("Térn 🐬");
  });

  it("names the file without path separators or accents", () => {
    const destination = { ...trip.destination, name: "../Île d’Yeu" };

    expect(buildGpxFile({ ...trip, destination }, []).name).toBe(
      "2027-06-12-portsmouth-to-ile-d-yeu.gpx",
    );
  });
});
