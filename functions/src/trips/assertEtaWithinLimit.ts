import { LIMITS } from "../../../domain/limits";
import { DAY_MS } from "../../../domain/units";
import { HttpError } from "../http/httpError";

export function assertEtaWithinLimit(etaAt: number, now: number): void {
  const maxEtaAt = now + LIMITS.etaDaysAhead * DAY_MS;
  if (etaAt > maxEtaAt) {
    throw new HttpError(
      "etaTooFar",
      `etaAt is ${etaAt}; the maximum is ${maxEtaAt}, ${LIMITS.etaDaysAhead} days ahead`,
    );
  }
}
