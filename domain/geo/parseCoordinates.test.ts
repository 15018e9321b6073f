import fc from "fast-check";

import { formatDecimalDegrees, formatDegreesMinutes, formatSpokenPosition } from "./formatPosition";
import { calculateDistanceNm } from "./geodesy";
import { latLngSchema } from "./latLng";
import { parseCoordinates, readCoordinates } from "./parseCoordinates";

const PROPERTY_OPTIONS = { seed: 6, numRuns: 1000 };
const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
});

describe("parseCoordinates", () => {
  it.each([
    "50.759, -1.218",
    "50.759,-1.218",
    "  +50.759   -1.218\n",
    "(50.759, -1.218)",
    "50.759°, −1.218°",
    "50.759 / – 1.218",
    "\u202A50.759,\u00A0-1.218\u202C",
    "50,759 -1,218",
    "50,759; -1,218",
    "50,759, -1,218",
    "50,759,-1,218",
    "50.759N 1.218W",
    "50.75900° N, 1.21800° W",
    "n50.759 w1.218",
    "1.218W 50.759N",
    "W 001° 13.080 N 50° 45.540",
    "50°45.540′N 001°13.080′W",
    "50°45,540'N 1°13,080'W",
    "50º45.54’N1˚13.08´W",
    "50 45.54 N 1 13.08 W",
    "50 45.54 -1 13.08",
    "50°45′·54N 1°13′·08W",
    "50-45.54N 001-13.08W",
    "5045.54,N,00113.08,W",
    "50°45'32.4\"N 1°13'04.8\"W",
    "50°45’32.4”N 1°13’04.8”W",
    "50° 45′ 32,4″ N; 1° 13′ 4,8″ W",
    "50°45'32.4''N 1°13'4.8''W",
    "50:45:32.4N 1:13:04.8W",
    "50-45-32.4N 1-13-04.8W",
    "50 45 32.4, -1 13 4.8",
    "50 degrees 45.54 minutes north, 1 degree 13.08 minutes west",
    "Latitude: 50.759 Longitude: -1.218",
    "lng=-1.218, lat=50.759",
    "50°45.540′N – 001°13.080′W",
    "50*45.54'N 1*13.08'W",
    "50d45.54N 1d13.08W",
    "50d 45m 32.4s N 1d 13m 4.8s W",
    "50°45',54N 1°13',08W",
    "50°45'540N 001°13'080W",
    "50 45 540 N 1 13 080 W",
    "50.45.540N 001.13.080W",
    "N5045.54 W00113.08",
    "504532.4N 0011304.8W",
    "50.759 | -1.218",
    "５０．７５９，-１．２１８",
    "\u206650.759, -1.218\u2069",
    "“50.759, -1.218”",
    "Position: 50.759, -1.218",
    '{"lat":50.759,"lng":-1.218}',
    "EMERGENCY from Jo on Tern: 50.75900, -1.21800 (±8 m) at 14:32 UTC",
    "My position at 16:32 BST: 50.75900, -1.21800. Follow my trip live: https://example.com/a",
    "https://www.openstreetmap.org/?mlat=50.759&mlon=-1.218#map=12/50.7/-1.2",
    "geo:50.759,-1.218",
    "geo:50.759,-1.218,12;u=35",
    "geo:0,0?q=50.759,-1.218(Mother+Bank)",
    "https://www.google.com/maps/@50.759,-1.218,14z",
    "https://www.google.com/maps/search/?api=1&query=50.759%2C-1.218",
    "https://www.google.com/maps/search/50.759,+-1.218?entry=tts",
    "https://www.google.com/maps/place/Bank/@50.7,-1.1,12z/data=!4m6!8m2!3d50.759!4d-1.218!16s",
    "Meet here https://maps.google.com/?q=50.759,-1.218",
    "https://maps.apple.com/?ll=50.759,-1.218&q=Dropped%20Pin",
    "https://maps.apple.com/place?coordinate=50.759%2C-1.218&name=Pin",
  ])("reads %j", (text) => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(50.759, 6),
      lon: expect.closeTo(-1.218, 6),
    });
  });

  it("applies a minus sign to the minutes of zero degrees", () => {
    expect(parseCoordinates("50 45, -0 30")).toEqual({ lat: 50.75, lon: -0.5 });
  });

  it("reads degrees, minutes and seconds without separators", () => {
    expect(parseCoordinates("504500N 0013000W")).toEqual({ lat: 50.75, lon: -1.5 });
  });

  it("reads three digits after the minutes as thousandths, although they could be seconds", () => {
    expect(parseCoordinates("50 45 054 N 1 13 008 W")).toEqual(
      parseCoordinates("50 45.054 N 1 13.008 W"),
    );
  });

  it("reads the southern and eastern hemispheres", () => {
    expect(parseCoordinates("36°45′S 174°45′E")).toEqual({ lat: -36.75, lon: 174.75 });
  });

  it.each([
    ["formatDegreesMinutes", formatDegreesMinutes, 0.001],
    ["formatDecimalDegrees", formatDecimalDegrees, 0.001],
    ["formatSpokenPosition", formatSpokenPosition, 0.1],
  ])("reads back any output of %s", (_name, formatPosition, toleranceNm) => {
    const property = fc.property(positions, (position) => {
      const parsed = parseCoordinates(formatPosition(position));

      expect(calculateDistanceNm(parsed, position)).toBeLessThan(toleranceNm);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("returns null or a valid position for any text", () => {
    const notationUnits = fc.constantFrom(..."0159 .,-°'\"NSEW:;", "geo:", "lat", "lon", "%");
    const texts = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: notationUnits }));
    const property = fc.property(texts, (text) => {
      expect(latLngSchema.nullable().safeParse(parseCoordinates(text)).success).toBe(true);
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
  });
});

describe("readCoordinates", () => {
  it.each([
    ["", "unrecognised"],
    ["Cowes", "unrecognised"],
    ["50.759 - 1.218", "unrecognised"],
    ["50.5 30 N 1.5 30 W", "unrecognised"],
    ["50.7, -1.2, 12", "unrecognised"],
    ["From 50.75900, -1.21800 at 10:00 to 50.70000, -1.30000 at 11:00", "unrecognised"],
    ["50,76", "singleAxis"],
    ["50 45.54", "singleAxis"],
    ["50°45.540′N", "singleAxis"],
    ["50,76,1", "ambiguous"],
    ["50 45 32 1 13", "ambiguous"],
    ["50.759N 1.218", "hemisphereMismatch"],
    ["50.759N 1.218S", "hemisphereMismatch"],
    ["50.759E 1.218W", "hemisphereMismatch"],
    ["50.759N -1.218W", "signWithHemisphere"],
    ["50 60 N 1 13 W", "minutesOutOfRange"],
    ["50 45 60 N 1 13 0 W", "minutesOutOfRange"],
    ["90 01 N 1 13 W", "latitudeOutOfRange"],
    ["174.75, -36.75", "latitudeOutOfRange"],
    ["50.7, -180.1", "longitudeOutOfRange"],
    ["https://maps.google.com/?q=50.759,1.218W", "linkWithoutPosition"],
    ["geo:0,0?q=Cowes", "linkWithoutPosition"],
    ["https://maps.app.goo.gl/a1B2c3", "linkWithoutPosition"],
    ["https://www.google.com/maps/dir/Ryde/Cowes/@50.7,-1.2,12z", "linkWithoutPosition"],
  ])("refuses %j as %s", (text, error) => {
    expect(readCoordinates(text)).toEqual({ error });
  });
});
