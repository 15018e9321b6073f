import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../trip/useGuardedAction";

export function useOpenLink(): (url: string) => void {
  const { linking } = useServices();
  const runAction = useGuardedAction();
  return (url) => void runAction("Couldn’t open your browser", () => linking.openUrl(url));
}
