import type { Services } from "./types";
import { type ApiClient, createApiClient } from "../../api/client";
import { createIdTokenProvider } from "../session/idTokenProvider";
import { createServerClock, type ServerClock } from "../session/serverClock";
import { createSession, type Session } from "../session/session";
import { createTracker } from "../tracking/createTracker";
import type { Tracker } from "../tracking/trackerTypes";

/** `clock` here is corrected to the server's time. */
export type AppServices = Services & {
  api: ApiClient;
  clock: ServerClock;
  session: Session;
  tracker: Tracker;
};

/** Adds the services that the screens and the headless location task share. Call it once per process. */
export function createAppServices(services: Services): AppServices {
  const clock = createServerClock(services);
  const session = createSession(services);
  const api = createApiClient({
    functionsUrl: services.functionsUrl,
    httpAdapter: services.network.httpAdapter,
    getIdToken: createIdTokenProvider(services),
    startClockSample: clock.startSample,
  });
  const tracker = createTracker({ ...services, api, clock, session });
  services.location.setFixHandler(tracker.recordFixes);
  return { ...services, api, clock, session, tracker };
}
