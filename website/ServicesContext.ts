import { createContext, use } from "react";

import type { ServerClock } from "./serverClock";
import type { AuthService } from "../api/auth/authService";
import type { ApiClient } from "../api/client";

type Services = { auth: AuthService; api: ApiClient; clock: ServerClock; functionsUrl: string };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
