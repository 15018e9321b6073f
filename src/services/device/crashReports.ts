import { captureException, init } from "@sentry/react-native";
import Constants from "expo-constants";

import type { CrashReportService } from "../types";
import { scrubEvent } from "./scrubEvent";

/** Starts Sentry. Without a `dsn` it sends nothing. */
export function startCrashReports(dsn: string | undefined): CrashReportService {
  init({
    dsn,
    release: `shoreward@${Constants.expoConfig?.version}`,
    // The native SDK would cache events while offline, and its events and breadcrumbs bypass beforeSend.
    enableNative: false,
    beforeSend: scrubEvent,
  });
  return { captureError: (error) => void captureException(error) };
}
