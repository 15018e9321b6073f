import { useNavigation } from "@react-navigation/native";

import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

type Props = { canStartTrip: boolean };

export function QuickActions({ canStartTrip }: Props) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {canStartTrip && (
        <ListRow
          icon="navigate"
          title="Track only"
          subtitle="Record your position. No alert."
          onPress={() => navigation.navigate("TrackOnly")}
        />
      )}
      <ListRow
        icon="radio"
        title="Radio call"
        subtitle="Your Mayday, ready to read out"
        onPress={() => navigation.navigate("RadioCall")}
      />
    </ListCard>
  );
}
