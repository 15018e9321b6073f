import { useMutation } from "@tanstack/react-query";
import { Keyboard } from "react-native";

import { getPendingProfile } from "./pendingAccountValues";
import { deleteAccount } from "../../../api/account/deleteAccount";
import type { Credentials } from "../../../domain/account/forms/signInForm";
import { useServices } from "../../store/ServicesContext";

export function useDeleteAccount() {
  const { api, auth, crashReports, dialogs, session, storage } = useServices();

  return useMutation({
    async mutationFn({ email, password }: Credentials) {
      // An unlocked phone alone must not be enough to delete the account.
      await auth.signIn(email, password);
      await getPendingProfile(storage, email).clear();
      await deleteAccount(api);
    },
    onMutate: () => Keyboard.dismiss(),
    async onSuccess() {
      await session.signOut().catch(crashReports.captureError);
      await dialogs.showMessage(
        "Account deleted",
        "Your account and all of its data have been deleted.",
      );
    },
  });
}
