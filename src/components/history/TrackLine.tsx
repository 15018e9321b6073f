import { memo } from "react";

import type { LatLng } from "../../../domain/geo/latLng";
import { useServices } from "../../store/ServicesContext";
import { useTheme } from "../../theme/useTheme";

type Props = { positions: readonly LatLng[]; isFaded?: boolean };

export const TrackLine = memo(function TrackLine({ positions, isFaded }: Props) {
  const { colors } = useTheme();
  const { MapLine } = useServices().components;
  if (positions.length < 2) return null;
  return (
    <MapLine
      positions={positions}
      color={isFaded ? `${colors.primary}4D` : colors.primary}
      width={4}
    />
  );
});
