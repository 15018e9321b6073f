import type { Response } from "express";
import * as logger from "firebase-functions/logger";

import { HttpError } from "./httpError";
import { ERROR_STATUSES } from "../../../domain/apiEnvelope";

export function sendData(response: Response, serverTime: number, data: object): void {
  response.set("Cache-Control", "no-store").json({ serverTime, data });
}

export function sendError(response: Response, serverTime: number, error: unknown): void {
  if (!(error instanceof HttpError)) logger.error("Unhandled error in an endpoint", error);
  const { code, message } =
    error instanceof HttpError ? error : new HttpError("internal", "Internal server error");
  response
    .set("Cache-Control", "no-store")
    .status(ERROR_STATUSES[code])
    .json({ serverTime, error: { code, message } });
}
