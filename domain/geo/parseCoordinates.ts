import type { LatLng } from "./latLng";
import { type Axis, normaliseNotation, parseAxis } from "./parseCoordinatesAxis";
import { extractLinkCoordinates, isLink } from "./parseCoordinatesLink";

export type CoordinatesError =
  | "unrecognised"
  | "linkWithoutPosition"
  | "singleAxis"
  | "ambiguous"
  | "hemisphereMismatch"
  | "signWithHemisphere"
  | "minutesOutOfRange"
  | "latitudeOutOfRange"
  | "longitudeOutOfRange";

type CoordinatesResult = { position: LatLng } | { error: CoordinatesError };

type AxisPair = [Axis, Axis];

/** Bounds the work on pasted text. The longest Google Maps links have about 600 characters. */
const MAX_TEXT_LENGTH = 2000;

/** The output of `formatDecimalDegrees`, as it appears in the app's own texts. */
const POSITION_IN_MESSAGE =
  /(?::|position|\(approximate\)) (-?\d+\.\d{5}, -?\d+\.\d{5})(?= \(| at |\.(?: |$))/g;

const isLatitude = ({ hemisphere }: Axis) => hemisphere === "N" || hemisphere === "S";
const isLongitude = ({ hemisphere }: Axis) => hemisphere === "E" || hemisphere === "W";
const hasHemisphere = ({ hemisphere }: Axis) => hemisphere !== null;

/** A comma or a space can be inside an axis or between the two, so every split is tried. */
function listAxisPairs(text: string): AxisPair[] {
  return [...text.matchAll(/[ ,;/]+/g)].flatMap<AxisPair>((separator) => {
    const first = parseAxis(text.slice(0, separator.index));
    const second = parseAxis(text.slice(separator.index + separator[0].length));
    return first && second ? [[first, second]] : [];
  });
}

function hasConsistentNotation(pair: AxisPair): boolean {
  if (pair.some(hasHemisphere)) return pair.every(hasHemisphere);
  return pair[0].parts.length === pair[1].parts.length;
}

function toSignedDegrees({ parts, hasMinusSign, hemisphere }: Axis): number {
  const degrees = parts.reduce((total, part, index) => total + part / 60 ** index, 0);
  const isNegative = hasMinusSign || hemisphere === "S" || hemisphere === "W";
  return isNegative && degrees > 0 ? -degrees : degrees;
}

function toPosition(pair: AxisPair): CoordinatesResult {
  const [latAxis, lonAxis] = isLongitude(pair[0]) ? [pair[1], pair[0]] : pair;
  if (isLongitude(latAxis) || isLatitude(lonAxis)) return { error: "hemisphereMismatch" };
  if (pair.some((axis) => axis.hasMinusSign && hasHemisphere(axis)))
    return { error: "signWithHemisphere" };
  if (pair.some(({ parts }) => parts.slice(1).some((part) => part >= 60)))
    return { error: "minutesOutOfRange" };

  const position = { lat: toSignedDegrees(latAxis), lon: toSignedDegrees(lonAxis) };
  if (Math.abs(position.lat) > 90) return { error: "latitudeOutOfRange" };
  if (Math.abs(position.lon) > 180) return { error: "longitudeOutOfRange" };
  return { position };
}

/** Returns the position in a pasted message, or `text` itself unless it has exactly one. */
function extractMessageCoordinates(text: string): string {
  const [match, secondMatch] = [...text.matchAll(POSITION_IN_MESSAGE)];
  return secondMatch ? text : (match?.[1] ?? text);
}

/** Like `parseCoordinates`, but a failure names its cause. */
export function readCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { error: "unrecognised" };
  const excerpt = extractMessageCoordinates(text);
  const coordinatesText = isLink(excerpt) ? extractLinkCoordinates(excerpt) : excerpt;
  if (coordinatesText === null) return { error: "linkWithoutPosition" };

  const normalisedText = normaliseNotation(coordinatesText);
  // "50,76" and "50 45.5" would also split into a position thousands of miles from the intended one.
  if (parseAxis(normalisedText)) return { error: "singleAxis" };

  const pairs = listAxisPairs(normalisedText);
  const [pair, alternativePair] = pairs.filter(hasConsistentNotation);
  if (alternativePair) return { error: "ambiguous" };
  if (pair) return toPosition(pair);
  if (pairs.length === 0) return { error: "unrecognised" };
  return { error: pairs.flat().some(hasHemisphere) ? "hemisphereMismatch" : "ambiguous" };
}

/**
 * Parses a position in decimal degrees, degrees and minutes, or degrees, minutes and seconds, or from
 * a map link. Returns null if `text` is unrecognised, ambiguous or out of range.
 */
export function parseCoordinates(text: string): LatLng | null {
  const result = readCoordinates(text);
  return "position" in result ? result.position : null;
}
