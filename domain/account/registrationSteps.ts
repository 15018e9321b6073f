import type { Account } from "./account";
import { formatFirstNames, formatList } from "../format/words";

export type RegistrationStep = {
  id: "profile" | "vessel" | "contact";
  title: string;
  /** What was saved once the step is complete, and until then what is needed. */
  description: string;
  isComplete: boolean;
};

export function listRegistrationSteps({ profile, vessels, contacts }: Account): RegistrationStep[] {
  return [
    {
      id: "profile",
      title: "Your details",
      description: profile?.name ?? "Name and mobile",
      isComplete: profile !== null,
    },
    {
      id: "vessel",
      title: "A vessel",
      description: formatList(vessels.map(({ name }) => name)) || "Boat, kayak or board",
      isComplete: vessels.length > 0,
    },
    {
      id: "contact",
      title: "An emergency contact",
      description: formatFirstNames(contacts) || "Someone ashore",
      isComplete: contacts.length > 0,
    },
  ];
}

export function isRegistrationComplete(account: Account): boolean {
  return listRegistrationSteps(account).every(({ isComplete }) => isComplete);
}
