import type { ReactNode } from "react";

import { POINT_ICONS } from "./pointIcons";
import { formatDegreesMinutes } from "../../../domain/geo/formatPosition";
import {
  type DraftRoute,
  getNextPointRole,
  getPointLabel,
  type PointRole,
} from "../../../domain/plan/draftRoute";
import { ListRow } from "../common/ListRow";

type Props = { route: DraftRoute; pointRole: PointRole; trailing?: ReactNode; onPress(): void };

function getPlaceholder(route: DraftRoute, role: PointRole): string {
  if (role === "waypoint") return "Optional";
  return role === getNextPointRole(route) ? "Tap the map, or enter a position" : "Not set yet";
}

export function RoutePointRow({ route, pointRole, trailing, onPress }: Props) {
  const point = route[pointRole];
  const label = getPointLabel(route, pointRole);

  return (
    <ListRow
      icon={POINT_ICONS[pointRole]}
      title={point?.name ? `${label} · ${point.name}` : label}
      subtitle={point ? formatDegreesMinutes(point) : getPlaceholder(route, pointRole)}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
