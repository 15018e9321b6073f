import "../styles/base.css";
import "../styles/buttons.css";
import "../styles/components.css";
import "./follower.css";
import "./map.css";

import { fetchUpdate } from "./fetchUpdate";
import { mountMapPanel } from "./mapPanel";
import type { CreateMap } from "./mapTypes";
import { startPolling } from "./startPolling";
import { applyUpdate, type TripState } from "./tripState";
import {
  clearConnectionFailure,
  replaceContent,
  showConnectionFailure,
  showFinalPage,
  showLiveTexts,
} from "./updateDocument";
import type { TripSnapshot } from "../../domain/follower/followerUpdate";
import { SECOND_MS } from "../../domain/units";
import { createServerClock } from "../serverClock";

function followTrip(snapshot: TripSnapshot, createMap: CreateMap): void {
  const polling = new AbortController();
  const clock = createServerClock();
  const drawMap = mountMapPanel(createMap);
  let state: TripState = { ...snapshot, cursor: 0, track: [] };

  async function pollTrip(): Promise<void> {
    const update = await fetchUpdate(state).catch(() => null);
    if (!update) return showConnectionFailure(state, clock.now());
    if ("finalPage" in update) {
      polling.abort();
      clearInterval(textTimer);
      return showFinalPage(update.finalPage);
    }

    state = applyUpdate(state, update);
    clock.setServerTime(update.serverTime);
    clearConnectionFailure();
    if (update.replacement) replaceContent(update.replacement.html, state.view.title);
    showLiveTexts(state, clock.now());
    drawMap(state);
  }

  clock.setServerTime(snapshot.serverTime);
  const textTimer = setInterval(() => showLiveTexts(state, clock.now()), SECOND_MS);
  startPolling(pollTrip, polling.signal);
  drawMap(state);
}

/** Adds the map and live updates to the server's page, unless that page shows no trip. */
export function startFollowerPage(createMap: CreateMap): void {
  const snapshotJson = document.getElementById("trip")?.dataset.snapshot;
  if (snapshotJson) followTrip(JSON.parse(snapshotJson), createMap);
}
