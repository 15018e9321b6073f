import { CATEGORY_DETAILS } from "./categoryDetails";
import { TransientError } from "../../../api/errors";
import type { NearbyList } from "../../../domain/nearby/nearbyList";
import type { Category } from "../../../domain/nearby/poi";
import { NEARBY_RADIUS_KM } from "../../../domain/nearby/requests";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { SkeletonRows } from "../common/SkeletonRows";

type Props = { category: Category; list: NearbyList; onRetry(): void };

/** Says why the list has no rows. */
export function PoiListPlaceholder({ category, list, onRetry }: Props) {
  const { plural } = CATEGORY_DETAILS[category];

  if (list.status === "loading") return <SkeletonRows rowCount={5} label={`Loading ${plural}`} />;

  if (list.status === "failed") {
    return list.error instanceof TransientError ? (
      <EmptyState
        isCompact
        illustration="offline"
        title="Unavailable offline"
        message={`Can’t reach Shoreward, and this area’s ${plural} aren’t saved yet.`}
        action={{ label: "Try again", onPress: onRetry }}
      />
    ) : (
      <ErrorState
        isCompact
        title={`Couldn’t load ${plural}`}
        error={list.error}
        onRetry={onRetry}
      />
    );
  }

  return list.isCovered ? (
    <EmptyState
      isCompact
      illustration="buoy"
      title={`Nothing within ${NEARBY_RADIUS_KM} km`}
      message={`Our list of ${plural} has none here, but it isn’t complete. Check your chart or almanac.`}
    />
  ) : (
    <EmptyState
      isCompact
      illustration="lighthouse"
      title="We don’t cover this area"
      message="Shoreward lists no places around here, so check your chart or almanac. Sail plans and tracking still work."
    />
  );
}
