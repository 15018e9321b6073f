import { useGuardedAction } from "./useGuardedAction";
import { useServices } from "../../store/ServicesContext";

export function useOpenLink(): (url: string) => void {
  const { linking } = useServices();
  const runAction = useGuardedAction();
  return (url) => void runAction("Couldn’t open your browser", () => linking.openUrl(url));
}
