import type { Request } from "firebase-functions/https";
import type * as z from "zod";

import { HttpError } from "./httpError";
import { LIMITS } from "../../../domain/limits";

/** Names the parameter and its limit. It repeats a length but no value, which could be a position. */
function describeIssue(issue: z.core.$ZodIssue): string {
  const path = issue.path.join(".") || "request";
  if (issue.code === "too_big" && (Array.isArray(issue.input) || typeof issue.input === "string")) {
    return `${path}.length is ${issue.input.length}; the maximum is ${issue.maximum}`;
  }
  return `${path}: ${issue.message}`;
}

/** Returns the query of a GET, or the JSON body of a POST, validated by `schema`. */
export function parseInput<Input>(request: Request, schema: z.ZodType<Input>): Input {
  const bodyBytes = request.rawBody?.length ?? 0;
  if (bodyBytes > LIMITS.requestBodyBytes) {
    throw new HttpError(
      "bodyTooLarge",
      `The body is ${bodyBytes} bytes; the maximum is ${LIMITS.requestBodyBytes}`,
    );
  }

  const result = schema.safeParse(request.method === "GET" ? request.query : request.body, {
    reportInput: true,
  });
  if (!result.success) {
    throw new HttpError(
      "invalidRequest",
      result.error.issues.slice(0, 5).map(describeIssue).join(". "),
    );
  }
  return result.data;
}
