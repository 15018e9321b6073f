import type { Account, Contact } from "./account";
import { getPhoneCountry } from "../country";
import type { Trip } from "../trip/trip";

/** The skipper's address book holds national numbers of their own mobile number's country. */
export function getAccountCountry({ profile }: Account, fallbackCountry: string): string {
  return (profile && getPhoneCountry(profile.mobile)) ?? fallbackCountry;
}

/** Returns another contact that has the mobile number of `contact`. */
export function findDuplicateContact(contacts: Contact[], contact: Contact): Contact | undefined {
  return contacts.find(({ id, mobile }) => id !== contact.id && mobile === contact.mobile);
}

export function isOnlyContact(contacts: Contact[], contactId: string): boolean {
  return contacts.length === 1 && contacts[0]?.id === contactId;
}

export function isVesselOnTrip(trip: Trip, vesselId: string): boolean {
  return trip.mode === "sailPlan" && trip.vesselId === vesselId;
}
