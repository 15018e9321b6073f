import { saveChecklist } from "./checklist";
import { deleteContact, reorderContacts, saveContact } from "./contacts";
import { deleteAccount } from "./deleteAccount";
import { getAccount } from "./getAccount";
import { acceptDisclaimer, saveProfile } from "./profile";
import { deleteVessel, saveVessel } from "./vessels";
import {
  reorderContactsRequestSchema,
  saveChecklistRequestSchema,
  saveContactRequestSchema,
  saveProfileRequestSchema,
  saveVesselRequestSchema,
} from "../../../domain/account/requests";
import { emptyRequestSchema, idRequestSchema } from "../../../domain/primitives";
import type { Dependencies } from "../dependencies";
import { defineEndpoint } from "../http/defineEndpoint";

export function createAccountFunctions(dependencies: Dependencies) {
  return {
    getAccount: defineEndpoint(dependencies, "GET", emptyRequestSchema, getAccount),
    deleteAccount: defineEndpoint(dependencies, "POST", emptyRequestSchema, deleteAccount),
    saveProfile: defineEndpoint(dependencies, "POST", saveProfileRequestSchema, saveProfile),
    acceptDisclaimer: defineEndpoint(dependencies, "POST", emptyRequestSchema, acceptDisclaimer),
    saveVessel: defineEndpoint(dependencies, "POST", saveVesselRequestSchema, saveVessel),
    deleteVessel: defineEndpoint(dependencies, "POST", idRequestSchema, deleteVessel),
    saveContact: defineEndpoint(dependencies, "POST", saveContactRequestSchema, saveContact),
    deleteContact: defineEndpoint(dependencies, "POST", idRequestSchema, deleteContact),
    reorderContacts: defineEndpoint(
      dependencies,
      "POST",
      reorderContactsRequestSchema,
      reorderContacts,
    ),
    saveChecklist: defineEndpoint(dependencies, "POST", saveChecklistRequestSchema, saveChecklist),
  };
}
