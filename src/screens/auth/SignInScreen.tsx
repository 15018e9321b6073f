import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { SignInForm } from "../../components/auth/SignInForm";
import { Waves } from "../../components/auth/Waves";
import { Wordmark } from "../../components/auth/Wordmark";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { useSession } from "../../hooks/common/useSession";
import type { ScreenProps } from "../../navigation/types";
import { sizes, spacing } from "../../theme/metrics";
import { createThemedStyles } from "../../theme/useTheme";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const styles = useStyles();
  const { status, user } = useSession();

  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.form}>
          <Wordmark />
          {status === "expired" && (
            <Notice
              tone="primary"
              title="You’ve been signed out"
              message="Sign in again to carry on."
            />
          )}
          <SignInForm initialEmail={user?.email ?? ""} />
          <Button
            variant="secondary"
            label="Create an account"
            onPress={() => navigation.navigate("Register")}
          />
        </View>
        <Waves />
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  form: { flexGrow: 1, justifyContent: "center", padding: spacing.screen, gap: spacing.lg },
}));
