import type { CreateMap, FollowerMap, MapScene } from "./mapTypes";
import type { TripState } from "./tripState";
import { calculateBounds } from "../../domain/geo/bounds";
import type { LatLng } from "../../domain/geo/latLng";
import { darkColors, lightColors } from "../../src/theme/colors";
import { getElement } from "../getElement";

const FIT_PADDING_RATIO = 0.2;
const NO_POSITION_TEXT = "The map appears with the first position.";
const FAILURE_TEXT = "The map can’t be shown. Everything you need is written on this page.";

function createMarker(position: LatLng, templateName: string, kind: string) {
  const element = document.importNode(getElement(`marker-${templateName}`), true);
  element.removeAttribute("id");
  element.classList.add(kind);
  return { position, element };
}

function buildScene({ view, fix, track }: TripState): MapScene | null {
  const markers = view.route.map((point) => createMarker(point, point.kind, point.kind));
  if (fix) markers.push(createMarker(fix, "boat", view.boatMarkerKind));
  const bounds = calculateBounds([...markers.map(({ position }) => position), ...track]);
  return bounds && { route: view.route, track, markers, bounds };
}

/** Loads the map, and returns the function that draws a trip on it. */
export function mountMapPanel(createMap: CreateMap): (state: TripState) => void {
  const container = getElement("map");
  const message = getElement("map-message");
  const recentreButton = getElement("recentre");
  const darkScheme = matchMedia("(prefers-color-scheme: dark)");
  let map: FollowerMap | null = null;
  let scene: MapScene | null = null;
  let hasFailed = false;
  let hasUserMovedMap = false;

  function renderPanel(): void {
    message.textContent = hasFailed ? FAILURE_TEXT : NO_POSITION_TEXT;
    container.hidden = hasFailed || !scene;
    message.hidden = !container.hidden;
    if (hasFailed || !scene) return;
    const paddingPx = FIT_PADDING_RATIO * Math.min(container.clientWidth, container.clientHeight);
    if (!hasUserMovedMap) map?.fitBounds(scene.bounds, paddingPx);
    map?.drawScene(scene);
  }

  function handleFailure(): void {
    hasFailed = true;
    renderPanel();
  }

  async function loadMap(): Promise<void> {
    const element = document.createElement("div");
    container.replaceChildren(element);
    const isDark = darkScheme.matches;
    const colors = isDark ? darkColors : lightColors;
    map = await createMap(element, { colors, isDark, onFailure: handleFailure });
    renderPanel();
  }

  function setHasUserMovedMap(value: boolean): void {
    hasUserMovedMap = value;
    recentreButton.hidden = !value;
  }

  for (const eventType of ["pointerdown", "wheel", "keydown"]) {
    container.addEventListener(eventType, () => setHasUserMovedMap(true), {
      capture: true,
      passive: true,
    });
  }
  recentreButton.addEventListener("click", () => {
    setHasUserMovedMap(false);
    renderPanel();
  });
  // A Google map's colour scheme is fixed at its creation.
  darkScheme.addEventListener("change", () => {
    setHasUserMovedMap(false);
    loadMap().catch(handleFailure);
  });
  loadMap().catch(handleFailure);

  return (state) => {
    scene = buildScene(state);
    renderPanel();
  };
}
