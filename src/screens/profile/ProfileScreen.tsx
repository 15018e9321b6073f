import { useNavigation } from "@react-navigation/native";

import { ErrorNotice } from "../../components/common/ErrorNotice";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { ThemedRefreshControl } from "../../components/common/ThemedRefreshControl";
import { AccountActions } from "../../components/profile/AccountActions";
import { AccountLinks } from "../../components/profile/AccountLinks";
import { useAccountQuery } from "../../hooks/account/useAccount";
import { useAccountRefresh } from "../../hooks/account/useAccountRefresh";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useSession } from "../../hooks/common/useSession";
import { useServices } from "../../store/ServicesContext";

export function ProfileScreen() {
  const navigation = useNavigation();
  const { storeReview } = useServices();
  const { status } = useSession();
  const { data: account, error, isFetching, isPending } = useAccountQuery();
  const refresh = useAccountRefresh();
  const runAction = useGuardedAction();

  return (
    <Screen
      refreshControl={
        <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={() => refresh.mutate()} />
      }
    >
      <ScreenTitle title="Profile" />
      {status === "expired" ? (
        <Notice
          tone="warning"
          title="Your sign-in has expired"
          actions={[{ label: "Sign in again", onPress: () => navigation.navigate("SignInAgain") }]}
        />
      ) : (
        <ErrorNotice
          title={account ? "Showing what’s saved on this phone" : "Couldn’t load your account"}
          error={isFetching ? null : error}
          onRetry={refresh.mutate}
        />
      )}
      {isPending && <SkeletonRows rowCount={4} label="Loading your account" />}
      {account && <AccountLinks account={account} />}
      <ListCard>
        <ListRow
          icon="help-buoy"
          title="Safety and data credits"
          onPress={() => navigation.navigate("SafetyInformation")}
        />
        <ListRow
          icon="star"
          title="Rate the app"
          onPress={() => runAction("Couldn’t open the store", storeReview.openStorePage)}
        />
      </ListCard>
      <AccountActions />
    </Screen>
  );
}
