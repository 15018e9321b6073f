import { describeVessel, type Vessel } from "../account/vessel";
import { formatAge } from "../format/duration";
import { formatSpokenPosition } from "../geo/formatPosition";
import { type Fix, isApproximate } from "../track/fix";
import { MINUTE_MS } from "../units";

export type RadioCallKind = "mayday" | "panPan";

/** `words` are followed by `value` if the app knows it, or else by what `placeholder` asks for. */
type ScriptLine = { words?: string; value?: string; placeholder?: string };

export type RadioCallDetails = {
  vessel: Vessel | null;
  personsOnBoard: number | null;
  fix: Fix | null;
  now: number;
};

const MAX_CURRENT_FIX_AGE_MS = 2 * MINUTE_MS;

/** False when the boat may have moved too far for `fix` to be given as its present position. */
export function isFixCurrent(fix: Fix, now: number): boolean {
  return now - fix.recordedAt <= MAX_CURRENT_FIX_AGE_MS;
}

function repeatThreeTimes(word: string): string {
  return `${word}, ${word}, ${word}`;
}

function listIdentifierLines(vessel: Vessel | null): ScriptLine[] {
  return [
    ...(vessel?.callSign ? [{ words: "Call sign", value: vessel.callSign }] : []),
    ...(vessel?.mmsi ? [{ words: "MMSI", value: vessel.mmsi }] : []),
  ];
}

/** The distress message repeats the word and the vessel's identity once, after the call. */
function buildMaydayIdentityLine(vessel: Vessel | null): ScriptLine {
  if (!vessel) return { words: "Mayday", placeholder: "your boat’s name" };
  const identity = [vessel.name, vessel.callSign, vessel.mmsi].filter(Boolean).join(", ");
  return { words: "Mayday", value: identity };
}

function buildPositionLine(fix: Fix | null, now: number): ScriptLine {
  if (!fix) return { words: "My position is", placeholder: "distance and bearing from a landmark" };
  const subject = isApproximate(fix) ? "My approximate position" : "My position";
  const verb = isFixCurrent(fix, now) ? "is" : `${formatAge(now - fix.recordedAt)} was`;
  return { words: `${subject} ${verb}`, value: formatSpokenPosition(fix) };
}

export function buildRadioScript(
  kind: RadioCallKind,
  { vessel, personsOnBoard, fix, now }: RadioCallDetails,
): ScriptLine[] {
  const identityLines = [
    vessel
      ? { words: "This is", value: repeatThreeTimes(vessel.name) }
      : { words: "This is", placeholder: "your boat’s name, three times" },
    ...listIdentifierLines(vessel),
  ];
  const closingLines = [
    personsOnBoard === null
      ? { words: "Persons on board:", placeholder: "how many" }
      : { words: "Persons on board:", value: String(personsOnBoard) },
    ...(vessel ? [{ words: "My vessel:", value: describeVessel(vessel) }] : []),
    { value: "Over" },
  ];

  if (kind === "mayday") {
    return [
      { value: repeatThreeTimes("MAYDAY") },
      ...identityLines,
      buildMaydayIdentityLine(vessel),
      buildPositionLine(fix, now),
      { placeholder: "what is wrong: sinking, fire, person overboard" },
      { words: "I require immediate assistance" },
      ...closingLines,
    ];
  }
  return [
    { value: repeatThreeTimes("PAN-PAN") },
    { words: "All stations, all stations, all stations" },
    ...identityLines,
    buildPositionLine(fix, now),
    { placeholder: "what is wrong: engine failure, aground, injury" },
    { words: "I require", placeholder: "the help you need" },
    ...closingLines,
  ];
}
