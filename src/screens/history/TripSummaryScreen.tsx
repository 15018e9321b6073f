import { Button } from "../../components/common/Button";
import { ErrorState } from "../../components/common/ErrorState";
import { Screen } from "../../components/common/Screen";
import { EndStatusNotice } from "../../components/history/EndStatusNotice";
import { TripDetailSkeleton } from "../../components/history/TripDetailSkeleton";
import { TripHeading } from "../../components/history/TripHeading";
import { TripRecap } from "../../components/history/TripRecap";
import { useReviewPrompt } from "../../hooks/history/useReviewPrompt";
import { useTripDetail } from "../../hooks/history/useTripDetail";
import { useUnsentTrip } from "../../hooks/history/useUnsentTrip";
import type { ScreenProps } from "../../navigation/types";

export function TripSummaryScreen({ navigation, route }: ScreenProps<"TripSummary">) {
  const { tripId } = route.params;
  const { data: detail, error, isPending, isLoadingError, refetch } = useTripDetail(tripId);
  // The warning about an unsent end must not wait for the track to load.
  const trip = useUnsentTrip(tripId)?.trip ?? detail?.trip;
  useReviewPrompt(tripId);

  return (
    <Screen footer={<Button label="Done" onPress={navigation.popToTop} />}>
      {trip && <TripHeading trip={trip} variant="title" />}
      {trip && <EndStatusNotice trip={trip} />}
      {detail && (
        <TripRecap detail={detail} onReplay={() => navigation.navigate("TripDetail", { tripId })} />
      )}
      {isPending && <TripDetailSkeleton />}
      {isLoadingError && (
        <ErrorState title="Can’t load your summary" error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
