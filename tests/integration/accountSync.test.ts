import { getAccount } from "../../api/account/getAccount";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import {
  getPendingAssistanceNumber,
  getPendingProfile,
} from "../../src/hooks/account/pendingAccountValues";
import { syncAccount } from "../../src/hooks/account/syncAccount";
import { INITIAL_PREFERENCES } from "../../src/store/preferences";
import { PROFILE_REQUEST } from "../support/accountRequests";
import { startTestServer } from "../support/testServer";

const ASSISTANCE_NUMBER = "+442079460018";

let server, services, profile;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  const { api, account } = await server.createSkipper();
  profile = account.profile;
  const session = { store: { getState: () => ({ user: profile }) } };
  services = { api, session, storage: createMemoryStorage() };
});
afterAll(() => server.close());

it("sends an assistance number that was entered offline", async () => {
  await getPendingAssistanceNumber(services.storage, profile.id).write(ASSISTANCE_NUMBER);

  await syncAccount(services, INITIAL_PREFERENCES);

  expect((await getAccount(services.api)).profile.assistanceNumber).toBe(ASSISTANCE_NUMBER);
});

it("does not overwrite an existing profile with a pending one", async () => {
  await getPendingProfile(services.storage, profile.email).write({ ...PROFILE_REQUEST, name: "J" });

  const account = await syncAccount(services, INITIAL_PREFERENCES);

  expect(account.profile).toEqual(profile);
});

it("removes the pending values from storage", async () => {
  await getPendingProfile(services.storage, profile.email).write(PROFILE_REQUEST);
  await getPendingAssistanceNumber(services.storage, profile.id).write(ASSISTANCE_NUMBER);

  await syncAccount(services, INITIAL_PREFERENCES);

  expect(await services.storage.getAllKeys()).toEqual([]);
});
