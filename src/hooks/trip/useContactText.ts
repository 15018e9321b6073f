import { useContacts } from "./useContacts";
import { buildContactText, type ContactTextKind } from "../../../domain/messages/contactTexts";
import type { Trip } from "../../../domain/trip/trip";
import { useServices } from "../../store/ServicesContext";
import { useGuardedAction } from "../common/useGuardedAction";

/** Prepares texts about `trip` that the skipper sends from the phone's own composer. */
export function useContactText(trip: Trip) {
  const { clock, functionsUrl, sms } = useServices();
  const contacts = useContacts(trip);
  const runAction = useGuardedAction();

  function buildText(kind: ContactTextKind): string {
    return buildContactText(kind, trip, { contacts, functionsUrl, now: clock.now() });
  }

  function openComposer(kind: ContactTextKind): Promise<boolean> {
    const phoneNumbers = contacts.map(({ mobile }) => mobile);
    return runAction("Couldn’t open your messages", () =>
      sms.openComposer(phoneNumbers, buildText(kind)),
    );
  }

  return { contacts, buildText, openComposer };
}
