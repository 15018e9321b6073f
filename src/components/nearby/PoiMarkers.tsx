import type { Poi } from "../../../domain/nearby/poi";
import type { IconName } from "../common/Icon";
import { MapPin } from "../map/MapPin";

type Props = {
  /** Nearest first. */
  pois: Poi[];
  icon: IconName;
  selectedId: string | undefined;
  onSelect(poi: Poi): void;
};

/** A phone draws each marker to its own bitmap. The list has every POI. */
const MAX_MARKER_COUNT = 60;

export function PoiMarkers({ pois, icon, selectedId, onSelect }: Props) {
  return pois.slice(0, MAX_MARKER_COUNT).map((poi) => {
    const isSelected = poi.id === selectedId;
    return (
      <MapPin
        key={poi.id}
        position={poi}
        accessibilityLabel={poi.name}
        icon={icon}
        color={isSelected ? "primary" : "text"}
        diameter={isSelected ? 40 : 28}
        zIndex={isSelected ? 1 : 0}
        onPress={() => onSelect(poi)}
      />
    );
  });
}
