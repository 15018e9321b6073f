import { fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";

import { MapView } from "./MapView";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "GoogleMapView" }));

const BOUNDS = { centre: { lat: 50.8, lon: -1.2 }, latSpanDeg: 0.1, lonSpanDeg: 0.1 };

function Layer({ onMount }: { onMount(): void }) {
  useEffect(() => onMount(), [onMount]);
  return null;
}

it("remounts its children when the native map is created again", () => {
  const handleMount = jest.fn();
  render(
    <MapView accessibilityLabel="Map" bounds={BOUNDS} insets={{ top: 0, bottom: 0 }}>
      <Layer onMount={handleMount} />
    </MapView>,
  );
  const map = screen.getByLabelText("Map");
  fireEvent(map, "layout");
  fireEvent(map, "mapReady");
  expect(handleMount).toHaveBeenCalledTimes(1);

  fireEvent(map, "mapReady");

  expect(handleMount).toHaveBeenCalledTimes(2);
});
