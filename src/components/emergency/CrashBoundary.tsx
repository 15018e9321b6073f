import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashFallback } from "./CrashFallback";
import { useServices } from "../../store/ServicesContext";

type Props = { children: ReactNode };

/** Keeps the distress call script and End trip reachable after a render error. */
export function CrashBoundary({ children }: Props) {
  const { crashReports } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={(error) => crashReports.captureError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
