import { Stack } from "./Stack";
import { SignInScreen } from "../screens/auth/SignInScreen";

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
