export type ServerClock = {
  now(): number;
  setServerTime(serverTime: number): void;
};

/**
 * Returns a clock that runs on from the latest response's `serverTime`, since the device's own may
 * be wrong. It lags by that response's transit time, so it is never ahead of the server.
 */
export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setServerTime(serverTime) {
      offsetMs = serverTime - Date.now();
    },
  };
}
