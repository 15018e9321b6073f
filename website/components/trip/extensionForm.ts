import * as z from "zod";

import { formatDuration } from "../../../domain/format/duration";
import { parseDecimal } from "../../../domain/input/parseDecimal";
import { getEtaError } from "../../../domain/plan/etaError";
import { calculateExtendedEta } from "../../../domain/trip/eta";
import { HOUR_MS } from "../../../domain/units";

export const CUSTOM_EXTENSION = "custom";

/** Keyed by milliseconds. */
export const EXTENSION_LABELS = {
  ...Object.fromEntries(
    [0.5, 1, 2].map((hours) => [hours * HOUR_MS, formatDuration(hours * HOUR_MS)]),
  ),
  [CUSTOM_EXTENSION]: "Other",
};

export const DEFAULT_EXTENSION_VALUES = { choice: String(HOUR_MS), hours: "" };

/** Returns the schema that turns the chosen extension of `currentEtaAt` into the new ETA. */
export function createExtensionFormSchema(currentEtaAt: number, now: number) {
  return z
    .object({ choice: z.string(), hours: z.string() })
    .transform(({ choice, hours }, context) => {
      const extensionMs =
        choice === CUSTOM_EXTENSION ? (parseDecimal(hours) ?? 0) * HOUR_MS : Number(choice);
      const etaAt = calculateExtendedEta(currentEtaAt, Math.round(extensionMs), now);
      const message =
        extensionMs > 0 ? getEtaError(etaAt, now) : "Enter a number of hours, such as 3 or 4.5.";
      const path = [choice === CUSTOM_EXTENSION ? "hours" : "choice"];
      if (message) context.addIssue({ code: "custom", path, message });
      return { etaAt };
    });
}
