import { type AxiosAdapter, AxiosError } from "axios";

import type { PhoneStore } from "./phoneState";
import type { AuthService } from "../../api/auth/authService";
import { TransientError } from "../../api/errors";
import type { NetworkService } from "../../src/services/types";

/** Returns a network that passes requests to `httpAdapter` except in airplane mode. */
export function createSimulatedNetwork(
  store: PhoneStore,
  httpAdapter: AxiosAdapter,
): NetworkService {
  return {
    onConnectivityChanged: (listener) =>
      store.subscribe(({ isConnected }, previous) => {
        if (isConnected !== previous.isConnected) listener(isConnected);
      }),
    async httpAdapter(config) {
      if (!store.getState().isConnected)
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      return httpAdapter(config);
    },
  };
}

/** Returns `auth` with its network calls failing in airplane mode. */
export function applyAirplaneMode(store: PhoneStore, auth: AuthService): AuthService {
  async function requireConnection(): Promise<void> {
    if (!store.getState().isConnected) throw new TransientError("Airplane mode is on");
  }

  return {
    ...auth,
    signIn: (email, password) => requireConnection().then(() => auth.signIn(email, password)),
    createLogin: (email, password) =>
      requireConnection().then(() => auth.createLogin(email, password)),
    sendPasswordReset: (email) => requireConnection().then(() => auth.sendPasswordReset(email)),
  };
}
