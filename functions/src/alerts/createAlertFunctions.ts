import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";

import type { Dependencies } from "../dependencies";
import { checkOverdueTrips } from "./checkOverdueTrips";
import { assertAlertsOnTime } from "./health";
import { LEASE_DURATION_SEC } from "./leaseDueTexts";
import { sendData, sendError } from "../http/sendEnvelope";

export function createAlertFunctions(dependencies: Dependencies) {
  return {
    checkOverdueTrips: onSchedule(
      {
        schedule: "* * * * *",
        timeoutSeconds: LEASE_DURATION_SEC,
        memory: "512MiB",
        secrets: dependencies.smsGatewaySecretNames,
      },
      () => checkOverdueTrips(dependencies),
    ),
    // Needs no sign-in, so that an uptime monitor can call it.
    getHealth: onRequest(async (_request, response) => {
      const now = await dependencies.getCurrentTime();
      try {
        await assertAlertsOnTime(dependencies.firestore, now);
        sendData(response, now, { status: "healthy" });
      } catch (error) {
        sendError(response, now, error);
      }
    }),
  };
}
