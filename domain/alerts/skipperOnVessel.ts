import { shortenName, toSmsName } from "./smsName";

const SEPARATOR = " on ";

export type TripNames = { skipperName: string; vesselName: string };

/** Example: `Jo Marsh on Tern`. Each name gets half of `maxLength`, plus what the other leaves. */
export function formatSkipperOnVessel(names: TripNames, maxLength: number): string {
  const skipperName = toSmsName(names.skipperName) || "A skipper";
  const vesselName = toSmsName(names.vesselName) || "a boat";
  const namesLength = maxLength - SEPARATOR.length;

  const skipperLength = Math.max(Math.ceil(namesLength / 2), namesLength - vesselName.length);
  const skipper = shortenName(skipperName, skipperLength);
  return skipper + SEPARATOR + shortenName(vesselName, namesLength - skipper.length);
}
