import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useServices } from "../../store/ServicesContext";
import { radii, sizes, spacing } from "../../theme/metrics";
import { Button } from "../common/Button";

/** Opens the text-then-dial screen, which is iPhone only, or else the distress call script. */
export function EmergencyButton() {
  const { haptics, platform } = useServices();
  const navigation = useNavigation();

  function handlePress() {
    haptics.playFeedback("warning");
    navigation.navigate(platform.os === "ios" ? "Emergency" : "RadioCall");
  }

  return (
    <Button
      variant="emergency"
      icon="warning"
      label="Emergency"
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.pill,
  },
});
