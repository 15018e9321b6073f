import { Stack } from "./Stack";
import { ResetPasswordScreen } from "../screens/auth/ResetPasswordScreen";
import { SignInAgainScreen } from "../screens/auth/SignInAgainScreen";
import { ChecklistEditorScreen } from "../screens/profile/ChecklistEditorScreen";
import { ContactEditScreen } from "../screens/profile/ContactEditScreen";
import { ContactsScreen } from "../screens/profile/ContactsScreen";
import { DeleteAccountScreen } from "../screens/profile/DeleteAccountScreen";
import { ProfileDetailsScreen } from "../screens/profile/ProfileDetailsScreen";
import { SafetyInformationScreen } from "../screens/profile/SafetyInformationScreen";
import { VesselEditScreen } from "../screens/profile/VesselEditScreen";
import { VesselsScreen } from "../screens/profile/VesselsScreen";

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="ProfileDetails" component={ProfileDetailsScreen} />
    <Stack.Screen name="Vessels" component={VesselsScreen} />
    <Stack.Screen name="VesselEdit" component={VesselEditScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
    <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
    <Stack.Screen name="SafetyInformation" component={SafetyInformationScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);
