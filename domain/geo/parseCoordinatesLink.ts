/** The lookahead refuses a longitude that continues, as in `1.218W`, where the sign would be lost. */
const PAIR = String.raw`(-?\d+(?:\.\d+)?), *(-?\d+(?:\.\d+)?)(?!\.?\d| ?[Ww]\b)`;

/** In order of precedence: a link can hold both a pin and the centre of the viewport. */
const LINK_PATTERNS = [
  /!3d(-?\d+(?:\.\d+)?)!4d(-?\d+(?:\.\d+)?)(?!.*!3d)/,
  new RegExp(`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`),
  /[?&]m?lat=(-?\d+(?:\.\d+)?)&m?lon=(-?\d+(?:\.\d+)?)/,
  new RegExp(`/maps/(?:place|search)/${PAIR}`),
  new RegExp(`[?&](?:ll|center)=${PAIR}`),
  // The viewport of a directions link or of a search is not a place that the user chose.
  new RegExp(`/maps/(?:place/[^/]*/)?@${PAIR}`),
  // Android writes geo:0,0 when the place is given only by the query.
  new RegExp(String.raw`geo:(?!0,0\?)${PAIR}`, "i"),
];

export function isLink(text: string): boolean {
  return /\b(?:https?:\/\/|geo:|maps\.|google\.)/i.test(text);
}

/** Returns the position in a geo: URI or a map link as `lat; lon`, or null. */
export function extractLinkCoordinates(link: string): string | null {
  const unescapedLink = link
    .replace(/%2C/gi, ",")
    .replace(/%3A/gi, ":")
    .replace(/%20|\+/g, " ");
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(unescapedLink);
    if (match) return `${match[1]}; ${match[2]}`;
  }
  return null;
}
