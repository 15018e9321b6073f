import { POINT_ICONS } from "./pointIcons";
import type { LatLng } from "../../../domain/geo/latLng";
import {
  type DraftRoute,
  getPointLabel,
  listDraftPoints,
  listPointRoles,
  type PointRole,
} from "../../../domain/plan/draftRoute";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";
import { MapPin } from "../map/MapPin";

type Props = { route: DraftRoute; onMove(role: PointRole, position: LatLng): void };

export function RouteLayers({ route, onMove }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;
  const points = listDraftPoints(route);

  return (
    <>
      {points.length > 1 && (
        <MapLine positions={points} color={colors.primary} width={3} isDashed />
      )}
      {listPointRoles(route).map((role) => {
        const point = route[role];
        return (
          point && (
            <MapPin
              key={role}
              position={point}
              accessibilityLabel={`${getPointLabel(route, role)} marker`}
              icon={POINT_ICONS[role]}
              color={role === "waypoint" ? "primary" : "text"}
              onDragEnd={(position) => onMove(role, position)}
            />
          )
        );
      })}
    </>
  );
}
