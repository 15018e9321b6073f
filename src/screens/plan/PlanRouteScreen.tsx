import { useState } from "react";
import { useWindowDimensions } from "react-native";

import type { LatLng } from "../../../domain/geo/latLng";
import { getNextPointRole, getPointLabel, type PointRole } from "../../../domain/plan/draftRoute";
import { Button } from "../../components/common/Button";
import { IconButton } from "../../components/common/IconButton";
import { MapScreen } from "../../components/map/MapScreen";
import { LocationPromptSheet } from "../../components/plan/LocationPromptSheet";
import { RouteHint } from "../../components/plan/RouteHint";
import { RouteLayers } from "../../components/plan/RouteLayers";
import { RoutePanel } from "../../components/plan/RoutePanel";
import { RoutePointSheet } from "../../components/plan/RoutePointSheet";
import { StepFooter } from "../../components/plan/StepFooter";
import { useCurrentPosition } from "../../hooks/plan/useCurrentPosition";
import { useRouteEditor } from "../../hooks/plan/useRouteEditor";
import type { ScreenProps } from "../../navigation/types";

const COLLAPSED_SHEET_HEIGHT = 64;
const FULL_SHEET_HEIGHT = 312;
/** On a short screen the sheet scrolls, so that the map stays large enough to tap. */
const MAX_SHEET_FRACTION = 0.37;

export function PlanRouteScreen({ navigation }: ScreenProps<"PlanRoute">) {
  const { height } = useWindowDimensions();
  const { route, camera, ...editor } = useRouteEditor();
  const { prompt, isLocating, requestPosition } = useCurrentPosition();
  const [editedRole, setEditedRole] = useState<PointRole | null>(null);

  function handleMapPress(position: LatLng) {
    const role = getNextPointRole(route);
    if (role) editor.setPointOnMap(role, position);
  }

  return (
    <>
      <MapScreen
        map={{
          accessibilityLabel: "Route map",
          bounds: camera.bounds,
          isCameraFree: camera.isCameraFree,
          onGesture: camera.releaseCamera,
          onPress: handleMapPress,
        }}
        layers={<RouteLayers route={route} onMove={editor.setPointOnMap} />}
        controls={
          <>
            <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
            <RouteHint route={route} />
            <IconButton
              icon="locate"
              color="primary"
              label="Centre the map on my position"
              isDisabled={isLocating}
              onPress={() => requestPosition((position) => camera.fitCamera([position]))}
            />
          </>
        }
        snapPoints={[
          COLLAPSED_SHEET_HEIGHT,
          Math.min(FULL_SHEET_HEIGHT, height * MAX_SHEET_FRACTION),
        ]}
        footer={
          <StepFooter isDisabled={!route.destination}>
            {!route.start && (
              <Button
                icon="locate"
                label="Use my position"
                isLoading={isLocating}
                onPress={() => requestPosition(editor.setStartPosition)}
              />
            )}
          </StepFooter>
        }
      >
        <RoutePanel
          route={route}
          onEditPoint={setEditedRole}
          onRemoveWaypoint={editor.removeWaypoint}
          onOutAndBackChange={editor.setOutAndBack}
        />
      </MapScreen>
      {editedRole && (
        <RoutePointSheet
          title={getPointLabel(route, editedRole)}
          point={route[editedRole]}
          isNameTyped={route[editedRole]?.isNameTyped}
          onSave={(point) => {
            editor.setPointFromForm(editedRole, point);
            setEditedRole(null);
          }}
          onClose={() => setEditedRole(null)}
        />
      )}
      {prompt && <LocationPromptSheet prompt={prompt} />}
    </>
  );
}
