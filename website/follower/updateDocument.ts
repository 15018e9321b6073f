import type { TripState } from "./tripState";
import type { FinalUpdate } from "../../domain/follower/followerUpdate";
import { formatLiveTexts } from "../../domain/follower/liveTexts";
import { formatZonedTime } from "../../domain/format/zonedTime";
import { getElement } from "../getElement";

/** Rewriting equal text would clear the viewer's selection and repeat an announcement. */
function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

export function showLiveTexts(state: TripState, now: number): void {
  for (const [name, text] of Object.entries(formatLiveTexts(state, state.view, now))) {
    document.querySelectorAll(`[data-live="${name}"]`).forEach((element) => setText(element, text));
  }
}

/** `html` was rendered and escaped by the server. */
export function replaceContent(html: string, title: string): void {
  const content = getElement("content");
  const areDetailsOpen = content.querySelector("details[open]") !== null;
  content.innerHTML = html;
  content.querySelector("details")?.toggleAttribute("open", areDetailsOpen);
  if (document.title !== title) setText(getElement("announcement"), title);
  document.title = title;
}

export function showFinalPage({ html, title }: FinalUpdate["finalPage"]): void {
  document.body.innerHTML = html;
  document.title = title;
  document.querySelector("h1")?.focus();
}

export function showConnectionFailure({ serverTime, view }: TripState, now: number): void {
  const cause = navigator.onLine ? "Can’t reach Shoreward" : "You’re offline";
  const updateTime = formatZonedTime(serverTime, view.timeZone, now);
  setText(
    getElement("connection"),
    `${cause}. This is how things stood at ${updateTime}. We’ll keep trying.`,
  );
}

export function clearConnectionFailure(): void {
  setText(getElement("connection"), "");
}
