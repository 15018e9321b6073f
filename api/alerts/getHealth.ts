import axios from "axios";

import { dataEnvelopeSchema, type ErrorCode, errorEnvelopeSchema } from "../../domain/apiEnvelope";
import type { HttpAdapter } from "../client";
import { REQUEST_TIMEOUT_MS } from "../timeout";

const DELAYED_CODE: ErrorCode = "alertsDelayed";

/**
 * Never rejects: no signal, or a response that is not our server's, is `unknown`. It bypasses the
 * API client, which needs a sign-in and discards the body of a 503.
 */
export async function getHealth(
  functionsUrl: string,
  httpAdapter: HttpAdapter,
): Promise<"healthy" | "delayed" | "unknown"> {
  const response = await axios
    .get<unknown>("getHealth", {
      baseURL: functionsUrl,
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => null);

  const errorCode = errorEnvelopeSchema.safeParse(response?.data).data?.error.code;
  if (errorCode === DELAYED_CODE) return "delayed";
  const isHealthy = response?.status === 200 && dataEnvelopeSchema.safeParse(response.data).success;
  return isHealthy ? "healthy" : "unknown";
}
