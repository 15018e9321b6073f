import { ErrorState } from "../../components/common/ErrorState";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { TripDetailSkeleton } from "../../components/history/TripDetailSkeleton";
import { TripDetailView } from "../../components/history/TripDetailView";
import { useTripDetail } from "../../hooks/history/useTripDetail";
import type { ScreenProps } from "../../navigation/types";

export function TripDetailScreen({ navigation, route }: ScreenProps<"TripDetail">) {
  const { data: detail, error, refetch } = useTripDetail(route.params.tripId);
  if (detail) return <TripDetailView detail={detail} onBack={navigation.goBack} />;

  return (
    <Screen header={<ScreenHeader />}>
      {error ? (
        <ErrorState title="Can’t load this trip" error={error} onRetry={refetch} />
      ) : (
        <TripDetailSkeleton />
      )}
    </Screen>
  );
}
