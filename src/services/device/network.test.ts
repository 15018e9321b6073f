import { addNetworkStateListener } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const CELLULAR = { type: "CELLULAR", isConnected: true, isInternetReachable: true };
const WIFI = { ...CELLULAR, type: "WIFI" };
const OFFLINE = { type: "NONE", isConnected: false, isInternetReachable: false };

/** Emits `states` in order, and returns the `isConnected` values that a listener receives. */
function emitStates(states: object[]): boolean[] {
  const listener = jest.fn();
  network.onConnectivityChanged(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const state of states) emitState({ ...state });
  return listener.mock.calls.flat();
}

it("ignores a repeated state", () => {
  expect(emitStates([CELLULAR, CELLULAR])).toEqual([true]);
});

it("reports a disconnection and a reconnection", () => {
  expect(emitStates([CELLULAR, OFFLINE, CELLULAR])).toEqual([true, false, true]);
});

it("reports a change of network type", () => {
  expect(emitStates([WIFI, CELLULAR])).toEqual([true, true]);
});
