import { usePlanDraft } from "./usePlanDraft";
import { useRouteCamera } from "./useRouteCamera";
import type { LatLng } from "../../../domain/geo/latLng";
import {
  applyNameSuggestion,
  type DraftRoute,
  enterPoint,
  isNewPosition,
  listDraftPoints,
  movePoint,
  type PointRole,
} from "../../../domain/plan/draftRoute";
import type { RoutePoint } from "../../../domain/trip/sailPlan";
import { useServices } from "../../store/ServicesContext";
import { useUserStores } from "../../store/UserStoresContext";
import { useNearbyLookup } from "../nearby/useNearbyLookup";

/** Edits the draft's route. The camera follows only the points that are not set on the map itself. */
export function useRouteEditor() {
  const { haptics } = useServices();
  const { planDraft } = useUserStores();
  const { draft, updateDraft } = usePlanDraft();
  const { findNearestPortName } = useNearbyLookup();
  const camera = useRouteCamera(listDraftPoints(draft.route));
  // The route can change while a position or a port name is awaited.
  const getRoute = () => planDraft.getState().draft.route;

  async function suggestName(role: PointRole, position: LatLng): Promise<void> {
    const name = await findNearestPortName(position);
    const route = applyNameSuggestion(getRoute(), role, { ...position, name });
    planDraft.setState((state) => ({ draft: { ...state.draft, route } }));
  }

  function saveRoute(route: DraftRoute, changedRole: PointRole): void {
    const point = route[changedRole];
    if (point?.name === null && isNewPosition(getRoute(), changedRole, point))
      void suggestName(changedRole, point);
    updateDraft({ route });
  }

  return {
    route: draft.route,
    camera,
    setPointOnMap(role: PointRole, position: LatLng): void {
      haptics.playFeedback("selection");
      camera.releaseCamera();
      saveRoute(movePoint(getRoute(), role, position), role);
    },
    setStartPosition(position: LatLng): void {
      saveRoute(movePoint(getRoute(), "start", position), "start");
      camera.fitCamera(listDraftPoints(getRoute()));
    },
    setPointFromForm(role: PointRole, point: RoutePoint): void {
      saveRoute(enterPoint(getRoute(), role, point), role);
      camera.fitCamera(listDraftPoints(getRoute()));
    },
    removeWaypoint(): void {
      updateDraft({ route: { ...getRoute(), waypoint: null } });
    },
    setOutAndBack(isOutAndBack: boolean): void {
      updateDraft({ route: { ...getRoute(), isOutAndBack } });
    },
  };
}
