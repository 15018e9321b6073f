import { Button } from "../../components/common/Button";
import { ErrorState } from "../../components/common/ErrorState";
import { Screen } from "../../components/common/Screen";
import { Skeleton } from "../../components/common/Skeleton";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { useAccountQuery } from "../../hooks/account/useAccount";
import { useSignOut } from "../../hooks/account/useSignOut";
import { radii } from "../../theme/metrics";

export function AccountLoadingScreen() {
  const { error, isFetching, refetch } = useAccountQuery();
  const signOut = useSignOut();

  if (error && !isFetching) {
    return (
      <Screen footer={<Button variant="plain" label="Sign out" onPress={signOut} />}>
        <ErrorState title="Couldn’t load your account" error={error} onRetry={refetch} />
      </Screen>
    );
  }

  return (
    <Screen>
      <Skeleton width="50%" height={36} />
      <Skeleton height={184} radius={radii.card} />
      <SkeletonRows rowCount={3} label="Loading your account" />
    </Screen>
  );
}
