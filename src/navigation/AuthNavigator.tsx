import { QueryClient, QueryClientProvider } from "@tanstack/react-query";

import { Stack } from "./Stack";
import { RegisterScreen } from "../screens/auth/RegisterScreen";
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";

// A mutation's variables hold the password, so they are dropped as soon as its screen unmounts.
const queryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: "always", gcTime: 0 } },
});

export function AuthNavigator() {
  return (
    <QueryClientProvider client={queryClient}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </QueryClientProvider>
  );
}
