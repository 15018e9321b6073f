import type { ErrorCode, ServerError } from "../domain/apiEnvelope";

/** Our server parsed the request and refused it. Sending it again would give the same answer. */
export class RefusalError extends Error {
  readonly code: string;

  constructor({ code, message }: ServerError) {
    super(message);
    this.name = "RefusalError";
    this.code = code;
  }
}

/** A timeout, 408, 429, 5xx or unparsed response. The request may or may not have been applied. */
export class TransientError extends Error {
  constructor(message: string) {
    super(message);
    this.name = "TransientError";
  }
}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof RefusalError && error.code === code;
}
