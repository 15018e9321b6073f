import type { Contact } from "./account";
import { getEmergencyNumber, getPhoneCountry } from "../country";
import { getFirstName } from "../format/words";

/** The apostrophes are straight because a curly one is outside GSM-7 and doubles the segment count. */
export function buildContactIntroduction(contact: Contact, skipperName: string): string {
  const emergencyNumber = getEmergencyNumber(getPhoneCountry(contact.mobile));
  return [
    `Hi ${getFirstName(contact.name)}, it's ${getFirstName(skipperName)}.`,
    "You're my emergency contact for boat trips.",
    "If I'm late back, Shoreward will text you from another number with my last position.",
    `Ring me first. No answer? Call ${emergencyNumber} and ask for the Coastguard, as they won't have been told.`,
  ].join(" ");
}
