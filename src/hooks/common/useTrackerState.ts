import { useStore } from "zustand";

import { useServices } from "../../store/ServicesContext";
import type { TrackerState } from "../../tracking/trackerTypes";

export function useTrackerState<Selection>(select: (state: TrackerState) => Selection): Selection {
  return useStore(useServices().tracker.store, select);
}
