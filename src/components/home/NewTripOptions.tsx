import { useNavigation } from "@react-navigation/native";

import { DraftCard } from "./DraftCard";
import { GoAgainList } from "./GoAgainList";
import { PlanTripCard } from "./PlanTripCard";
import { usePlanLauncher } from "../../hooks/plan/usePlanLauncher";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";

export function NewTripOptions() {
  const navigation = useNavigation();
  const { planNewTrip, planAgain } = usePlanLauncher();

  return (
    <>
      <DraftCard />
      <PlanTripCard onPress={planNewTrip} />
      <ListCard>
        <ListRow
          icon="navigate"
          title="Track only"
          subtitle="Record your position. No alert."
          onPress={() => navigation.navigate("TrackOnly")}
        />
      </ListCard>
      <GoAgainList onSelect={planAgain} />
    </>
  );
}
