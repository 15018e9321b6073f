import { format } from "date-fns/format";
import { View } from "react-native";

import { getFirstName } from "../../../domain/format/words";
import { MINUTE_MS } from "../../../domain/units";
import { useAccount } from "../../hooks/account/useAccount";
import { useNow } from "../../hooks/common/useNow";
import { AppText } from "../common/AppText";

export function HomeGreeting() {
  const { profile } = useAccount();
  const now = useNow(MINUTE_MS);

  return (
    <View>
      <AppText variant="secondary" color="textMuted">
        {format(now, "EEEE d MMMM")}
      </AppText>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {profile ? `Hello, ${getFirstName(profile.name)}` : "Hello"}
      </AppText>
    </View>
  );
}
