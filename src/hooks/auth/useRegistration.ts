import { useMutation } from "@tanstack/react-query";
import { Keyboard } from "react-native";

import type { Registration } from "../../../domain/account/forms/registerForm";
import { useServices } from "../../store/ServicesContext";
import { getPendingProfile } from "../account/pendingAccountValues";

/**
 * Creates the login. The form unmounts as soon as that exists, so the profile is persisted first and
 * `syncAccount` sends it. It is kept after a failure, since a timed-out request may have succeeded.
 */
export function useRegistration() {
  const { auth, storage } = useServices();
  return useMutation({
    async mutationFn({ name, mobile, email, password }: Registration) {
      await getPendingProfile(storage, email).write({ name, mobile, assistanceNumber: null });
      await auth.createLogin(email, password);
    },
    onMutate: () => Keyboard.dismiss(),
  });
}
