import { View } from "react-native";

import { AppText } from "./AppText";

type Props = { label: string; value: string; unit?: string };

export function Statistic({ label, value, unit }: Props) {
  return (
    <View accessible>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="heading" isNumeric>
        {value}
        {unit ? <AppText variant="caption" color="textMuted">{` ${unit}`}</AppText> : null}
      </AppText>
    </View>
  );
}
