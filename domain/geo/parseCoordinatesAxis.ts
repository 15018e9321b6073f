import { normaliseNumericText } from "../input/normaliseText";

/** One latitude or longitude as it was written, before any range check. */
export type Axis = {
  /** Degrees, then minutes and seconds if present. */
  parts: number[];
  hasMinusSign: boolean;
  hemisphere: string | null;
};

const THOUSANDTHS_AXIS = String.raw`(\d+)[° .]+(\d\d?)[' .]+(\d{3}) ?`;

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[()[\]{}]|^(?:POSITION|POSN?|GPS|COORDINATES|@)\s*:?/g, ""],
  [/^["“](.*)["”]$/, "$1"],
  [/[−‐‑‒–—]/g, "-"],
  [/[·．٫]/g, "."],
  [/[，、،]/g, ","],
  [/[|；]/g, ";"],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, "$1$2$3$4"],
  // Unit letters: 50d 45m 32.4s N. An S is seconds only before a hemisphere letter.
  [/(\d)D\s*(\d+)M\s*([\d.]+)S(?=\s*[NSEW](?:$|[ ,;/]))/g, "$1°$2'$3\""],
  [/[º˚⁰*]|DEG(?:REE)?S?/g, "°"],
  [/(\d)D(?![A-Z])/g, "$1°"],
  [/[′’‘´`ʹʼ]|MIN(?:UTE)?S?/g, "'"],
  [/[″”“ʺ]|''|SEC(?:OND)?S?/g, '"'],
  // Labelled axes, in either order.
  [/"(?:LONGITUDE|LON|LNG)":|(?:LONGITUDE|LONG?|LNG)\.?\s*[:=]?/g, "LON"],
  [/"LAT(?:ITUDE)?":|LAT(?:ITUDE)?\.?\s*[:=]?/g, "LAT"],
  [/^\s*LAT([^]*)LON([^]*)$/, "$1;$2"],
  [/^\s*LON([^]*)LAT([^]*)$/, "$2;$1"],
  // Admiralty charts put the unit before the decimals: 50°45'.54N.
  [/([°'"])(\.\d+|,\d+(?=\s*[NSEW]))/g, "$2$1"],
  // NMEA and NAVTEX omit the separators: 5045.54,N,00113.08,W and 504532N 0011305W.
  [/^\s*(\d\d)(\d\d(?:\.\d+)?),?([NS])[ ,]*(\d{3})(\d\d(?:\.\d+)?),?([EW])/, "$1 $2$3 $4 $5$6"],
  [/^\s*([NS])(\d\d)(\d\d(?:\.\d+)?)[ ,]*([EW])(\d{3})(\d\d(?:\.\d+)?)$/, "$1$2 $3 $4$5 $6"],
  [/^\s*(\d\d)(\d\d)(\d\d[.\d]*)([NS])\s*(\d{3})(\d\d)(\d\d[.\d]*)([EW])/, "$1 $2 $3$4 $5 $6 $7$8"],
  // Three digits after the minutes are thousandths, never seconds: 50°45'540N and 50.45.540N.
  [
    new RegExp(`^${THOUSANDTHS_AXIS}([NS][ ,;/-]*)${THOUSANDTHS_AXIS}([EW])`),
    "$1 $2.$3$4$5 $6.$7$8",
  ],
  // A spaced dash after a hemisphere letter separates the axes.
  [/([\d°'"]\s*[NS]) - /, "$1;"],
  // A hyphen separates parts only before a hemisphere letter: 50-45.54N.
  [/(\d)(?::|-(?=[\d.-]+\s*[NSEW]))/g, "$1 "],
  [/\s*([°'"])/g, "$1 "],
  // Elsewhere a detached dash could be a separator as well as a sign.
  [/(^|[,;/])\s*([+-])\s+/g, "$1$2"],
  [/[NSEW]/g, " $& "],
  [/\s+/g, " "],
  [/^ |[ ,;.]+$/g, ""],
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const AXIS_PATTERN = new RegExp(
  `^(?:([NSEW]) )?([+-])?${NUMBER}°?(?: ${NUMBER}'?(?: ${NUMBER}"?)?)?(?: ([NSEW]))?$`,
);

/** Rewrites the glyphs, words and spacing of `text` to the form that `parseAxis` reads. */
export function normaliseNotation(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normaliseNumericText(text).toUpperCase(),
  );
}

/** Examples of `text`: `-1,3`, `50° 45.54' N`, `W 1 13 4.8`. */
export function parseAxis(text: string): Axis | null {
  const match = AXIS_PATTERN.exec(text);
  if (!match) return null;

  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const partTexts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerFraction = partTexts.slice(0, -1).some((part) => /[.,]/.test(part));
  const hasThreeDigitSeconds = /^\d{3}/.test(seconds ?? "");
  if (hasInnerFraction || hasThreeDigitSeconds || (prefix && suffix)) return null;

  return {
    parts: partTexts.map((part) => Number(part.replace(",", "."))),
    hasMinusSign: sign === "-",
    hemisphere: prefix ?? suffix ?? null,
  };
}
