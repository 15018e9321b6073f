import { TextInput, View } from "react-native";

/**
 * Host views that expose their props, so that a test can read `position` or call
 * `fireEvent(map, "press", { lat, lon })`, `"dragEnd"` on a marker and `"change"` on a time picker.
 */
export const testComponents = {
  MapView: (props) => <View testID="map" {...props} />,
  MapMarker: (props) => <View testID="map-marker" {...props} />,
  MapLine: (props) => <View testID="map-line" {...props} />,
  TimePicker: (props) => <View {...props} />,
  SheetTextInput: TextInput,
};
