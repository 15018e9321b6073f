import { useNavigation } from "@react-navigation/native";

import { useSignOut } from "../../hooks/account/useSignOut";
import { useSession } from "../../hooks/common/useSession";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

export function AccountActions() {
  const navigation = useNavigation();
  const { user } = useSession();
  const signOut = useSignOut();

  return (
    <ListCard>
      <ListRow icon="log-out" title="Sign out" subtitle={user?.email} onPress={signOut} />
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </ListCard>
  );
}
