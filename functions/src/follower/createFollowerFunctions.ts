import path from "node:path";

import type { NextFunction, Request, Response } from "express";
import { onRequest } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import { toFollowedTrip } from "./followedTrip";
import { PAGE_MESSAGES } from "./pageMessages";
import { readUpdate } from "./readUpdate";
import { resolveLink } from "./resolveLink";
import { sendMessagePage, sendTripPage } from "./sendPage";
import type { Dependencies } from "../dependencies";
import { createPageApp } from "../html/createPageApp";

const ERROR_REFRESH_SEC = 15;

/** Ignores punctuation that a messaging app took for the end of the link. */
function getToken(request: Request): string {
  return /^\/([\w-]*)/.exec(request.path)?.[1] ?? "";
}

export function createFollowerFunctions(dependencies: Dependencies) {
  const app = createPageApp(path.join(dependencies.assetsDirectory, "follower"));

  app.get(/\/updates$/, async (request, response) => {
    response.json(await readUpdate(dependencies, getToken(request), request.query));
  });

  app.get(/.*/, async (request, response) => {
    const link = await resolveLink(dependencies.firestore, getToken(request));
    if (link.status !== "active") {
      return sendMessagePage(dependencies, response, PAGE_MESSAGES[link.status]);
    }
    const now = await dependencies.getCurrentTime();
    sendTripPage(dependencies, response, toFollowedTrip(link.trip, link.kind, now), now);
  });

  app.use((error: Error, request: Request, response: Response, _next: NextFunction) => {
    // A Firestore error can name the link's document, whose id is the token.
    const stack = String(error.stack).replaceAll(getToken(request) || "<token>", "<token>");
    logger.error("Unhandled error in followerPage", stack);
    response.set("Refresh", String(ERROR_REFRESH_SEC));
    sendMessagePage(dependencies, response, PAGE_MESSAGES.serverError);
  });

  return { followerPage: onRequest(app) };
}
