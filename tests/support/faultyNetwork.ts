import { AxiosError } from "axios";

/**
 * Returns an axios adapter for `server` that logs requests and injects faults. A fault is a function
 * that receives `forwardRequest`, which passes the request to the server, and returns the response.
 */
export function createFaultyNetwork(server) {
  const requests = [];
  const queuedFaults = [];

  async function httpAdapter(config) {
    const request = { name: config.url, body: config.params ?? JSON.parse(config.data) };
    requests.push(request);
    const forwardRequest = () => server.handleRequest(request.name, request.body);
    const index = queuedFaults.findIndex(({ name }) => name === null || name === request.name);
    const [{ fault }] = index === -1 ? [{ fault: forwardRequest }] : queuedFaults.splice(index, 1);
    return { ...(await fault(forwardRequest, config.signal)), config, headers: {} };
  }

  /** Applies `fault` to the next request to the endpoint `name`, or to any endpoint if null. */
  function failOnce(name, fault) {
    queuedFaults.push({ name, fault });
  }

  /** Holds the next request to `name` until it is aborted or the returned function is called. */
  function holdOnce(name) {
    let releaseRequest;
    failOnce(
      name,
      (forwardRequest, signal) =>
        new Promise((resolve, reject) => {
          releaseRequest = () => resolve(forwardRequest());
          signal.addEventListener("abort", () => reject(new AxiosError("canceled")));
        }),
    );
    return () => releaseRequest?.();
  }

  return {
    httpAdapter,
    requests,
    failOnce,
    holdOnce,
    refuseOnce: (name, code) => failOnce(name, () => server.buildRefusal(code)),
    clearFaults: () => queuedFaults.splice(0),
    listBodies: (name) => requests.filter((each) => each.name === name).map(({ body }) => body),
  };
}

function dropRequest() {
  throw new AxiosError("timeout of 15000ms exceeded", AxiosError.ECONNABORTED);
}

export const FAULTS = {
  dropRequest,
  loseResponse(forwardRequest) {
    forwardRequest();
    dropRequest();
  },
  returnServerError: () => ({ status: 503, data: "Service Unavailable" }),
  returnCaptivePortal: () => ({ status: 200, data: "<html>Welcome to the marina</html>" }),
};
