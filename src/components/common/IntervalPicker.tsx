import { View } from "react-native";

import { ChoiceRow } from "./ChoiceRow";
import { ListCard } from "./ListCard";
import { INTERVALS_SEC, type IntervalSec } from "../../../domain/trip/interval";

type Props = { value: IntervalSec; onChange(value: IntervalSec): void };

const INTERVAL_TEXTS: Record<IntervalSec, { title: string; subtitle: string }> = {
  0: { title: "Continuous", subtitle: "The fullest track. Uses the most battery." },
  300: { title: "Every 5 minutes", subtitle: "Good for most day trips." },
  600: { title: "Every 10 minutes", subtitle: "For a long day out." },
  1800: { title: "Every 30 minutes", subtitle: "For passages, or a low battery." },
};

export function IntervalPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Reporting interval">
      <ListCard>
        {INTERVALS_SEC.map((intervalSec) => (
          <ChoiceRow
            key={intervalSec}
            role="radio"
            {...INTERVAL_TEXTS[intervalSec]}
            isChecked={intervalSec === value}
            onPress={() => onChange(intervalSec)}
          />
        ))}
      </ListCard>
    </View>
  );
}
