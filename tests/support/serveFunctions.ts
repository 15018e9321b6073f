import { once } from "node:events";

import express from "express";

import { HOST } from "../../dev/config";

/** Parses bodies as the Cloud Functions runtime does, and routes `/<name>` to each HTTPS function. */
function createFunctionsRouter(functions) {
  const bodyOptions = {
    limit: "32mb",
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  };
  const router = express.Router().use(express.json(bodyOptions), express.text(bodyOptions));
  for (const [name, handler] of Object.entries(functions)) router.use(`/${name}`, handler);
  return router;
}

/** Serves `functions` from this process on a free loopback port. */
export async function serveFunctions(functions) {
  const server = express().use(createFunctionsRouter(functions)).listen(0, HOST);
  await once(server, "listening");
  return {
    functionsUrl: `http://${HOST}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
