import {
  saveChecklistRequestSchema,
  saveContactRequestSchema,
  saveProfileRequestSchema,
  saveVesselRequestSchema,
} from "../../../domain/account/requests";
import { emptyRequestSchema } from "../../../domain/primitives";
import type { Dependencies } from "../dependencies";
import { updateAccount } from "./updateAccount";
import { upsertById } from "./upsertById";
import { getUserRef, toAccount } from "./userDocument";
import { defineEndpoint } from "../http/defineEndpoint";

export function createAccountFunctions(dependencies: Dependencies) {
  return {
    getAccount: defineEndpoint(
      dependencies,
      "GET",
      emptyRequestSchema,
      async ({ firestore, userId }) =>
        toAccount((await getUserRef(firestore, userId).get()).data()),
    ),
    saveProfile: defineEndpoint(dependencies, "POST", saveProfileRequestSchema, (context, input) =>
      updateAccount(context, ({ profile }) => ({
        profile: {
          id: context.userId,
          createdAt: context.now,
          disclaimerAcceptedAt: null,
          registrationComplete: false,
          ...profile,
          ...input,
          email: context.email,
        },
      })),
    ),
    acceptDisclaimer: defineEndpoint(dependencies, "POST", emptyRequestSchema, (context) =>
      updateAccount(context, ({ profile }) => ({
        profile: profile && {
          ...profile,
          disclaimerAcceptedAt: profile.disclaimerAcceptedAt ?? context.now,
        },
      })),
    ),
    saveVessel: defineEndpoint(dependencies, "POST", saveVesselRequestSchema, (context, vessel) =>
      updateAccount(context, ({ vessels }) => ({
        vessels: upsertById(vessels, { ...vessel, updatedAt: context.now }),
      })),
    ),
    saveContact: defineEndpoint(
      dependencies,
      "POST",
      saveContactRequestSchema,
      (context, contact) =>
        updateAccount(context, ({ contacts }) => ({ contacts: upsertById(contacts, contact) })),
    ),
    saveChecklist: defineEndpoint(
      dependencies,
      "POST",
      saveChecklistRequestSchema,
      (context, { items }) => updateAccount(context, () => ({ checklist: items })),
    ),
  };
}
