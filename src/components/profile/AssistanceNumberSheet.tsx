import { AssistanceNumberForm } from "./AssistanceNumberForm";
import { useSaveAssistanceNumber } from "../../hooks/account/useSaveAssistanceNumber";
import { useServices } from "../../store/ServicesContext";
import { AppText } from "../common/AppText";
import { ModalSheet } from "../common/ModalSheet";

type Props = { onEntered(phoneNumber: string): void; onClose(): void };

/** Calls `onEntered` without waiting for the save, so that it works with no signal. */
export function AssistanceNumberSheet({ onEntered, onClose }: Props) {
  const { crashReports } = useServices();
  const saveAssistanceNumber = useSaveAssistanceNumber();

  function handleSubmit(phoneNumber: string) {
    saveAssistanceNumber(phoneNumber).catch(crashReports.captureError);
    onEntered(phoneNumber);
  }

  return (
    <ModalSheet title="Assistance number" onClose={onClose}>
      <AppText color="textMuted">
        Who would you ring for a tow or a breakdown? It could be your towing service, marina or
        club.
      </AppText>
      <AssistanceNumberForm onSubmit={handleSubmit} />
    </ModalSheet>
  );
}
