import { useRef } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { isVesselOnTrip } from "../../../domain/account/accountRules";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { ScreenHeader } from "../../components/common/ScreenHeader";
import { SubmitButton } from "../../components/common/SubmitButton";
import { VesselDescriptionFields } from "../../components/profile/VesselDescriptionFields";
import { VesselIdentifierFields } from "../../components/profile/VesselIdentifierFields";
import { useTrackerState } from "../../hooks/common/useTrackerState";
import { useVesselEditor } from "../../hooks/profile/useVesselEditor";
import type { ScreenProps } from "../../navigation/types";

export function VesselEditScreen({ route }: ScreenProps<"VesselEdit">) {
  const { vessel, form, save, isDeleting, requestDeletion } = useVesselEditor(
    route.params.vesselId,
  );
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isOnActiveTrip = useTrackerState(
    ({ activeTrip }) => activeTrip && vessel && isVesselOnTrip(activeTrip.trip, vessel.id),
  );

  async function handleSave() {
    await form.handleSubmit((request) => save.mutate(request))();
    // An invalid text field takes the focus and so scrolls into view; the type chips cannot.
    if (form.getFieldState("type").invalid) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={vessel ? "Edit vessel" : "New vessel"} />}
      footer={
        <SubmitButton
          label="Save vessel"
          errorTitle="Not saved"
          mutation={save}
          onPress={handleSave}
        />
      }
    >
      {isOnActiveTrip && (
        <Notice
          tone="primary"
          title="On your active trip"
          message="That trip keeps the details it started with. Changes apply from your next trip."
        />
      )}
      <VesselDescriptionFields form={form} />
      <VesselIdentifierFields form={form} onSubmit={handleSave} />
      {vessel && (
        <Button
          variant="destructive"
          icon="trash"
          label="Delete vessel"
          isLoading={isDeleting}
          onPress={() => requestDeletion(vessel)}
        />
      )}
    </Screen>
  );
}
