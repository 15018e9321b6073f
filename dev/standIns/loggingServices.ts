import { appendPhoneLog, type PhoneStore } from "./phoneState";
import type { ConfirmationRequest, Services } from "../../src/services/types";

type LoggingServices = Pick<
  Services,
  "crashReports" | "dialogs" | "haptics" | "linking" | "sharing" | "sms" | "storeReview"
>;

/** Returns stand-ins that record in `store` what the phone would have shown, sent or opened. */
export function createLoggingServices(store: PhoneStore): LoggingServices {
  function showDialog(request: ConfirmationRequest): Promise<boolean> {
    return new Promise((resolve) => {
      function submitAnswer(isConfirmed: boolean): void {
        store.setState({ dialog: null });
        resolve(isConfirmed);
      }
      store.setState({ dialog: { ...request, submitAnswer } });
    });
  }

  return {
    crashReports: {
      captureError: (error) => appendPhoneLog(store, "error", "Sentry", String(error)),
    },
    dialogs: {
      askConfirmation: (request) => showDialog({ cancelLabel: "Cancel", ...request }),
      showMessage: async (title, message) =>
        void (await showDialog({ title, message, confirmLabel: "OK" })),
    },
    haptics: { playFeedback: (kind) => appendPhoneLog(store, "haptic", kind) },
    linking: {
      openUrl: async (url) => appendPhoneLog(store, "link", "Browser", url),
      openSettings: async () => appendPhoneLog(store, "link", "Settings"),
      dialNumber: async (phoneNumber) => appendPhoneLog(store, "call", phoneNumber),
    },
    sharing: {
      shareText: async (text) => appendPhoneLog(store, "share", "Share sheet", text),
      shareFile: async ({ name, content }) => appendPhoneLog(store, "share", name, content),
    },
    sms: {
      async openComposer(phoneNumbers, text) {
        appendPhoneLog(store, "composer", phoneNumbers.join(", "), text);
        return store.getState().os === "ios" ? "sent" : "unknown";
      },
    },
    storeReview: {
      requestReview: async () => appendPhoneLog(store, "review", "In-app stars"),
      openStorePage: async () => appendPhoneLog(store, "review", "Store page"),
    },
  };
}
