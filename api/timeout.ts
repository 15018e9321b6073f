import { TransientError } from "./errors";
import { SECOND_MS } from "../domain/units";

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with a TransientError if `operation` has not settled within the request timeout. */
export function applyRequestTimeout<T>(operation: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TransientError(`No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
