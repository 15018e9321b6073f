import { createStore } from "zustand/vanilla";

import type { Tracker } from "./trackerTypes";

export function createTracker(_dependencies: unknown): Tracker {
  return {
    store: createStore(() => ({
      loadStatus: "loaded",
      activeTrip: null,
      endedTrips: [],
      remoteTrip: null,
    })),
  } as unknown as Tracker;
}
