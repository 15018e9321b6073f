import { type AxiosRequestConfig, type AxiosResponse, create } from "axios";
import type * as z from "zod";

import { isRefusal, RefusalError, TransientError } from "./errors";
import { REQUEST_TIMEOUT_MS } from "./timeout";
import { dataEnvelopeSchema, errorEnvelopeSchema } from "../domain/apiEnvelope";

export type HttpAdapter = AxiosRequestConfig["adapter"];

type ApiClientOptions = {
  functionsUrl: string;
  httpAdapter: HttpAdapter;
  getIdToken(forceRefresh: boolean): Promise<string>;
  /** Called as a request leaves; the returned function receives the response's `serverTime`. */
  startClockSample?(): (serverTime: number) => void;
};

export type RequestOptions = { timeoutMs?: number; signal?: AbortSignal };

/** Both methods reject with a RefusalError or a TransientError. */
export type ApiClient = {
  get<T>(
    functionName: string,
    query: object,
    schema: z.ZodType<T>,
    options?: RequestOptions,
  ): Promise<T>;
  post<T>(
    functionName: string,
    body: object,
    schema: z.ZodType<T>,
    options?: RequestOptions,
  ): Promise<T>;
};

function isRetryableStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}

/** Accepts only our server's envelope, so that a captive portal's page is never an acknowledgement. */
function parseResponse<T>(
  response: AxiosResponse,
  schema: z.ZodType<T>,
  onServerTime?: (serverTime: number) => void,
): T {
  const description = `${response.config.url} returned status ${response.status}`;
  if (isRetryableStatus(response.status)) throw new TransientError(description);

  const envelopeSchema = response.status === 200 ? dataEnvelopeSchema : errorEnvelopeSchema;
  const envelope = envelopeSchema.safeParse(response.data).data;
  if (!envelope) throw new TransientError(`${description} without a response envelope`);

  onServerTime?.(envelope.serverTime);
  if ("error" in envelope) throw new RefusalError(envelope.error);

  const result = schema.safeParse(envelope.data);
  if (!result.success) throw new TransientError(`${description} with data that fails its schema`);
  return result.data;
}

export function createApiClient({
  functionsUrl,
  httpAdapter,
  getIdToken,
  startClockSample,
}: ApiClientOptions): ApiClient {
  const http = create({ baseURL: functionsUrl, adapter: httpAdapter, validateStatus: null });

  // An AxiosError holds the request's token and coordinates, so only its message is passed on.
  http.interceptors.response.use(null, (error: Error) =>
    Promise.reject(new TransientError(error.message)),
  );

  async function sendOnce<T>(
    config: AxiosRequestConfig,
    schema: z.ZodType<T>,
    idToken: string,
  ): Promise<T> {
    const onServerTime = startClockSample?.();
    const response = await http.request({
      ...config,
      headers: { Authorization: `Bearer ${idToken}` },
    });
    return parseResponse(response, schema, onServerTime);
  }

  async function sendRequest<T>(
    request: AxiosRequestConfig,
    schema: z.ZodType<T>,
    options: RequestOptions = {},
  ): Promise<T> {
    const config = {
      ...request,
      timeout: options.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: options.signal,
    };
    try {
      return await sendOnce(config, schema, await getIdToken(false));
    } catch (error) {
      if (!isRefusal(error, "unauthenticated")) throw error;
      return sendOnce(config, schema, await getIdToken(true));
    }
  }

  return {
    get: (url, params, schema, options) =>
      sendRequest({ method: "GET", url, params }, schema, options),
    post: (url, data, schema, options) =>
      sendRequest({ method: "POST", url, data }, schema, options),
  };
}
