import type { PointRole } from "../../../domain/plan/draftRoute";
import type { IconName } from "../common/Icon";

export const POINT_ICONS: Record<PointRole, IconName> = {
  start: "boat",
  waypoint: "ellipse",
  destination: "flag",
};
