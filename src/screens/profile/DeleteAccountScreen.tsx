import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { signInFormSchema } from "../../../domain/account/forms/signInForm";
import { AppText } from "../../components/common/AppText";
import { FormTextField } from "../../components/common/FormTextField";
import { getDoneKeyProps, PASSWORD_INPUT_PROPS } from "../../components/common/inputProps";
import { ListCard } from "../../components/common/ListCard";
import { ListRow } from "../../components/common/ListRow";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { getTripBlocker } from "../../hooks/account/tripGuards";
import { useDeleteAccount } from "../../hooks/account/useDeleteAccount";
import { useSession } from "../../hooks/common/useSession";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useServices } from "../../store/ServicesContext";

export function DeleteAccountScreen() {
  const { dialogs } = useServices();
  const email = useSession().user?.email ?? "";
  const blocker = useTrackerState(getTripBlocker);
  const deletion = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email, password: "" },
  });

  const handleDelete = handleSubmit(async (credentials) => {
    const isConfirmed = await dialogs.askConfirmation({
      title: "Delete your account?",
      message: "This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(credentials);
  });

  return (
    <Screen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <SubmitButton
          variant="emergency"
          label="Delete my account"
          errorTitle="Couldn’t delete your account"
          mutation={deletion}
          isDisabled={blocker !== null}
          onPress={handleDelete}
        />
      }
    >
      {blocker && <Notice tone="warning" {...blocker} />}
      <AppText color="textMuted">
        This permanently deletes everything Shoreward holds for {email}.
      </AppText>
      <ListCard>
        <ListRow
          icon="person"
          title="Your login and details"
          subtitle="In the app and on the website"
        />
        <ListRow
          icon="boat"
          title="Vessels, contacts and checklist"
          subtitle="Your contacts are not told"
        />
        <ListRow
          icon="time"
          title="Every trip and track"
          subtitle="Links you shared stop working"
        />
      </ListCard>
      {!blocker && (
        <FormTextField
          control={control}
          name="password"
          hint="Enter it to confirm that it’s you."
          {...PASSWORD_INPUT_PROPS}
          {...getDoneKeyProps(handleDelete)}
        />
      )}
    </Screen>
  );
}
