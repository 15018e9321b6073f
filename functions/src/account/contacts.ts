import { updateAccount } from "./updateAccount";
import { upsertById } from "./upsertById";
import type { Account, Contact } from "../../../domain/account/account";
import { findDuplicateContact, isOnlyContact } from "../../../domain/account/accountRules";
import type { SaveContactRequest } from "../../../domain/account/requests";
import { LIMITS } from "../../../domain/limits";
import type { RequestContext } from "../http/defineEndpoint";
import { HttpError } from "../http/httpError";

function getContact(contacts: Contact[], id: string): Contact {
  const contact = contacts.find((candidate) => candidate.id === id);
  if (!contact) throw new HttpError("contactNotFound", `The account has no contact with id ${id}`);
  return contact;
}

export function saveContact(
  context: RequestContext,
  contact: SaveContactRequest,
): Promise<Account> {
  return updateAccount(context, (account) => {
    if (contact.mobile === account.profile?.mobile) {
      throw new HttpError("invalidRequest", "mobile is the same as profile.mobile");
    }
    const duplicate = findDuplicateContact(account.contacts, contact);
    if (duplicate) {
      throw new HttpError("duplicateContact", `mobile is the number of contact ${duplicate.id}`);
    }
    const contacts = upsertById(account.contacts, contact);
    if (contacts.length > LIMITS.contacts) {
      throw new HttpError(
        "contactLimitReached",
        `contacts.length would be ${contacts.length}; the maximum is ${LIMITS.contacts}`,
      );
    }
    return { contacts };
  });
}

export function deleteContact(context: RequestContext, { id }: { id: string }): Promise<Account> {
  return updateAccount(context, ({ contacts }, activeTrip) => {
    const deletedContact = getContact(contacts, id);
    if (activeTrip && isOnlyContact(contacts, id)) {
      throw new HttpError(
        "lastContactInUse",
        `Contact ${id} is the only one, and trip ${activeTrip.id} is active`,
      );
    }
    return { contacts: contacts.filter((contact) => contact !== deletedContact) };
  });
}

/** A contact that `ids` omits, such as one just added from another device, goes last. */
export function reorderContacts(
  context: RequestContext,
  { ids }: { ids: string[] },
): Promise<Account> {
  return updateAccount(context, ({ contacts }) => {
    const listedContacts = ids.map((id) => getContact(contacts, id));
    return { contacts: [...new Set([...listedContacts, ...contacts])] };
  });
}
