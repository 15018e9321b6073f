import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Nearby: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email: string };

  /** Shows Complete Registration until the account is complete. */
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignInAgain: undefined;

  PlanDetails: undefined;
  PlanRoute: undefined;
  PlanEta: undefined;
  PlanChecklist: undefined;
  PlanSummary: undefined;
  TrackOnly: undefined;

  /** `prompt` opens a sheet on arrival: an offer to text the contacts, or the plan editor. */
  ActiveTrip: { prompt?: "textPlan" | "textUpdate" | "editPlan" } | undefined;
  ChangeDestination: undefined;
  Emergency: undefined;
  RadioCall: undefined;

  TripDetail: { tripId: string };
  TripSummary: { tripId: string };

  ProfileDetails: undefined;
  Vessels: undefined;
  VesselEdit: { vesselId?: string };
  Contacts: undefined;
  ContactEdit: { contactId?: string };
  ChecklistEditor: undefined;
  SafetyInformation: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
