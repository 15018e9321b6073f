import { View } from "react-native";

import { type Vessel, summariseVessel } from "../../../domain/account/vessel";
import { ChoiceRow } from "../common/ChoiceRow";
import { ListCard } from "../common/ListCard";

type Props = { vessels: Vessel[]; vesselId: string | null; onChange(vessel: Vessel): void };

export function VesselPicker({ vessels, vesselId, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Vessel">
      <ListCard>
        {vessels.map((vessel) => (
          <ChoiceRow
            key={vessel.id}
            role="radio"
            title={vessel.name}
            subtitle={summariseVessel(vessel)}
            isChecked={vessel.id === vesselId}
            onPress={() => vessel.id !== vesselId && onChange(vessel)}
          />
        ))}
      </ListCard>
    </View>
  );
}
