import { MapPin } from "./MapPin";
import { isOutAndBack, listRoutePositions, type Route } from "../../../domain/trip/sailPlan";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";

type Props = { route: Route };

/** A sail plan's route, drawn quietly so that the track stands out. */
export function PlannedRoute({ route }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;

  return (
    <>
      <MapLine positions={listRoutePositions(route)} color={colors.textMuted} width={2} isDashed />
      {!isOutAndBack(route) && (
        <MapPin position={route.start} accessibilityLabel="Start" icon="boat" diameter={28} />
      )}
      {route.waypoint && (
        <MapPin
          position={route.waypoint}
          accessibilityLabel="Waypoint"
          icon="ellipse"
          diameter={16}
        />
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
