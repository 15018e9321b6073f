import { addNetworkStateListener, type NetworkState } from "expo-network";
import { shallow } from "zustand/vanilla/shallow";

import type { NetworkService } from "../types";

export const network: NetworkService = {
  httpAdapter: "xhr",
  onConnectivityChanged(listener) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever a capability changes, such as the bandwidth estimate.
      if (shallow(state, previousState)) return;
      previousState = state;
      listener(state.isConnected === true);
    });
    return () => subscription.remove();
  },
};
