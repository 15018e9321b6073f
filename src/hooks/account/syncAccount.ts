import { getPendingAssistanceNumber, getPendingProfile } from "./pendingAccountValues";
import { acceptDisclaimer } from "../../../api/account/acceptDisclaimer";
import { getAccount } from "../../../api/account/getAccount";
import { saveProfile } from "../../../api/account/saveProfile";
import type { Account } from "../../../domain/account/account";
import type { AppServices } from "../../services/appServices";
import type { Preferences } from "../../store/preferences";

async function sendPendingProfile({ api, session, storage }: AppServices, account: Account) {
  const { user } = session.store.getState();
  if (!user) return account;
  const pendingProfile = getPendingProfile(storage, user.email);
  const request = await pendingProfile.read();
  if (!request) return account;

  // A failed attempt to register an existing email address must not overwrite its profile.
  const savedAccount = account.profile ? account : await saveProfile(api, request);
  await pendingProfile.clear();
  return savedAccount;
}

async function sendPendingAssistanceNumber({ api, storage }: AppServices, account: Account) {
  if (!account.profile) return account;
  const { id, name, mobile } = account.profile;
  const pendingNumber = getPendingAssistanceNumber(storage, id);
  const assistanceNumber = await pendingNumber.read();
  if (!assistanceNumber) return account;

  const savedAccount = await saveProfile(api, { name, mobile, assistanceNumber });
  await pendingNumber.clear();
  return savedAccount;
}

/** Fetches the account and sends what was entered on this phone but has not reached the server. */
export async function syncAccount(
  services: AppServices,
  { hasAcceptedDisclaimer }: Preferences,
): Promise<Account> {
  let account = await getAccount(services.api);
  account = await sendPendingProfile(services, account);
  account = await sendPendingAssistanceNumber(services, account);
  return hasAcceptedDisclaimer && account.profile?.disclaimerAcceptedAt === null
    ? acceptDisclaimer(services.api)
    : account;
}
