import { hashKey, queryOptions } from "@tanstack/react-query";

import { getNearby } from "../../../api/nearby/getNearby";
import {
  CELL_QUERY_RADIUS_KM,
  type GridCell,
  listSurroundingCells,
} from "../../../domain/nearby/gridCell";
import type { Category } from "../../../domain/nearby/poi";
import { isCacheFresh, mergeCaches, type PoiCache } from "../../../domain/nearby/poiCache";
import type { AppServices } from "../../services/appServices";
import type { UserStores } from "../../store/userStores";

export type NearbyCache = ReturnType<typeof createNearbyCache>;

const getQueryKey = (category: Category, cell: GridCell) => ["nearby", category, cell.id];

/** Returns the cache of `getNearby` responses, which holds one per category and grid cell. */
export function createNearbyCache(
  { api, clock }: Pick<AppServices, "api" | "clock">,
  { queryClient, persisters }: Pick<UserStores, "queryClient" | "persisters">,
) {
  function getQueryOptions(category: Category, cell: GridCell) {
    return queryOptions<PoiCache>({
      queryKey: getQueryKey(category, cell),
      queryFn: async () => ({
        ...(await getNearby(api, { category, ...cell.centre, radiusKm: CELL_QUERY_RADIUS_KM })),
        fetchedAt: clock.now(),
      }),
      // React Query would measure a duration with the phone's clock, which can be wrong.
      staleTime: ({ state }) =>
        state.data && isCacheFresh(state.data, clock.now()) ? Infinity : 0,
      persister: persisters.nearby.persisterFn,
    });
  }

  /** Returns the stored response, however old, and otherwise requests it. */
  function loadCell(category: Category, cell: GridCell): Promise<PoiCache> {
    return queryClient.query({ ...getQueryOptions(category, cell), staleTime: "static" });
  }

  /** Requests the cell unless a fresh response is stored. */
  async function refreshCell(category: Category, cell: GridCell): Promise<void> {
    // The persister answers a cell's first query from storage without checking its age.
    await loadCell(category, cell);
    await queryClient.query(getQueryOptions(category, cell));
  }

  /** Returns what is stored for the cells around `cell`, without a request. */
  async function readSurroundingCells(category: Category, cell: GridCell) {
    const caches = await Promise.all(
      listSurroundingCells(cell).map((neighbour) =>
        persisters.nearby.retrieveQuery<PoiCache>(hashKey(getQueryKey(category, neighbour))),
      ),
    );
    return mergeCaches(caches.filter((cache) => cache !== undefined));
  }

  return { getQueryOptions, loadCell, refreshCell, readSurroundingCells };
}
