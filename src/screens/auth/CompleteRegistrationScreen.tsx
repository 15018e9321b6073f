import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import {
  listRegistrationSteps,
  type RegistrationStep,
} from "../../../domain/account/registrationSteps";
import { RegistrationChecklist } from "../../components/auth/RegistrationChecklist";
import { WebsiteCard } from "../../components/auth/WebsiteCard";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { AccountActions } from "../../components/profile/AccountActions";
import { useAccount, useAccountQuery } from "../../hooks/account/useAccount";
import { useServices } from "../../store/ServicesContext";

const ADD_LABELS: Record<RegistrationStep["id"], string> = {
  profile: "Add your details",
  vessel: "Add a vessel",
  contact: "Add a contact",
};

export function CompleteRegistrationScreen() {
  const navigation = useNavigation();
  const { platform } = useServices();
  const { refetch } = useAccountQuery();
  const account = useAccount();
  const steps = listRegistrationSteps(account);
  const nextStep = steps.find(({ isComplete }) => !isComplete);

  // A visit to the website can be shorter than the query's stale time.
  useEffect(() => platform.onForeground(() => void refetch()), [platform, refetch]);

  function handleAdd(stepId: RegistrationStep["id"]) {
    // The server stores a vessel or a contact only in an account that has a profile.
    if (!account.profile) navigation.navigate("ProfileDetails");
    else if (stepId === "vessel") navigation.navigate("VesselEdit", {});
    else navigation.navigate("ContactEdit", {});
  }

  return (
    <Screen
      footer={
        nextStep && (
          <Button label={ADD_LABELS[nextStep.id]} onPress={() => handleAdd(nextStep.id)} />
        )
      }
    >
      <ScreenTitle
        title="Complete registration"
        description="Shoreward needs these three things before you can start a trip."
      />
      <RegistrationChecklist steps={steps} onAdd={handleAdd} />
      <WebsiteCard />
      <AccountActions />
    </Screen>
  );
}
