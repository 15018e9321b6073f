import { MapPin } from "./MapPin";
import { isOutAndBack, listRoutePositions, type Route } from "../../../domain/trip/sailPlan";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";

type Props = { route: Route };

const WAYPOINT_PIN = { accessibilityLabel: "Waypoint", icon: "ellipse", diameter: 16 } as const;
const TURNING_POINT_PIN = {
  accessibilityLabel: "Turning point",
  icon: "repeat",
  diameter: 28,
} as const;

/** A sail plan's route, drawn quietly so that the track stands out. */
export function PlannedRoute({ route }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;

  const positions = listRoutePositions(route);
  const isReturning = isOutAndBack(route);
  // A return leg would fill the gaps between the outward leg's dashes.
  const linePositions = isReturning ? positions.slice(0, -1) : positions;

  return (
    <>
      <MapLine positions={linePositions} color={colors.textMuted} width={2} isDashed />
      {!isReturning && (
        <MapPin position={route.start} accessibilityLabel="Start" icon="boat" diameter={28} />
      )}
      {route.waypoint && (
        <MapPin position={route.waypoint} {...(isReturning ? TURNING_POINT_PIN : WAYPOINT_PIN)} />
      )}
      <MapPin
        position={route.destination}
        accessibilityLabel="Destination"
        icon="flag"
        diameter={28}
      />
    </>
  );
}
