import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SafetyLimits } from "./SafetyLimits";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Illustration } from "../common/Illustration";
import { Screen } from "../common/Screen";

type Props = { onAccept(): void };

/** Covers the tab bar too. The button follows the text, so that it cannot be reached unread. */
export function Disclaimer({ onAccept }: Props) {
  const { height } = useWindowDimensions();
  if (!useIsFocused()) return null;

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label="Safety disclaimer" style={StyleSheet.absoluteFill}>
        <Screen>
          <View style={styles.heading}>
            <Illustration name="lifebuoy" size={height / 4} />
            <AppText role="heading" variant="title" isCentred>
              Before you set off
            </AppText>
          </View>
          <SafetyLimits />
          <Button label="I understand" onPress={onAccept} />
        </Screen>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, justifyContent: "center" } });
