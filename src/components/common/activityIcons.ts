import type { IconName } from "./Icon";
import type { Activity } from "../../../domain/trip/sailPlan";

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  fishing: "fish",
  sailing: "boat",
  motoring: "speedometer",
  paddling: "body",
  diving: "water",
  other: "compass",
};
