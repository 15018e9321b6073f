import { useAccount } from "./useAccount";
import { getAccountCountry } from "../../../domain/account/accountRules";
import { useServices } from "../../store/ServicesContext";

export function useAccountCountry(): string {
  return getAccountCountry(useAccount(), useServices().platform.getCountry());
}
