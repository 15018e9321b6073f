import type { ErrorCode } from "../../../domain/apiEnvelope";

/** An error that `defineEndpoint` returns to the caller. `message` must hold no token or position. */
export class HttpError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = "HttpError";
    this.code = code;
  }
}
