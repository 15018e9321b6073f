import type { Category } from "../../../domain/nearby/poi";
import type { IconName } from "../common/Icon";

type CategoryDetails = { label: string; singular: string; plural: string; icon: IconName };

export const CATEGORY_DETAILS: Record<Category, CategoryDetails> = {
  ports: { label: "Ports", singular: "port or marina", plural: "ports and marinas", icon: "boat" },
  vhf: { label: "VHF", singular: "VHF station", plural: "VHF stations", icon: "radio" },
  lifeboat: {
    label: "Lifeboats",
    singular: "lifeboat station",
    plural: "lifeboat stations",
    icon: "help-buoy",
  },
  diving: { label: "Diving", singular: "dive site", plural: "dive sites", icon: "water" },
};
