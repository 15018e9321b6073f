import { useServices } from "../../store/ServicesContext";

/** Returns a function that starts a call, and tells the user the number if it cannot. */
export function useDialler(): (phoneNumber: string) => Promise<void> {
  const { dialogs, linking } = useServices();
  return (phoneNumber) =>
    linking
      .dialNumber(phoneNumber)
      .catch(() =>
        dialogs.showMessage(
          "The call didn’t start",
          `Dial ${phoneNumber} yourself, or call on VHF channel 16.`,
        ),
      );
}
