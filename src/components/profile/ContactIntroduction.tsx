import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";

import type { Contact } from "../../../domain/account/account";
import { buildContactIntroduction } from "../../../domain/account/contactIntroduction";
import { getFirstName } from "../../../domain/format/words";
import { useAccount } from "../../hooks/account/useAccount";
import { useGuardedAction } from "../../hooks/common/useGuardedAction";
import { useServices } from "../../store/ServicesContext";
import { radii, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Illustration } from "../common/Illustration";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenTitle } from "../common/ScreenTitle";

type Props = { contact: Contact };

/** Offers a prepared text, sent from the skipper's own phone, that tells a contact what to expect. */
export function ContactIntroduction({ contact }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { sms } = useServices();
  const runAction = useGuardedAction();
  const firstName = getFirstName(contact.name);
  const text = buildContactIntroduction(contact, useAccount().profile?.name ?? "");

  function handleText() {
    void runAction("Couldn’t open your messages", async () => {
      const result = await sms.openComposer([contact.mobile], text);
      if (result !== "cancelled") navigation.goBack();
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Contact saved" />}
      footer={
        <>
          <Button icon="chatbubble" label={`Text ${firstName}`} onPress={handleText} />
          <Button variant="plain" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <Illustration name="message" size={height / 5} />
      <ScreenTitle
        title={`Let ${firstName} know`}
        description="An alert comes from an unknown number, so tell them what to expect."
      />
      <View style={styles.bubble}>
        <AppText>{text}</AppText>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
}));
