import type { LatLng } from "../../../domain/geo/latLng";
import { MapPin } from "../map/MapPin";

type Props = { line: readonly LatLng[] };

export function TripEndpoints({ line }: Props) {
  const start = line[0];
  const end = line.at(-1);
  if (!start || !end || start === end) return null;

  return (
    <>
      <MapPin position={start} accessibilityLabel="Start" icon="boat" diameter={28} />
      <MapPin position={end} accessibilityLabel="Finish" icon="flag" diameter={28} zIndex={1} />
    </>
  );
}
