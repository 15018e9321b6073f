import { StyleSheet, View } from "react-native";

import { RoutePointRow } from "./RoutePointRow";
import { formatMeasurement } from "../../../domain/format/words";
import {
  calculateRouteNm,
  type DraftRoute,
  listPointRoles,
  type PointRole,
  resolveRoute,
} from "../../../domain/plan/draftRoute";
import { spacing } from "../../theme/metrics";
import { typography } from "../../theme/typography";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { SegmentedControl } from "../common/SegmentedControl";
import { MapSheetContent } from "../map/MapSheetContent";

type Props = {
  route: DraftRoute;
  onEditPoint(role: PointRole): void;
  onRemoveWaypoint(): void;
  onOutAndBackChange(isOutAndBack: boolean): void;
};

const ROUTE_TYPE_OPTIONS = [
  { value: false, label: "One way" },
  { value: true, label: "Out and back" },
];

export function RoutePanel({ route, onEditPoint, onRemoveWaypoint, onOutAndBackChange }: Props) {
  const resolvedRoute = resolveRoute(route);
  const removeWaypointButton = route.waypoint && (
    <View style={styles.removeButton}>
      <IconButton
        variant="plain"
        color="textMuted"
        icon="close"
        label="Remove waypoint"
        onPress={onRemoveWaypoint}
      />
    </View>
  );

  return (
    <MapSheetContent>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          Where are you going?
        </AppText>
        {resolvedRoute && (
          <AppText aria-live="polite" variant="heading" color="primary" isNumeric>
            {formatMeasurement(calculateRouteNm(resolvedRoute))}
            <AppText variant="caption" color="textMuted">
              {" nm"}
            </AppText>
          </AppText>
        )}
      </View>
      <View style={styles.controls}>
        <SegmentedControl
          label="Type of route"
          options={ROUTE_TYPE_OPTIONS}
          value={route.isOutAndBack}
          onChange={onOutAndBackChange}
        />
        <View>
          {listPointRoles(route).map((role) => (
            <RoutePointRow
              key={role}
              route={route}
              pointRole={role}
              trailing={role === "waypoint" && removeWaypointButton}
              onPress={() => onEditPoint(role)}
            />
          ))}
          {route.isOutAndBack && (
            <ListRow
              icon="repeat"
              title={`Back to ${route.start?.name ?? "the start"}`}
              subtitle="The distance counts both ways"
            />
          )}
        </View>
      </View>
    </MapSheetContent>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: typography.heading.lineHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  title: { flex: 1 },
  controls: { gap: spacing.xs },
  removeButton: { marginRight: -spacing.md },
});
