import type { Bounds } from "../../domain/geo/bounds";
import type { LatLng } from "../../domain/geo/latLng";
import type { Colors } from "../../src/theme/colors";

export type MapScene = {
  route: LatLng[];
  track: LatLng[];
  /** Each element is centred on its position, above the markers before it. */
  markers: { position: LatLng; element: HTMLElement }[];
  bounds: Bounds;
};

export type FollowerMap = {
  /** Replaces the previous scene. */
  drawScene(scene: MapScene): void;
  fitBounds(bounds: Bounds, paddingPx: number): void;
};

type MapOptions = {
  colors: Colors;
  isDark: boolean;
  /** Called if the map stops working after its creation. */
  onFailure(): void;
};

export type CreateMap = (element: HTMLElement, options: MapOptions) => Promise<FollowerMap>;
