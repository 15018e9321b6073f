import { AxiosError } from "axios";
import * as z from "zod";

import { createApiClient } from "./client";
import { RefusalError, TransientError } from "./errors";

const serverTime = Date.parse("2027-06-12T10:00:00Z");
const SUCCESS = { status: 200, data: { serverTime, data: { count: 1 } } };
const buildFailure = (status, code) => ({
  status,
  data: { serverTime, error: { code, message: code } },
});

function createClient(responses, options = {}) {
  const authorizationHeaders = [];
  const api = createApiClient({
    functionsUrl: "https://functions.test",
    getIdToken: async (forceRefresh) => (forceRefresh ? "refreshed" : "cached"),
    async httpAdapter(config) {
      authorizationHeaders.push(config.headers.Authorization);
      const response = responses.shift();
      if (response instanceof Error) throw response;
      return { ...response, config };
    },
    ...options,
  });
  return {
    authorizationHeaders,
    sendRequest: () => api.post("countTrips", {}, z.object({ count: z.int() })),
  };
}

it("returns the parsed data of a successful response", async () => {
  await expect(createClient([SUCCESS]).sendRequest()).resolves.toEqual({ count: 1 });
});

it.each([
  ["a captive portal's page", { status: 200, data: "<html>Marina Wi-Fi</html>" }],
  ["a proxy's 403", { status: 403, data: "Forbidden" }],
  ["data that fails the schema", { status: 200, data: { serverTime, data: {} } }],
  ["a timeout", new AxiosError("timeout of 15000ms exceeded")],
  ["a 408", buildFailure(408, "timeout")],
  ["a 429", buildFailure(429, "tooManyRequests")],
  ["our server's 500", buildFailure(500, "internal")],
])("treats %s as transient", async (_description, response) => {
  await expect(createClient([response]).sendRequest()).rejects.toBeInstanceOf(TransientError);
});

it("treats our server's 409 as a refusal with its code", async () => {
  const { sendRequest } = createClient([buildFailure(409, "tripAlreadyActive")]);

  await expect(sendRequest()).rejects.toMatchObject({
    name: "RefusalError",
    code: "tripAlreadyActive",
  });
});

it("resends once with a refreshed token after a 401", async () => {
  const { sendRequest, authorizationHeaders } = createClient([
    buildFailure(401, "unauthenticated"),
    SUCCESS,
  ]);

  await sendRequest();

  expect(authorizationHeaders).toEqual(["Bearer cached", "Bearer refreshed"]);
});

it("treats a second 401 as a refusal", async () => {
  const failure = buildFailure(401, "unauthenticated");

  await expect(createClient([failure, failure, SUCCESS]).sendRequest()).rejects.toBeInstanceOf(
    RefusalError,
  );
});

it("reports the server's time", async () => {
  const onServerTime = jest.fn();

  await createClient([SUCCESS], { startClockSample: () => onServerTime }).sendRequest();

  expect(onServerTime).toHaveBeenCalledWith(serverTime);
});
