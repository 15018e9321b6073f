import express from "express";
import { onRequest } from "firebase-functions/https";

import { getClockRef, getLogRef, readClockOffsetMs } from "./devStore";
import { checkOverdueTrips } from "../../functions/src/alerts/checkOverdueTrips";
import { createFunctions } from "../../functions/src/createFunctions";
import type { Dependencies } from "../../functions/src/dependencies";

function createSimulatorApp(dependencies: Dependencies) {
  const { firestore } = dependencies;
  return (
    express()
      .get("/state", async (_request, response) => {
        const log = await getLogRef(firestore).orderBy("loggedAt").limitToLast(100).get();
        response.json({
          offsetMs: await readClockOffsetMs(firestore),
          log: log.docs.map((entry) => entry.data()),
        });
      })
      .post("/clock", async (request, response) => {
        await getClockRef(firestore).set({ offsetMs: Number(request.query.offsetMs) });
        response.json({});
      })
      // The emulator never fires schedules.
      .post("/overdueCheck", async (_request, response) => {
        await checkOverdueTrips(dependencies);
        response.json({});
      })
  );
}

/** Returns the production functions and `simulator`, which `dev/simulatorClient.ts` calls. */
export function createDevFunctions(dependencies: Dependencies) {
  return {
    ...createFunctions(dependencies),
    simulator: onRequest(createSimulatorApp(dependencies)),
  };
}
