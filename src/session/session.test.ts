import { createSession } from "./session";
import { getUserKey, ID_TOKEN_KEY, SESSION_KEY } from "./storageKeys";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { createFakeAuth } from "../../tests/support/fakeAuth";

const USER = { id: "jo", email: "jo@example.com" };
const STORED_SESSION = { [SESSION_KEY]: JSON.stringify(USER) };

async function loadSession(storedValues) {
  const services = {
    auth: createFakeAuth(),
    storage: createMemoryStorage(new Map(Object.entries(storedValues))),
    secureStorage: createMemoryStorage(new Map([[ID_TOKEN_KEY, "token"]])),
    crashReports: { captureError: jest.fn() },
  };
  const session = createSession(services);
  await session.loaded;
  return { ...services, session };
}

it("restores the stored user before Firebase Auth has started", async () => {
  const { session } = await loadSession(STORED_SESSION);

  expect(session.store.getState()).toEqual({ status: "signedIn", user: USER });
});

it("is signed out on a fresh install", async () => {
  const { session } = await loadSession({});

  expect(session.store.getState().status).toBe("signedOut");
});

it("stores a user who signs in", async () => {
  const { auth, storage } = await loadSession({});

  auth.setUser(USER);

  expect(await storage.getItem(SESSION_KEY)).toBe(JSON.stringify(USER));
});

it("keeps the user as expired when Firebase drops the login", async () => {
  const { auth, session } = await loadSession(STORED_SESSION);

  auth.setUser(null);

  expect(session.store.getState()).toEqual({ status: "expired", user: USER });
});

it("follows Firebase Auth when the stored user is corrupt", async () => {
  const { auth, session } = await loadSession({ [SESSION_KEY]: "{" });

  auth.setUser(USER);

  expect(session.store.getState().status).toBe("signedIn");
});

it("removes the token and only this account's data on sign-out", async () => {
  const otherKey = getUserKey("joanna", "trips");
  const { session, storage, secureStorage } = await loadSession({
    ...STORED_SESSION,
    [getUserKey("jo", "trips")]: "{}",
    [otherKey]: "{}",
  });

  await session.signOut();

  expect(await storage.getAllKeys()).toEqual([otherKey]);
  expect(await secureStorage.getItem(ID_TOKEN_KEY)).toBeNull();
});
