import type { Contact } from "../../../domain/account/account";
import type { Trip } from "../../../domain/trip/trip";
import { useAccount } from "../account/useAccount";

/** Returns the account's contacts, or the recipients of `trip` if the account is not cached. */
export function useContacts(trip: Trip | null): Contact[] {
  const { contacts } = useAccount();
  return contacts.length === 0 && trip?.mode === "sailPlan" ? trip.recipients : contacts;
}
