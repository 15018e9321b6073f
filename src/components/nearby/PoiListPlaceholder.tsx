import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { CATEGORY_DETAILS } from "./categoryDetails";
import { describeError } from "../../../api/describeError";
import { TransientError } from "../../../api/errors";
import type { NearbyList } from "../../../domain/nearby/nearbyList";
import type { Category } from "../../../domain/nearby/poi";
import { NEARBY_RADIUS_KM } from "../../../domain/nearby/requests";
import { useIsShortWindow } from "../../hooks/common/useIsShortWindow";
import { spacing } from "../../theme/metrics";
import { EmptyState } from "../common/EmptyState";
import { Notice } from "../common/Notice";
import { SkeletonRows } from "../common/SkeletonRows";

type Props = { category: Category; list: NearbyList; onRetry(): void };

type Content = Pick<ComponentProps<typeof EmptyState>, "illustration" | "title" | "message">;

function describeFailure(error: Error, plural: string): Content {
  if (error instanceof TransientError) {
    return {
      illustration: "offline",
      title: "Unavailable offline",
      message: `Can’t reach Shoreward, and this area’s ${plural} aren’t saved yet.`,
    };
  }
  return { illustration: "buoy", title: `Couldn’t load ${plural}`, message: describeError(error) };
}

function describeEmptyList(isCovered: boolean, plural: string): Content {
  if (isCovered) {
    return {
      illustration: "buoy",
      title: `Nothing within ${NEARBY_RADIUS_KM} km`,
      message: `Our list of ${plural} isn’t complete, so check your chart or almanac too.`,
    };
  }
  return {
    illustration: "lighthouse",
    title: "We don’t cover this area",
    message: "Check your chart or almanac for places nearby. Sail plans and tracking still work.",
  };
}

/** Says why the list has no rows. */
export function PoiListPlaceholder({ category, list, onRetry }: Props) {
  const isShortWindow = useIsShortWindow();
  const { plural } = CATEGORY_DETAILS[category];
  if (list.status === "loading") return <SkeletonRows rowCount={5} label={`Loading ${plural}`} />;

  const hasFailed = list.status === "failed";
  const content = hasFailed
    ? describeFailure(list.error, plural)
    : describeEmptyList(list.isCovered, plural);
  const action = hasFailed ? { label: "Try again", onPress: onRetry } : undefined;
  const isUnderChannel16 = category === "vhf";
  const hasRoomForIllustration = !isShortWindow && !isUnderChannel16;

  if (hasRoomForIllustration) return <EmptyState isCompact {...content} action={action} />;
  return (
    <View style={isUnderChannel16 && styles.spaced}>
      <Notice
        tone={hasFailed ? "warning" : "primary"}
        title={content.title}
        message={content.message}
        actions={action && [action]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: spacing.md } });
