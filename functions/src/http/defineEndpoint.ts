import { type HttpsFunction, onRequest } from "firebase-functions/https";
import type * as z from "zod";

import type { Dependencies } from "../dependencies";
import { authenticateRequest, type Caller } from "./authenticateRequest";
import { HttpError } from "./httpError";
import { parseInput } from "./parseInput";
import { sendData, sendError } from "./sendEnvelope";

/** `userId` comes from the verified token, and `now` is the server's time at the request's arrival. */
export type RequestContext = Dependencies & Caller & { now: number };

/** Returns an HTTPS function that authenticates, validates, calls `handler` and writes the envelope. */
export function defineEndpoint<Input>(
  dependencies: Dependencies,
  method: "GET" | "POST",
  schema: z.ZodType<Input>,
  handler: (context: RequestContext, input: Input) => Promise<object> | object,
): HttpsFunction {
  return onRequest(async (request, response) => {
    const now = await dependencies.getCurrentTime();
    try {
      if (request.method !== method) {
        throw new HttpError(
          "methodNotAllowed",
          `The method is ${request.method}; expected ${method}`,
        );
      }
      const caller = await authenticateRequest(dependencies.auth, request);
      const input = parseInput(request, schema);
      sendData(response, now, await handler({ ...dependencies, ...caller, now }, input));
    } catch (error) {
      sendError(response, now, error);
    }
  });
}
