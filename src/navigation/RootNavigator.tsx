import { AuthNavigator } from "./AuthNavigator";
import { NavigationRoot } from "./NavigationRoot";
import { SignedInNavigator } from "./SignedInNavigator";
import { useSession } from "../hooks/common/useSession";
import { useTrackerState } from "../hooks/common/useTrackerState";
import { UserStoresProvider } from "../store/UserStoresContext";

export function RootNavigator() {
  const { status, user } = useSession();
  const hasNoLocalTrip = useTrackerState(
    ({ loadStatus, activeTrip, endedTrips }) =>
      loadStatus === "loaded" && !activeTrip && endedTrips.length === 0,
  );

  if (status === "loading") return null;

  // An expired login keeps its trips on screen, where the status banner offers to sign in again.
  if (!user || (status === "expired" && hasNoLocalTrip)) {
    return (
      <NavigationRoot>
        <AuthNavigator />
      </NavigationRoot>
    );
  }

  return (
    <UserStoresProvider key={user.id} userId={user.id}>
      <NavigationRoot>
        <SignedInNavigator />
      </NavigationRoot>
    </UserStoresProvider>
  );
}
