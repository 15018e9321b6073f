import type { Response } from "express";
import type { ReactNode } from "react";

import { MessageContent } from "./components/MessageContent";
import { TripPage } from "./components/TripPage";
import type { FollowedTrip } from "./followedTrip";
import type { PageMessage } from "./pageMessages";
import { renderTrip, toReadings } from "./renderTrip";
import type { Dependencies } from "../dependencies";
import { sendDocument } from "../html/sendDocument";

const GOOGLE_HOSTS = "https://*.googleapis.com https://*.gstatic.com https://*.google.com";

/** Allows the page's own files and what the Maps JavaScript API loads. */
function listDirectives(nonceSource: string): string[] {
  return [
    `script-src ${nonceSource} 'strict-dynamic' 'unsafe-eval' https://maps.googleapis.com`,
    `style-src ${nonceSource} https://fonts.googleapis.com`,
    `img-src 'self' data: blob: ${GOOGLE_HOSTS} https://*.googleusercontent.com`,
    `connect-src 'self' data: blob: ${GOOGLE_HOSTS}`,
    "font-src https://fonts.gstatic.com",
    "frame-src https://*.google.com",
    "worker-src blob:",
  ];
}

function sendPage(dependencies: Dependencies, response: Response, title: string, body: ReactNode) {
  const functionUrl = `${dependencies.getFunctionsUrl()}/followerPage`;
  sendDocument(response, { functionUrl, title, body, listDirectives });
}

export function sendTripPage(
  dependencies: Dependencies,
  response: Response,
  trip: FollowedTrip,
  serverTime: number,
): void {
  const { view } = renderTrip(trip);
  const snapshot = { ...toReadings(trip), serverTime, view };
  const body = (
    <TripPage trip={trip} snapshot={snapshot} mapSettings={dependencies.getMapsSettings()} />
  );
  sendPage(dependencies, response, view.title, body);
}

export function sendMessagePage(
  dependencies: Dependencies,
  response: Response,
  message: PageMessage,
): void {
  response.status(message.httpStatus);
  sendPage(dependencies, response, message.title, <MessageContent message={message} />);
}
