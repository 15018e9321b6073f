import { updateAccount } from "./updateAccount";
import { upsertById } from "./upsertById";
import type { Account } from "../../../domain/account/account";
import { isVesselOnTrip } from "../../../domain/account/accountRules";
import type { SaveVesselRequest } from "../../../domain/account/requests";
import { LIMITS } from "../../../domain/limits";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

export function saveVessel(context: RequestContext, request: SaveVesselRequest): Promise<Account> {
  return updateAccount(context, (account) => {
    const vessels = upsertById(account.vessels, { ...request, updatedAt: context.now });
    if (vessels.length > LIMITS.vessels) {
      throw new HttpError(
        "vesselLimitReached",
        `vessels.length would be ${vessels.length}; the maximum is ${LIMITS.vessels}`,
      );
    }
    return { vessels };
  });
}

export function deleteVessel(context: RequestContext, { id }: { id: string }): Promise<Account> {
  return updateAccount(context, ({ vessels }, activeTrip) => {
    if (!vessels.some((vessel) => vessel.id === id)) {
      throw new HttpError("vesselNotFound", `The account has no vessel with id ${id}`);
    }
    if (activeTrip && isVesselOnTrip(activeTrip, id)) {
      throw new HttpError("vesselInUse", `Vessel ${id} is on the active trip ${activeTrip.id}`);
    }
    return { vessels: vessels.filter((vessel) => vessel.id !== id) };
  });
}
