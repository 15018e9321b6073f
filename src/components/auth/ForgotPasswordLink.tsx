import { StyleSheet } from "react-native";

import { sizes } from "../../theme/metrics";
import { typography } from "../../theme/typography";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

type Props = { onPress(): void };

export function ForgotPasswordLink({ onPress }: Props) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="secondaryStrong" color="primary">
        Forgot password?
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the label's row one line high around a full-size touch target.
  link: {
    minHeight: sizes.touchTarget,
    marginVertical: (typography.secondaryStrong.lineHeight - sizes.touchTarget) / 2,
    justifyContent: "center",
  },
});
