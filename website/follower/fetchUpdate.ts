import type { TripState } from "./tripState";
import { applyRequestTimeout } from "../../api/timeout";
import type { FollowerUpdate } from "../../domain/follower/followerUpdate";

async function fetchBody(url: string): Promise<FollowerUpdate> {
  const response = await fetch(url);
  const body = await response.json();
  // A captive portal can answer 200 with JSON of its own.
  if (!response.ok || typeof body.serverTime !== "number") {
    throw new Error(`The poll returned status ${response.status} without an update`);
  }
  return body;
}

/** Returns what has changed since `state`. Rejects unless our own server answered in time. */
export function fetchUpdate({ cursor, view }: TripState): Promise<FollowerUpdate> {
  const pagePath = location.pathname.replace(/\/$/, "");
  return applyRequestTimeout(
    fetchBody(`${pagePath}/updates?cursor=${cursor}&revision=${view.revision}`),
  );
}
