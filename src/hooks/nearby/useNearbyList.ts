import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useNearbyCache } from "./useNearbyCache";
import type { LatLng } from "../../../domain/geo/latLng";
import { getGridCell } from "../../../domain/nearby/gridCell";
import { deriveNearbyList } from "../../../domain/nearby/nearbyList";
import type { Category } from "../../../domain/nearby/poi";

export function useNearbyList(category: Category, position: LatLng) {
  const cache = useNearbyCache();
  const cell = getGridCell(position);

  // A tab stays mounted. Enabling the query on focus repeats a failed or expired request.
  const {
    data: cellCache,
    error,
    isFetching,
    refetch,
  } = useQuery({ ...cache.getQueryOptions(category, cell), enabled: useIsFocused() });

  const { data: surroundingCache } = useQuery({
    queryKey: ["nearbySurroundings", category, cell.id],
    queryFn: () => cache.readSurroundingCells(category, cell),
    enabled: !cellCache,
    gcTime: 0,
  });

  const list = useMemo(
    () => deriveNearbyList({ position, cellCache, surroundingCache, isFetching, error }),
    [position, cellCache, surroundingCache, isFetching, error],
  );

  return { list, reloadList: () => void refetch() };
}
