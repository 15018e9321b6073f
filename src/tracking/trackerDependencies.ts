import type { ApiClient } from "../../api/client";
import type { Services } from "../services/types";
import type { ServerClock } from "../session/serverClock";
import type { Session } from "../session/session";
import type { ReportQueue } from "./storage/reportQueue";
import type { TripStore } from "./storage/tripStore";
import type { TrackerState } from "./trackerTypes";

export type TrackerDependencies = Services & {
  api: ApiClient;
  clock: ServerClock;
  session: Session;
};

/** What the parts of one account's tracker share. */
export type AccountContext = TrackerDependencies & {
  tripStore: TripStore;
  reportQueue: ReportQueue;
  /** Aborted when the account stops being the signed-in one. */
  accountSignal: AbortSignal;
  publishState(state: Partial<TrackerState>): void;
};
