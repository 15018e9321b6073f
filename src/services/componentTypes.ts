import type { ComponentType, ReactNode, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { Bounds } from "../../domain/geo/bounds";
import type { LatLng } from "../../domain/geo/latLng";

export type MapViewProps = {
  /** The camera fits these bounds whenever this object or `insets` changes, so memoise it. */
  bounds: Bounds;
  /** The heights that controls and the sheet cover; the camera fits between them. */
  insets: { top: number; bottom: number };
  accessibilityLabel: string;
  onPress?(position: LatLng): void;
  /** While true, the camera stays where the user put it. */
  isCameraFree?: boolean;
  /** Called when the user pans or zooms. */
  onGesture?(): void;
  /** MapMarker and MapLine elements, directly or inside other components. */
  children?: ReactNode;
};

export type MapMarkerProps = {
  position: LatLng;
  accessibilityLabel: string;
  /** The side of the square, centred on `position`, in which `children` is centred. */
  size: number;
  zIndex?: number;
  onPress?(): void;
  /** Makes the marker draggable. */
  onDragEnd?(position: LatLng): void;
  /** A phone draws it to a bitmap once per theme: change the marker's `key` to change its look. */
  children: ReactNode;
};

export type MapLineProps = {
  positions: readonly LatLng[];
  color: string;
  width: number;
  isDashed?: boolean;
};

export type TimePickerProps = {
  /** An instant. `onChange` receives the chosen time on the same day. */
  value: number;
  accessibilityLabel: string;
  onChange(value: number): void;
};

/** Components with native code, which an entry point supplies like any other service. */
export type ServiceComponents = {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapLine: ComponentType<MapLineProps>;
  /** A compact control that shows the time and opens the system's picker. */
  TimePicker: ComponentType<TimePickerProps>;
  /** A TextInput that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
};
