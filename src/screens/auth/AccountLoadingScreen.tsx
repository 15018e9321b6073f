import { ErrorState } from "../../components/common/ErrorState";
import { Screen } from "../../components/common/Screen";
import { Skeleton } from "../../components/common/Skeleton";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { useAccountQuery } from "../../hooks/account/useAccount";
import { radii } from "../../theme/metrics";

export function AccountLoadingScreen() {
  const { error, isFetching, refetch } = useAccountQuery();

  return (
    <Screen>
      {error && !isFetching ? (
        <ErrorState title="Couldn’t load your account" error={error} onRetry={refetch} />
      ) : (
        <>
          <Skeleton width="50%" height={36} />
          <Skeleton height={184} radius={radii.card} />
          <SkeletonRows rowCount={3} label="Loading your account" />
        </>
      )}
    </Screen>
  );
}
