import { normaliseNumericText } from "../../domain/input/normaliseText";

/** Channels 1–28 and 60–88, their simplex forms (`66A`, `1066`), and the marina channels. */
const CHANNEL = /^(([1-9]|1\d|2[0-8]|[67]\d|8[0-8])[AB]?|[12]0\d\d|M[12]?|3[17])$/;

const LABEL_OR_COMMENT = /\(.*?\)|VHF|CHANNELS?|[CK]ANAA?L|CH\.?/g;
const SEPARATOR = /\b(?:AND|OR)\b|[\s;,/&:[\]\p{Pd}]+/u;

/**
 * Returns the channels in an OpenStreetMap tag value, such as `09`, `10;16` or `VHF 9`. Returns null
 * if any part is not a channel, because a guess could turn a frequency into a wrong channel.
 */
export function parseChannels(value: string): string[] | null {
  const channels = normaliseNumericText(value)
    .toUpperCase()
    .replace(LABEL_OR_COMMENT, " ")
    .split(SEPARATOR)
    .filter((part) => part !== "")
    .map((part) => part.replace(/^0/, ""));
  return channels.length > 0 && channels.every((part) => CHANNEL.test(part)) ? channels : null;
}
