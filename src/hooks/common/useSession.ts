import { useStore } from "zustand";

import type { SessionState } from "../../session/session";
import { useServices } from "../../store/ServicesContext";

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
