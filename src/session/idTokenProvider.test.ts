import { createIdTokenProvider } from "./idTokenProvider";
import { ID_TOKEN_KEY } from "./storageKeys";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { createFakeAuth } from "../../tests/support/fakeAuth";

function createProvider() {
  const auth = { ...createFakeAuth(), getIdToken: async () => "firebase-token" };
  const secureStorage = createMemoryStorage(new Map([[ID_TOKEN_KEY, "stored-token"]]));
  const crashReports = { captureError: jest.fn() };
  return {
    auth,
    secureStorage,
    getIdToken: createIdTokenProvider({ auth, secureStorage, crashReports }),
  };
}

it("answers from the secure store until Firebase Auth has started", async () => {
  const { getIdToken } = createProvider();

  expect(await getIdToken(false)).toBe("stored-token");
});

it("asks Firebase Auth for a forced refresh", async () => {
  const { getIdToken } = createProvider();

  expect(await getIdToken(true)).toBe("firebase-token");
});

it("asks Firebase Auth when the secure store throws", async () => {
  const { getIdToken, secureStorage } = createProvider();
  secureStorage.getItem = () => Promise.reject(new Error("The keychain is locked"));

  expect(await getIdToken(false)).toBe("firebase-token");
});

it("stores the token that Firebase Auth gives once it has started", async () => {
  const { getIdToken, auth, secureStorage } = createProvider();
  auth.setUser({ id: "jo", email: "jo@example.com" });

  await getIdToken(false);

  expect(await secureStorage.getItem(ID_TOKEN_KEY)).toBe("firebase-token");
});
