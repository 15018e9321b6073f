import { doesLoginExist } from "./login";
import { updateAccount } from "./updateAccount";
import type { Account } from "../../../domain/account/account";
import type { SaveProfileRequest } from "../../../domain/account/requests";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

export async function saveProfile(
  context: RequestContext,
  request: SaveProfileRequest,
): Promise<Account> {
  const { auth, userId, email, now } = context;
  // An ID token outlives its login by up to an hour, and must not recreate a deleted account.
  if (!(await doesLoginExist(auth, userId))) {
    throw new HttpError("unauthenticated", "The login has been deleted");
  }

  return updateAccount(context, ({ profile, contacts }) => {
    if (contacts.some(({ mobile }) => mobile === request.mobile)) {
      throw new HttpError("duplicateContact", "mobile is the number of an emergency contact");
    }
    const initialFields = {
      createdAt: now,
      disclaimerAcceptedAt: null,
      registrationComplete: false,
    };
    return { profile: { ...initialFields, ...profile, ...request, id: userId, email } };
  });
}

export function acceptDisclaimer(context: RequestContext): Promise<Account> {
  return updateAccount(context, ({ profile }) => ({
    profile: profile && {
      ...profile,
      disclaimerAcceptedAt: profile.disclaimerAcceptedAt ?? context.now,
    },
  }));
}
